import type { Mutation } from './mutations';
import { readResponse, type ApiClient } from '../api/client';
import type { SyncedRecord } from '../api/types';

const COLLECTION_PATHS: Record<Mutation['type'], string> = {
  project: '/projects',
  task: '/tasks',
  deal: '/deals',
  company: '/companies',
  contact: '/contacts',
  link: '/links',
  meeting: '/meetings',
  next_step: '/next-steps',
  speaker: '/speakers',
  inbox_item: '/inbox',
};

type SendRequest = (
  method: 'post' | 'patch' | 'delete',
  path: string,
  options?: { body: object },
) => Promise<{ data?: SyncedRecord; error?: unknown; response: Response }>;

/** Sends mutation and returns the record as the server stored it, or undefined for a deletion. */
export function sendMutation(
  api: ApiClient,
  mutation: Mutation,
): Promise<SyncedRecord | undefined> {
  // The path is known only at run time. RecordEditor checks the fields' types when it queues them.
  const sendRequest = api.request as SendRequest;
  const collectionPath = COLLECTION_PATHS[mutation.type];
  const recordPath = `${collectionPath}/${mutation.id}`;
  const body = { ...mutation.fields, updatedAt: mutation.updatedAt };

  switch (mutation.action) {
    case 'create':
      return readResponse(
        sendRequest('post', collectionPath, { body: { ...body, id: mutation.id } }),
      );
    case 'update':
      return readResponse(sendRequest('patch', recordPath, { body }));
    case 'delete':
      return readResponse(sendRequest('delete', recordPath));
    case 'correct_segment':
      return readResponse(
        sendRequest('patch', `${recordPath}/segments/${mutation.segmentIndex}`, { body }),
      );
  }
}
