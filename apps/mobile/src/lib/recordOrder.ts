import { sortItems } from './collections';
import { getRecordTitle } from './records';
import { DEAL_STAGES, PROJECT_STATUSES } from './recordSchemas';
import { foldText } from './text';
import type { Company, Contact, Deal, Project, Task } from '../api/types';

type NamedRecord = Project | Deal | Company | Contact;

// Sorts after every date and timestamp.
const NO_DEADLINE_KEY = 'none';

/** Orders by name, within each status for projects and within each stage for deals. */
export function sortNamedRecords<Item extends NamedRecord>(records: Iterable<Item>): Item[] {
  return sortItems(
    records,
    (record) => `${getStatusIndex(record)} ${foldText(getRecordTitle(record))}`,
  );
}

/** Returns the open tasks, earliest due first, and then the done ones, latest completed first. */
export function sortTasks(tasks: Iterable<Task>): Task[] {
  const newestTasks = sortItems(tasks, (task) => task.createdAt, 'descending');
  const openTasks = newestTasks.filter((task) => task.status === 'open');
  const doneTasks = newestTasks.filter((task) => task.status === 'done');
  return [
    ...sortItems(openTasks, getDeadlineKey),
    ...sortItems(doneTasks, (task) => task.completedAt ?? '', 'descending'),
  ];
}

function getDeadlineKey({ dueDate, dueAt }: Task): string {
  // A task with a due date has no dueAt until the server has derived it.
  return dueAt ?? (dueDate ? `${dueDate}T23:59` : NO_DEADLINE_KEY);
}

function getStatusIndex(record: NamedRecord): number {
  if ('stage' in record) return DEAL_STAGES.indexOf(record.stage);
  return 'status' in record ? PROJECT_STATUSES.indexOf(record.status) : 0;
}
