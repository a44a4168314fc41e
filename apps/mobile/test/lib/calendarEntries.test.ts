import fc from 'fast-check';

import type { CalendarEntry } from '../../src/device/calendar';
import { buildCalendarEvents } from '../../src/lib/calendarEntries';
import { addMinutes } from '../../src/lib/dates';
import { RECORD_DEFAULTS } from '../../src/lib/recordDefaults';
import { meetingSchema } from '../../src/lib/recordSchemas';
import { buildCalendarEntry } from '../support/device/calendar';

const STARTS_AT = '2027-01-11T10:00:00.000Z';

function buildEvents(...entryFields: Partial<CalendarEntry>[]) {
  const entries = entryFields.map((fields) =>
    buildCalendarEntry({ startsAt: STARTS_AT, ...fields }),
  );
  return buildCalendarEvents(entries, 'Untitled event');
}

it.each([{ isAllDay: true }, { isCancelled: true }])('leaves out an entry with %j', (fields) => {
  expect(buildEvents(fields)).toEqual([]);
});

it('gives one event for an invitation that is in two calendars', () => {
  expect(buildEvents({ sourceId: '1' }, { sourceId: '2' })).toHaveLength(1);
});

it('orders the events by their start', () => {
  const events = buildEvents(
    { title: 'Later', startsAt: addMinutes(STARTS_AT, 60) },
    { title: 'Earlier' },
  );

  expect(events).toMatchObject([{ title: 'Earlier' }, { title: 'Later' }]);
});

it.each([
  ['a missing title', null, 'Untitled event'],
  ['control characters', 'Price\0\nreview', 'Price review'],
  ['an emoji across the length limit', `${'a'.repeat(199)}🎉`, 'a'.repeat(199)],
  ['an emoji within the length limit', 'Launch 🎉', 'Launch 🎉'],
])('gives a valid title for %s', (_name, title, expectedTitle) => {
  expect(buildEvents({ title })).toMatchObject([{ title: expectedTitle }]);
});

it('gives valid meeting fields for any entry', () => {
  const text = fc.string({ unit: 'binary', maxLength: 700, size: 'max' });

  fc.assert(
    fc.property(text, text, fc.nat(10_000), (title, location, minuteCount) => {
      const [event] = buildEvents({ title, location, endsAt: addMinutes(STARTS_AT, minuteCount) });
      expect(
        meetingSchema.safeParse({ ...RECORD_DEFAULTS.meeting, ...event }).error,
      ).toBeUndefined();
    }),
  );
});
