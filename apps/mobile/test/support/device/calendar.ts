import { randomUUID } from 'node:crypto';

import type { Calendar, CalendarEntry } from '../../../src/device/calendar';
import { addMinutes } from '../../../src/lib/dates';

export type TestCalendar = Calendar & { entries: CalendarEntry[]; isPermitted: boolean };

export function createTestCalendar(): TestCalendar {
  const calendar: TestCalendar = {
    entries: [],
    isPermitted: true,
    hasPermission: async () => calendar.isPermitted,
    requestPermission: jest.fn(),
    listEntries: async (startsAt, endsAt) =>
      calendar.entries.filter((entry) => entry.endsAt >= startsAt && entry.startsAt <= endsAt),
  };
  return calendar;
}

/** Builds a 30-minute entry, by default one hour from now. */
export function buildCalendarEntry(fields: Partial<CalendarEntry> = {}): CalendarEntry {
  const { startsAt = addMinutes(new Date().toISOString(), 60) } = fields;
  return {
    sourceId: randomUUID(),
    title: 'Weekly sync',
    startsAt,
    endsAt: addMinutes(startsAt, 30),
    isRecurring: false,
    isAllDay: false,
    isCancelled: false,
    url: null,
    location: null,
    notes: null,
    ...fields,
  };
}
