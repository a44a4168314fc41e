import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';
import {
  countCalendarDays,
  getCalendarDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type Clock,
  type Timestamp,
} from '../lib/dates';

/** Returns "in 25 min" or "in 3 days", and "Now" from startsAt on. */
export function describeCountdown(
  t: TFunction,
  { formatMinutes }: Formatters,
  startsAt: Timestamp,
  { now, today, timeZone }: Clock,
): string {
  const remainingMs = Date.parse(startsAt) - Date.parse(now);
  if (remainingMs <= 0) return t('today.now');

  const dayCount = countCalendarDays(today, getCalendarDate(startsAt, timeZone));
  if (dayCount > 0 && remainingMs > MS_PER_DAY / 2)
    return t('today.startsInDays', { count: dayCount });
  return t('today.startsIn', { duration: formatMinutes(Math.ceil(remainingMs / MS_PER_MINUTE)) });
}
