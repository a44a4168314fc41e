import { addCalendarDays, combineDateAndTime, type Clock } from './dates';
import type { Deadline } from './tasks';

export type DuePeriod = 'past' | 'today' | 'tomorrow' | 'week' | 'later' | 'none';

/** Each period, and the number of days from today to the first day after it. */
const PERIOD_END_OFFSETS = [
  ['past', 0],
  ['today', 1],
  ['tomorrow', 2],
  ['week', 8],
] as const;

/** Converts the period limits once, because a time zone conversion per record is too slow. */
export function createDuePeriodGetter({
  today,
  timeZone,
}: Clock): (deadline: Deadline) => DuePeriod {
  const limits = PERIOD_END_OFFSETS.map(([period, dayCount]) => {
    const endDate = addCalendarDays(today, dayCount);
    return { period, endDate, endTime: combineDateAndTime(endDate, '00:00', timeZone) };
  });

  return ({ dueDate, dueAt }) => {
    if (dueDate) return limits.find(({ endDate }) => dueDate < endDate)?.period ?? 'later';
    if (dueAt) return limits.find(({ endTime }) => dueAt < endTime)?.period ?? 'later';
    return 'none';
  };
}
