import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

import { MS_PER_MINUTE, type Timestamp } from './dates';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from './recordSchemas';

/** Returns timestamp with the offset of timeZone, as "2027-01-08T22:30:00-03:00". */
export function formatRecordedAt(timestamp: Timestamp, timeZone: string): string {
  return formatISO(new TZDate(timestamp, timeZone));
}

/** Returns the valid Meeting.durationMin that is nearest to a recording's duration. */
export function getMeetingDurationMin(durationMs: number): number {
  const minuteCount = Math.round(durationMs / MS_PER_MINUTE);
  return Math.min(Math.max(minuteCount, MIN_DURATION_MIN), MAX_DURATION_MIN);
}
