import { CACHE_NAMESPACE } from './recordCache';
import type { Session } from './session';
import { readResponse } from '../api/client';
import { createStoredCollection } from '../lib/storedValues';

const getStoredBodies = ({ storage }: Session) =>
  createStoredCollection<string>(storage, `${CACHE_NAMESPACE}/mailBodies`);

export function readCachedBody(session: Session, itemId: string): string | undefined {
  return getStoredBodies(session).read(itemId);
}

/** The change feed has no bodies. A body never changes, so the cached copy stays valid. */
export async function downloadBody(session: Session, itemId: string): Promise<string> {
  const { body } = await readResponse(
    session.api.GET('/inbox/{id}', { params: { path: { id: itemId } } }),
  );
  getStoredBodies(session).write(itemId, body);
  return body;
}
