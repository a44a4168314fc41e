import { getCalendarDate, type CalendarDate, type Clock } from './dates';
import type { Task } from '../api/types';

// dueDate takes precedence over dueAt everywhere, so that travel moves no deadline.
export type Deadline = Pick<Task, 'dueDate' | 'dueAt'>;

export function getDueDate({ dueDate, dueAt }: Deadline, timeZone: string): CalendarDate | null {
  return dueDate ?? (dueAt && getCalendarDate(dueAt, timeZone));
}

export function isTaskOverdue(task: Task, clock: Clock): boolean {
  if (task.status === 'done') return false;
  if (task.dueDate) return task.dueDate < clock.today;
  return task.dueAt !== null && task.dueAt < clock.now;
}

/** Returns whether task is open and due today or earlier. */
export function isTaskDue(task: Task, clock: Clock): boolean {
  if (task.status === 'done') return false;
  if (task.dueDate) return task.dueDate <= clock.today;
  return task.dueAt !== null && task.dueAt < clock.startOfTomorrow;
}
