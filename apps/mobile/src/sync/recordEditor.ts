import { dependsOnRecord, type Mutation, type MutationFields } from './mutations';
import type { ServerClock } from './serverClock';
import type { SyncContext } from './syncContext';
import type {
  CreatableType,
  CreateFieldsByType,
  Schemas,
  UpdatableType,
  UpdateFieldsByType,
} from '../api/types';
import type { Timestamp } from '../lib/dates';
import { getRecordTitle } from '../lib/records';

/** Edits that show at once, work offline and reach the server through the mutation queue. */
export type RecordEditor = {
  /** Returns the id of the new record, which is fields.id when that is given. */
  createRecord: <Type extends CreatableType>(
    type: Type,
    fields: CreateFieldsByType[Type],
  ) => string;
  /** fields must hold only what the user changed, or it would overwrite another device's edit. */
  updateRecord: <Type extends UpdatableType>(
    type: Type,
    id: string,
    fields: UpdateFieldsByType[Type],
  ) => void;
  deleteRecord: (type: Mutation['type'], id: string) => void;
  correctSegment: (
    meetingId: string,
    segmentIndex: number,
    fields: Schemas['SegmentUpdate'],
  ) => void;
  /** Queues a rejected mutation again, at its original position and with new fields. */
  correctMutation: (mutation: Mutation, fields: MutationFields) => void;
  discardMutation: (mutation: Mutation) => void;
};

type Edit = Pick<Mutation, 'action' | 'type' | 'id' | 'fields' | 'segmentIndex'>;

export function createRecordEditor(
  { store, queue }: SyncContext,
  serverClock: ServerClock,
  generateId: () => string,
): RecordEditor {
  const findRecord = ({ type, id }: Edit) => store.getState().records[type].get(id);

  /** An edit is always later than the state that the user saw, whatever the clocks say. */
  function getEditTime(edit: Edit): Timestamp {
    const record = findRecord(edit);
    const earliestTimeMs = record ? Date.parse(record.updatedAt) + 1 : 0;
    return new Date(Math.max(serverClock.getTimeMs(), earliestTimeMs)).toISOString();
  }

  function enqueueEdit(edit: Edit): void {
    const recordTitle = getRecordTitle({ ...findRecord(edit), ...edit.fields });
    queue.addMutation({ ...edit, updatedAt: getEditTime(edit), recordTitle });
  }

  /** Keeps what the user typed into other records, without the reference to recordId. */
  function detachDependents(recordId: string): void {
    const dependents = store
      .getState()
      .mutations.filter((other) => dependsOnRecord(other, recordId));
    for (const dependent of dependents) {
      if (dependent.id === recordId || dependent.type === 'link') {
        queue.removeMutation(dependent);
      } else {
        queue.replaceMutation({ ...dependent, fields: clearReference(dependent.fields, recordId) });
      }
    }
  }

  return {
    createRecord(type, { id = generateId(), ...fields }) {
      enqueueEdit({ action: 'create', type, id, fields });
      return id;
    },
    updateRecord(type, id, fields) {
      if (Object.keys(fields).length > 0) enqueueEdit({ action: 'update', type, id, fields });
    },
    deleteRecord(type, id) {
      enqueueEdit({ action: 'delete', type, id, fields: {} });
    },
    correctSegment(id, segmentIndex, fields) {
      enqueueEdit({
        action: 'correct_segment',
        type: 'meeting',
        id,
        segmentIndex,
        fields,
      });
    },
    correctMutation(mutation, fields) {
      // A creation keeps its time, because the edits queued after it must still be later.
      const updatedAt = mutation.action === 'create' ? mutation.updatedAt : getEditTime(mutation);
      queue.replaceMutation({ ...mutation, fields, updatedAt, rejection: undefined });
    },
    discardMutation(mutation) {
      if (mutation.action === 'create') detachDependents(mutation.id);
      queue.removeMutation(mutation);
    },
  };
}

function clearReference(fields: MutationFields, recordId: string): MutationFields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, value === recordId ? null : value]),
  );
}
