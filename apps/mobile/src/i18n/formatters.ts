import type { TFunction } from 'i18next';

import type { Language } from '../api/types';
import {
  countCalendarDays,
  getCalendarDate,
  type CalendarDate,
  type Clock,
  type Timestamp,
} from '../lib/dates';

export type Formatters = {
  /** "Mon, Jan 11" for a near date, "Apr 8" for a distant one, and with the year if it differs. */
  formatDate: (date: CalendarDate) => string;
  /** "Monday, January 11". */
  formatLongDate: (date: CalendarDate) => string;
  /** "Yesterday", "Today" or "Tomorrow", and otherwise as formatDate. */
  formatDay: (date: CalendarDate) => string;
  formatTime: (timestamp: Timestamp) => string;
  /** formatDay followed by formatTime. */
  formatDateTime: (timestamp: Timestamp) => string;
  /** "1 h 30 min". */
  formatMinutes: (minuteCount: number) => string;
  formatMoney: (value: string | number, currency: string) => string;
};

export type Locale = { language: Language; region: string | null; clock: Clock };

const MAX_WEEKDAY_DISTANCE_DAYS = 14;

// Constructing an Intl formatter takes milliseconds on a phone, too long for a list row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function getCachedFormat<Format, Options>(
  cache: Map<string, Format>,
  FormatClass: new (localeTag: string, options: Options) => Format,
  localeTag: string,
  options: Options,
): Format {
  const key = localeTag + JSON.stringify(options);
  const format = cache.get(key) ?? new FormatClass(localeTag, options);
  cache.set(key, format);
  return format;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function createFormatters(t: TFunction, { language, region, clock }: Locale): Formatters {
  const localeTag = region ? `${language}-${region}` : language;

  function formatInstant(isoText: string, options: Intl.DateTimeFormatOptions): string {
    return getCachedFormat(dateFormats, Intl.DateTimeFormat, localeTag, options).format(
      new Date(isoText),
    );
  }

  // A calendar date parses as midnight UTC, so it is formatted in UTC.
  function formatDate(date: CalendarDate): string {
    const isCurrentYear = date.slice(0, 4) === clock.today.slice(0, 4);
    const isNear = Math.abs(countCalendarDays(clock.today, date)) <= MAX_WEEKDAY_DISTANCE_DAYS;
    const text = formatInstant(date, {
      weekday: isCurrentYear && isNear ? 'short' : undefined,
      day: 'numeric',
      month: 'short',
      year: isCurrentYear ? undefined : 'numeric',
      timeZone: 'UTC',
    });
    return preventLineBreaks(text);
  }

  function formatDay(date: CalendarDate): string {
    const dayCount = countCalendarDays(clock.today, date);
    if (dayCount === -1) return t('common.yesterday');
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.tomorrow');
    return formatDate(date);
  }

  function formatTime(timestamp: Timestamp): string {
    return preventLineBreaks(
      formatInstant(timestamp, { hour: 'numeric', minute: '2-digit', timeZone: clock.timeZone }),
    );
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatLongDate: (date) =>
      formatInstant(date, { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' }),
    formatDateTime: (timestamp) =>
      `${formatDay(getCalendarDate(timestamp, clock.timeZone))} ${formatTime(timestamp)}`,
    formatMinutes(minuteCount) {
      const hours = Math.floor(minuteCount / 60);
      const minutes = minuteCount % 60;
      const hoursText = preventLineBreaks(`${hours} h`);
      const minutesText = preventLineBreaks(`${minutes} min`);
      if (hours === 0) return minutesText;
      return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
    formatMoney(value, currency) {
      const digitCount = Number.isInteger(Number(value)) ? 0 : 2;
      const options: Intl.NumberFormatOptions = {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      };
      return getCachedFormat(numberFormats, Intl.NumberFormat, localeTag, options).format(
        Number(value),
      );
    },
  };
}

/** Returns "24:18", or "1:24:18" from one hour on. */
export function formatElapsedTime(durationMs: number): string {
  const [hours, minutes, seconds] = new Date(durationMs).toISOString().slice(11, 19).split(':');
  return hours === '00' ? `${minutes}:${seconds}` : `${Number(hours)}:${minutes}:${seconds}`;
}

/** Joins the parts that are present into one line of details. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
