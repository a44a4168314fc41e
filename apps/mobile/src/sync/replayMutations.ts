import { findNextMutation, type Mutation } from './mutations';
import { saveServerRecord } from './pullChanges';
import { sendMutation } from './sendMutation';
import type { SyncContext } from './syncContext';
import { isPermanentError, type ApiError } from '../api/errors';
import type { SyncedRecord } from '../api/types';

/** Sends the queue in order, one mutation at a time. Throws when a retry could succeed. */
export async function replayMutations(context: SyncContext): Promise<void> {
  const { api, store, signal } = context;
  let mutation = findNextMutation(store.getState().mutations);
  while (mutation) {
    try {
      const record = await sendMutation(api, mutation);
      if (signal.aborted) return;
      if (record) completeWrite(context, mutation, record);
      else completeDeletion(context, mutation);
    } catch (error) {
      if (signal.aborted || !isPermanentError(error)) throw error;
      handleRefusal(context, mutation, error);
    }
    mutation = findNextMutation(store.getState().mutations);
  }
}

function completeWrite(context: SyncContext, mutation: Mutation, record: SyncedRecord): void {
  saveServerRecord(context, mutation.type, record);
  if (record.id !== mutation.id) redirectLaterMutations(context, mutation, record.id);

  const { notes } = mutation.fields;
  if (notes && 'notes' in record && record.notes !== notes) {
    const rejection = { code: 'notes_conflict', fieldErrors: {} };
    context.queue.replaceMutation({ ...mutation, action: 'update', fields: { notes }, rejection });
  } else {
    context.queue.removeMutation(mutation);
  }
}

function completeDeletion({ cache, queue }: SyncContext, mutation: Mutation): void {
  cache.removeRecord(mutation);
  queue.removeMutation(mutation);
}

function handleRefusal(context: SyncContext, mutation: Mutation, error: ApiError): void {
  if (mutation.action === 'delete' && error.status === 404) {
    completeDeletion(context, mutation);
    return;
  }
  const rejection = { code: error.code, fieldErrors: error.fieldErrors };
  context.queue.replaceMutation({ ...mutation, rejection });
}

/** Two devices can create the same link under different ids. The server keeps the first. */
function redirectLaterMutations(
  { store, queue }: SyncContext,
  creation: Mutation,
  serverId: string,
): void {
  for (const mutation of store.getState().mutations) {
    if (mutation.id === creation.id && mutation.sequence > creation.sequence) {
      queue.replaceMutation({ ...mutation, id: serverId });
    }
  }
}
