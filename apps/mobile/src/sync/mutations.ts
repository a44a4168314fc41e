import type { FieldErrors } from '../api/errors';
import type { CreatableType, UpdatableType } from '../api/types';
import type { Timestamp } from '../lib/dates';

export type MutationFields = Record<string, unknown>;

export type Rejection = {
  /** An API error code, or "notes_conflict" for notes that lost to a later edit. */
  code: string;
  fieldErrors: FieldErrors;
};

/** One edit that the server has not accepted yet. This is also its stored format. */
export type Mutation = {
  /** Identifies the mutation and orders the queue. */
  sequence: number;
  action: 'create' | 'update' | 'delete' | 'correct_segment';
  type: CreatableType | UpdatableType;
  id: string;
  /** For correct_segment: the line in the transcript of the meeting id. */
  segmentIndex?: number;
  fields: MutationFields;
  updatedAt: Timestamp;
  /** Names the record in the list of rejected edits, even after it was deleted. */
  recordTitle: string;
  rejection?: Rejection;
};

export function isPending(mutation: Mutation): boolean {
  return mutation.rejection === undefined;
}

export function dependsOnRecord(mutation: Mutation, recordId: string): boolean {
  return mutation.id === recordId || Object.values(mutation.fields).includes(recordId);
}

/** Returns the oldest pending mutation that needs no record whose creation was rejected. */
export function findNextMutation(mutations: readonly Mutation[]): Mutation | undefined {
  const uncreatedIds: string[] = [];
  for (const mutation of mutations) {
    const isBlocked = uncreatedIds.some((id) => dependsOnRecord(mutation, id));
    if (isPending(mutation) && !isBlocked) return mutation;
    // The server accepts references to a deleted record, and stores them as null.
    if (mutation.action === 'create' && mutation.rejection?.code !== 'record_deleted') {
      uncreatedIds.push(mutation.id);
    }
  }
  return undefined;
}
