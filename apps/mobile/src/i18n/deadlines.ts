import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';
import type { Task } from '../api/types';
import { countCalendarDays, type Clock } from '../lib/dates';
import { getDueDate, isTaskOverdue, type Deadline } from '../lib/tasks';

export function formatDeadline(
  formatters: Formatters,
  { dueDate, dueAt }: Deadline,
): string | null {
  if (dueDate) return formatters.formatDay(dueDate);
  return dueAt && formatters.formatDateTime(dueAt);
}

/** Like formatDeadline, but says "Overdue since …" for an open task that is late. */
export function describeTaskDeadline(
  t: TFunction,
  formatters: Formatters,
  task: Task,
  clock: Clock,
): string | null {
  const dueDate = getDueDate(task, clock.timeZone);
  if (!dueDate || !isTaskOverdue(task, clock)) return formatDeadline(formatters, task);

  const lateDayCount = countCalendarDays(dueDate, clock.today);
  if (lateDayCount === 1) return t('tasks.overdueSinceYesterday');
  const when =
    lateDayCount === 0 && task.dueAt
      ? formatters.formatTime(task.dueAt)
      : formatters.formatDate(dueDate);
  return t('tasks.overdueSince', { when });
}
