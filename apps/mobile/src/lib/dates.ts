import { tz, TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as "2027-01-15". These sort as text. */
export type CalendarDate = string;

/** An instant in UTC, as Date.toISOString and the API write it. These sort as text. */
export type Timestamp = string;

/** The current time as the user sees it. */
export type Clock = {
  now: Timestamp;
  timeZone: string;
  today: CalendarDate;
  startOfToday: Timestamp;
  startOfTomorrow: Timestamp;
};

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

export function createClock(now: Date, timeZone: string): Clock {
  const today = getCalendarDate(now.toISOString(), timeZone);
  return {
    now: now.toISOString(),
    timeZone,
    today,
    startOfToday: combineDateAndTime(today, '00:00', timeZone),
    startOfTomorrow: combineDateAndTime(addCalendarDays(today, 1), '00:00', timeZone),
  };
}

export function getCalendarDate(timestamp: Timestamp, timeZone: string): CalendarDate {
  return lightFormat(new TZDate(timestamp, timeZone), 'yyyy-MM-dd');
}

/** Returns the local time of timestamp as "14:30". */
export function getTimeOfDay(timestamp: Timestamp, timeZone: string): string {
  return lightFormat(new TZDate(timestamp, timeZone), 'HH:mm');
}

export function combineDateAndTime(
  date: CalendarDate,
  timeOfDay: string,
  timeZone: string,
): Timestamp {
  return new Date(parseISO(`${date}T${timeOfDay}`, { in: tz(timeZone) }).getTime()).toISOString();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns the number of days from startDate to endDate, negative when endDate is earlier. */
export function countCalendarDays(startDate: CalendarDate, endDate: CalendarDate): number {
  // Date.parse reads both as midnight UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function addMinutes(timestamp: Timestamp, minuteCount: number): Timestamp {
  return new Date(Date.parse(timestamp) + minuteCount * MS_PER_MINUTE).toISOString();
}

export function getNextHalfHour(timestamp: Timestamp): Timestamp {
  const halfHourMs = 30 * MS_PER_MINUTE;
  return new Date((Math.floor(Date.parse(timestamp) / halfHourMs) + 1) * halfHourMs).toISOString();
}
