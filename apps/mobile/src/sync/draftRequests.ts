import type { Session } from './session';
import { readResponse, REQUEST_TIMEOUT_MS } from '../api/client';
import type { AssistantDraft, Schemas } from '../api/types';

// These requests bypass the mutation queue, which would repeat them without a tap.

// The server answers the confirmation of an e-mail only after the SMTP server has.
const EMAIL_TIMEOUT_MS = 60_000;

export type DraftChanges = Schemas['DraftUpdate']['payload'];

export async function requestDrafts(
  session: Session,
  body: Schemas['AssistantRequest'],
): Promise<AssistantDraft[]> {
  const { drafts } = await readResponse(session.api.POST('/assistant/drafts', { body }));
  for (const draft of drafts) saveDraft(session, draft);
  return drafts;
}

export async function createEmailDraft(
  session: Session,
  body: Schemas['EmailDraftCreate'],
): Promise<void> {
  saveDraft(session, await readResponse(session.api.POST('/assistant/drafts/email', { body })));
}

export async function updateDraft(
  session: Session,
  { id }: AssistantDraft,
  payload: DraftChanges,
): Promise<void> {
  // payload can refer to a record that was just created in a picker, and is still queued.
  await session.replayMutations();
  const options = { params: { path: { id } }, body: { payload } };
  saveDraft(session, await readResponse(session.api.PATCH('/assistant/drafts/{id}', options)));
}

/** The server refuses a version other than its own, so it executes only what the user saw. */
export async function confirmDraft(
  session: Session,
  { id, version, actionType }: AssistantDraft,
): Promise<void> {
  const timeoutMs = actionType === 'send_email' ? EMAIL_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const api = session.createApi(timeoutMs);
  const options = { params: { path: { id } }, body: { version } };
  saveDraft(session, await readResponse(api.POST('/assistant/drafts/{id}/confirm', options)));
}

export async function discardDraft(session: Session, { id }: AssistantDraft): Promise<void> {
  const call = session.api.POST('/assistant/drafts/{id}/discard', { params: { path: { id } } });
  saveDraft(session, await readResponse(call));
}

function saveDraft(session: Session, draft: AssistantDraft): void {
  session.saveServerRecord('assistant_draft', draft);
}
