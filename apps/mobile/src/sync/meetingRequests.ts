import type { Session } from './session';
import { readResponse } from '../api/client';
import { NetworkError } from '../api/errors';
import type { Schemas } from '../api/types';

/** The server must first have a queued meeting, its changed link or its corrections. */
async function flushMutations(session: Session): Promise<void> {
  const isFlushed = await session.replayMutations();
  if (!isFlushed) throw new NetworkError('The queued mutations were not sent');
}

export async function requestBot(session: Session, id: string): Promise<void> {
  await flushMutations(session);
  const call = session.api.POST('/meetings/{id}/bot', { params: { path: { id } } });
  session.saveServerRecord('meeting', await readResponse(call));
}

/** Cancels the bot, or removes it from the call. The status stays bot_joined until it has left. */
export async function stopBot(session: Session, id: string): Promise<void> {
  const call = session.api.DELETE('/meetings/{id}/bot', { params: { path: { id } } });
  session.saveServerRecord('meeting', await readResponse(call));
}

export async function requestProcessing(
  session: Session,
  id: string,
  body: Schemas['Retry'],
): Promise<void> {
  await flushMutations(session);
  const call = session.api.POST('/meetings/{id}/retry', { params: { path: { id } }, body });
  session.saveServerRecord('meeting', await readResponse(call));
}
