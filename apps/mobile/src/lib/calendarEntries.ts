import { formatEventKey, type CalendarEvent } from './calendarEvents';
import { sortItems } from './collections';
import { MS_PER_MINUTE } from './dates';
import { findCallUrl, removeUrls } from './eventCallUrls';
import { MAX_TITLE_LENGTH } from './fieldSchemas';
import { MAX_DURATION_MIN, MAX_LOCATION_LENGTH, MIN_DURATION_MIN } from './recordSchemas';
import type { CalendarEntry } from '../device/calendar';

/** Returns the entries that can be meetings, with values that the server accepts for one. */
export function buildCalendarEvents(
  entries: CalendarEntry[],
  fallbackTitle: string,
): CalendarEvent[] {
  const events = entries
    .filter((entry) => !entry.isAllDay && !entry.isCancelled)
    .map((entry) => buildCalendarEvent(entry, fallbackTitle));
  // One invitation can be in several of the phone's calendars.
  const uniqueEvents = new Map(events.map((event) => [event.startsAt + event.title, event]));
  return sortItems(uniqueEvents.values(), (event) => event.startsAt);
}

function buildCalendarEvent(entry: CalendarEntry, fallbackTitle: string): CalendarEvent {
  const { sourceId, startsAt, endsAt, originalStartsAt, isRecurring } = entry;
  const title = normalizeLine(entry.title ?? '', MAX_TITLE_LENGTH);
  const minuteCount = Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MS_PER_MINUTE);
  return {
    id: formatEventKey({ startsAt, sourceId, title }),
    title: title || fallbackTitle,
    startsAt,
    durationMin: Math.min(Math.max(minuteCount, MIN_DURATION_MIN), MAX_DURATION_MIN),
    callUrl: findCallUrl(entry),
    location: normalizeLine(removeUrls(entry.location ?? ''), MAX_LOCATION_LENGTH) || null,
    originalStartsAt,
    isRecurring,
  };
}

/** The server refuses a NUL character and half of a surrogate pair, which slice can leave. */
function normalizeLine(text: string, maxLength: number): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, '')
    .trim();
}
