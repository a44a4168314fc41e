import { isPending, type Mutation, type MutationFields, type Rejection } from './mutations';
import type { Session } from './session';
import type { SyncState } from './syncStore';
import type { CreateFieldsByType, LinkableType, RecordReference } from '../api/types';

export type RejectedMutation = Mutation & { rejection: Rejection };

/** What the user can do with a rejected mutation other than discard it. */
export type Resolution = { kind: 'correct' | 'recreate'; type: LinkableType };

const TITLE_FIELDS: Record<LinkableType, string> = {
  project: 'name',
  task: 'title',
  deal: 'name',
  company: 'name',
  contact: 'fullName',
  meeting: 'title',
};

/** The fields that hold text as the user typed it. */
export const TEXT_FIELDS = [
  'title',
  'name',
  'fullName',
  'email',
  'phone',
  'domain',
  'callUrl',
  'location',
  'notes',
] as const;

// No change to the fields makes the server accept the same record id after one of these.
const UNUSABLE_ID_CODES = [
  'record_deleted',
  'not_found',
  'id_unavailable',
  'step_already_converted',
];

export function isRejected(mutation: Mutation): mutation is RejectedMutation {
  return !isPending(mutation);
}

export function findResolution(
  mutation: RejectedMutation,
  { records, isCacheComplete }: Pick<SyncState, 'records' | 'isCacheComplete'>,
): Resolution | null {
  const { action, type, id, fields, rejection } = mutation;
  if (action !== 'create' && action !== 'update') return null;

  const isDeletedSince = action === 'update' && isCacheComplete && !records[type].has(id);
  if (!isDeletedSince && !UNUSABLE_ID_CODES.includes(rejection.code)) {
    return hasForm(type) ? { kind: 'correct', type } : null;
  }
  // A step cannot exist without its meeting.
  const newType = type === 'next_step' ? 'task' : type;
  const hasText = TEXT_FIELDS.some((name) => fields[name]);
  return hasText && hasForm(newType) ? { kind: 'recreate', type: newType } : null;
}

/** Replaces every rejected edit of the record of mutation with one new record of type. */
export function recreateRecord(
  session: Session,
  mutation: RejectedMutation,
  type: LinkableType,
): RecordReference {
  const edits = session.store
    .getState()
    .mutations.filter(isRejected)
    .filter(({ id, action }) => id === mutation.id && action !== 'correct_segment');
  const editedFields: MutationFields = Object.assign({}, ...edits.map((edit) => edit.fields));

  // The creation is queued first, so a crash between the two writes loses no text.
  const fields = buildNewFields({ ...mutation, fields: editedFields }, type);
  const id = session.createRecord(type, fields as CreateFieldsByType[LinkableType]);
  edits.forEach(session.discardMutation);
  return { type, id };
}

function buildNewFields(mutation: Mutation, type: LinkableType): MutationFields {
  const fields = { [TITLE_FIELDS[type]]: mutation.recordTitle, ...mutation.fields };
  switch (mutation.type) {
    case 'task':
      return { ...fields, sourceStepId: null };
    case 'meeting':
      return { startsAt: mutation.updatedAt, ...fields, status: 'scheduled' };
    case 'next_step':
      return { title: fields.title };
    default:
      return fields;
  }
}

function hasForm(type: Mutation['type']): type is LinkableType {
  return type in TITLE_FIELDS;
}
