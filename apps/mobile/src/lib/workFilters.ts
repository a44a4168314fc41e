import type { Clock } from './dates';
import { isDealOpen } from './deals';
import { createDuePeriodGetter, type DuePeriod } from './duePeriods';
import { selectLinkedIds } from './links';
import type { Records } from './records';
import { isTaskOverdue, type Deadline } from './tasks';
import type { Deal, Project, RecordByType, Task } from '../api/types';
import type { WorkType } from '../navigation/types';

export const OWNER_ME = 'me';
export const DUE_FILTERS = ['overdue', 'today', 'week', 'none'] as const;

type DueFilter = (typeof DUE_FILTERS)[number];
type WorkRecord = RecordByType[WorkType];
type RecordPredicate = (record: WorkRecord) => boolean;

/** A null filter matches every record. */
export type WorkFilters = {
  /** The status of a project or task, or the stage of a deal. */
  status: Project['status'] | Task['status'] | Deal['stage'] | null;
  /** OWNER_ME or the id of a contact. */
  owner: string | null;
  due: DueFilter | null;
};

export const NO_FILTERS: WorkFilters = { status: null, owner: null, due: null };

export const DEFAULT_FILTERS: Record<WorkType, WorkFilters> = {
  project: NO_FILTERS,
  task: { ...NO_FILTERS, status: 'open' },
  deal: NO_FILTERS,
  company: NO_FILTERS,
  contact: NO_FILTERS,
};

const PERIODS_BY_FILTER: Record<Exclude<DueFilter, 'overdue'>, DuePeriod[]> = {
  today: ['today'],
  week: ['today', 'tomorrow', 'week'],
  none: ['none'],
};

export function filterRecords<Type extends WorkType>(
  records: Records,
  type: Type,
  { status, owner, due }: WorkFilters,
  clock: Clock,
): RecordByType[Type][] {
  let matches = Array.from(records[type].values());
  if (status) matches = matches.filter((record) => getStatus(record) === status);
  if (owner) matches = matches.filter(createOwnerPredicate(records, owner));
  if (due) matches = matches.filter(createDuePredicate(due, clock));
  return matches;
}

function getStatus(record: WorkRecord): WorkFilters['status'] {
  if ('stage' in record) return record.stage;
  return 'status' in record ? record.status : null;
}

/** The owner is a task's assignee or another record's linked contact, and otherwise the user. */
function createOwnerPredicate(records: Records, owner: string): RecordPredicate {
  const contactIds = new Set(owner === OWNER_ME ? records.contact.keys() : [owner]);
  const linkedIds = selectLinkedIds(records, contactIds);
  const isOwnedByContact: RecordPredicate = (record) =>
    'assigneeContactId' in record
      ? contactIds.has(record.assigneeContactId ?? '')
      : linkedIds.has(record.id);
  return owner === OWNER_ME ? (record) => !isOwnedByContact(record) : isOwnedByContact;
}

function createDuePredicate(due: DueFilter, clock: Clock): RecordPredicate {
  if (due === 'overdue') return (record) => isRecordOverdue(record, clock);
  const getDuePeriod = createDuePeriodGetter(clock);
  return (record) => PERIODS_BY_FILTER[due].includes(getDuePeriod(getDeadline(record)));
}

function getDeadline(record: WorkRecord): Deadline {
  if ('dueAt' in record) return record;
  if ('expectedClose' in record) return { dueDate: record.expectedClose, dueAt: null };
  return { dueDate: 'dueDate' in record ? record.dueDate : null, dueAt: null };
}

function isRecordOverdue(record: WorkRecord, clock: Clock): boolean {
  if ('dueAt' in record) return isTaskOverdue(record, clock);
  const isOpen = 'stage' in record ? isDealOpen(record) : getStatus(record) !== 'done';
  const { dueDate } = getDeadline(record);
  return isOpen && dueDate !== null && dueDate < clock.today;
}
