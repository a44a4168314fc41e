import fc from 'fast-check';

import { createI18n } from '../../src/i18n/createI18n';
import type { Agenda } from '../../src/lib/agenda';
import { addMinutes, createClock } from '../../src/lib/dates';
import { buildWidgetTimeline, findCurrentEntry } from '../../src/lib/widgetTimeline';
import { buildAgenda, buildAgendaMeeting, LOCALE, NOW } from '../support/agenda';
import { buildRecord } from '../support/records';

const PLACEHOLDER = 'Open Minuta to see your day';
const { t } = createI18n('en');

function getEntry(fields: Partial<Agenda>, time: string, locale = LOCALE) {
  return findCurrentEntry(buildWidgetTimeline(buildAgenda(fields), t, locale), Date.parse(time));
}

it.each([
  [0, 'First'],
  [89, 'First'],
  [90, 'Second'],
  [150, 'No meetings'],
])('after %i minutes shows %j', (offsetMin, expectedTitle) => {
  const meetings = [
    buildAgendaMeeting(60, { title: 'First' }),
    buildAgendaMeeting(120, { title: 'Second' }),
  ];

  expect(getEntry({ meetings }, addMinutes(NOW, offsetMin))?.title).toBe(expectedTitle);
});

it.each([
  ['2027-01-08T23:59-03:00', 'Tomorrow 10:00'],
  ['2027-01-09T00:00-03:00', 'Today 10:00'],
])("at %s gives the meeting's time as %j", (time, expectedDetail) => {
  expect(getEntry({ meetings: [buildAgendaMeeting(25 * 60)] }, time)?.detail).toBe(expectedDetail);
});

it.each([
  ['2027-01-08T23:59-03:00', 'No tasks due'],
  ['2027-01-09T00:00-03:00', '1 task due'],
  ['2027-01-15T00:00-03:00', '2 tasks due'],
])('at %s counts %j', (time, expectedText) => {
  const openTasks = [
    buildRecord('task', { dueDate: '2027-01-09' }),
    buildRecord('task', { dueAt: '2027-01-15T20:00:00.000Z' }),
    buildRecord('task'),
  ];

  expect(getEntry({ openTasks }, time)?.tasksText).toBe(expectedText);
});

it('follows local midnight across a change to daylight saving time', () => {
  const locale = { ...LOCALE, clock: createClock(new Date('2027-03-27T12:00Z'), 'Europe/Lisbon') };
  const openTasks = [buildRecord('task', { dueDate: '2027-03-29' })];

  expect(getEntry({ openTasks }, '2027-03-29T00:00+01:00', locale)?.tasksText).toBe('1 task due');
});

it('shows only the placeholder after a week', () => {
  const entry = getEntry({}, '2027-01-16T00:00-03:00');

  expect(entry).toMatchObject({ title: PLACEHOLDER, tasksText: '' });
});

it('shows the placeholder before the first sync has ended', () => {
  expect(getEntry({ isComplete: false }, NOW)?.title).toBe(PLACEHOLDER);
});

it.each([
  [0, 'Recording'],
  [240, 'Next meeting'],
])('%i minutes after a recording started shows %j', (offsetMin, expectedLabel) => {
  const recording = {
    title: 'Call',
    state: 'running',
    elapsedMs: 0,
    timerStartMs: Date.parse(NOW),
  } as const;

  expect(getEntry({ recording }, addMinutes(NOW, offsetMin))?.label).toBe(expectedLabel);
});

it('ends the timeline of a crowded week early', () => {
  const meetings = Array.from({ length: 600 }, (_, index) => buildAgendaMeeting(index * 15));

  expect(getEntry({ meetings }, '2027-01-11T00:00-03:00')?.title).toBe(PLACEHOLDER);
});

it('shows the earliest unfinished meeting at any time of the week', () => {
  const offsetMin = fc.integer({ min: 0, max: 7 * 24 * 60 });
  fc.assert(
    fc.property(fc.array(offsetMin), offsetMin, (startOffsets, timeOffset) => {
      const meetings = [...startOffsets]
        .sort((first, second) => first - second)
        .map((offset) => buildAgendaMeeting(offset, { title: `Meeting ${offset}` }));
      const time = addMinutes(NOW, timeOffset);
      const expectedTitle = meetings.find(({ endsAt }) => endsAt > time)?.title ?? 'No meetings';

      expect(getEntry({ meetings }, time)?.title).toBe(expectedTitle);
    }),
  );
});
