import type { Meeting } from '../../src/api/types';
import type { CalendarEntry } from '../../src/device/calendar';
import { buildCalendarEvents } from '../../src/lib/calendarEntries';
import {
  selectRescheduledEvents,
  selectUnconvertedEvents,
  type CalendarEvent,
} from '../../src/lib/calendarEvents';
import { buildCalendarEntry } from '../support/device/calendar';
import { buildRecord } from '../support/records';

const NOW = '2027-01-11T09:00:00.000Z';
const STARTS_AT = '2027-01-11T10:00:00.000Z';
const SAME_DAY = '2027-01-11T15:00:00.000Z';
const NEXT_WEEK = '2027-01-18T10:00:00.000Z';

function buildEvent(fields: Partial<CalendarEntry> = {}): CalendarEvent {
  const entry = buildCalendarEntry({ sourceId: '7', startsAt: STARTS_AT, ...fields });
  return buildCalendarEvents([entry], 'Untitled event')[0]!;
}

/** Builds the meeting that the default event became. */
function buildMeeting(fields: Partial<Meeting> = {}): Meeting {
  const { id: calendarEventKey, title, startsAt } = buildEvent();
  return buildRecord('meeting', { calendarEventKey, title, startsAt, ...fields });
}

describe('selectUnconvertedEvents', () => {
  it.each([
    ['keeps a running event', '2027-01-11T10:29:00.000Z', 1],
    ['leaves out an event that has ended', '2027-01-11T10:30:00.000Z', 0],
  ])('%s', (_name, now, expectedCount) => {
    expect(selectUnconvertedEvents([buildEvent()], [], now)).toHaveLength(expectedCount);
  });

  it.each<[string, Partial<CalendarEntry>]>([
    ['is unchanged', {}],
    ['was moved', { startsAt: NEXT_WEEK }],
    ['was renamed', { title: 'Planning' }],
    ['has another id on this phone', { sourceId: '8' }],
    ['was moved with its whole series', { startsAt: SAME_DAY, isRecurring: true }],
    [
      'was detached from its series',
      { sourceId: '8', startsAt: NEXT_WEEK, originalStartsAt: STARTS_AT },
    ],
  ])('hides a converted event that %s', (_name, fields) => {
    expect(selectUnconvertedEvents([buildEvent(fields)], [buildMeeting()], NOW)).toEqual([]);
  });

  it.each<[string, Partial<Meeting>]>([
    ['was edited', { title: 'Planning', startsAt: SAME_DAY }],
    ['was typed with the same title and time', { calendarEventKey: null }],
  ])('hides an event whose meeting %s', (_name, fields) => {
    expect(selectUnconvertedEvents([buildEvent()], [buildMeeting(fields)], NOW)).toEqual([]);
  });

  it('hides only the converted occurrence of a series', () => {
    const events = [STARTS_AT, NEXT_WEEK].map((startsAt) =>
      buildEvent({ startsAt, isRecurring: true }),
    );

    expect(selectUnconvertedEvents(events, [buildMeeting()], NOW)).toMatchObject([
      { startsAt: NEXT_WEEK },
    ]);
  });

  it.each<[string, Partial<CalendarEntry>]>([
    ['the occurrence after a cancelled one', { startsAt: NEXT_WEEK, isRecurring: true }],
    ['an unrelated event with the same id', { startsAt: SAME_DAY, title: 'Dentist' }],
    ['an unrelated event at the same time', { sourceId: '8', title: 'Dentist' }],
  ])('keeps %s', (_name, fields) => {
    expect(selectUnconvertedEvents([buildEvent(fields)], [buildMeeting()], NOW)).toHaveLength(1);
  });

  it('keeps an event that was moved to another day after its recording', () => {
    const events = [buildEvent({ startsAt: NEXT_WEEK })];

    expect(selectUnconvertedEvents(events, [buildMeeting({ status: 'ready' })], NOW)).toEqual(
      events,
    );
  });
});

describe('selectRescheduledEvents', () => {
  it('pairs a moved event with its scheduled meeting', () => {
    const event = buildEvent({ startsAt: SAME_DAY });
    const meeting = buildMeeting();

    expect(selectRescheduledEvents([event], [meeting], NOW)).toMatchObject([{ event, meeting }]);
  });

  it('leaves a recorded meeting at its time', () => {
    const events = [buildEvent({ startsAt: SAME_DAY })];

    expect(selectRescheduledEvents(events, [buildMeeting({ status: 'ready' })], NOW)).toEqual([]);
  });

  it('keeps a time that the user changed in the meeting', () => {
    const events = [buildEvent({ title: 'Planning' })];

    expect(selectRescheduledEvents(events, [buildMeeting({ startsAt: SAME_DAY })], NOW)).toEqual(
      [],
    );
  });
});
