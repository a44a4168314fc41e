import { randomUUID } from 'node:crypto';

import type { Activity } from '../../src/api/types';
import { addMinutes, createClock } from '../../src/lib/dates';
import {
  getDayPeriod,
  selectActivitiesSinceYesterday,
  selectDueTasks,
  selectNextMeeting,
  selectPriorityTasks,
} from '../../src/lib/today';
import { buildRecord } from '../support/records';

const SAO_PAULO_EVENING = createClock(new Date('2027-01-11T22:30-03:00'), 'America/Sao_Paulo');

const convertToUtc = (time: string) => new Date(time).toISOString();

function buildActivity(fields: Partial<Activity>): Activity {
  const { now } = SAO_PAULO_EVENING;
  return {
    id: randomUUID(),
    ownerId: '',
    version: 1,
    updatedAt: now,
    at: now,
    entityType: 'contact',
    entityId: randomUUID(),
    verb: 'updated',
    title: 'Rui Costa',
    recordCount: 1,
    ...fields,
  };
}

it.each([
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('getDayPeriod maps the local time %s to %s', (time, expectedPeriod) => {
  const clock = createClock(new Date(`2027-01-11T${time}-03:00`), 'America/Sao_Paulo');

  expect(getDayPeriod(clock)).toBe(expectedPeriod);
});

it('selectNextMeeting skips a running meeting whose audio is waiting to upload', () => {
  const { now } = SAO_PAULO_EVENING;
  const recordedMeeting = buildRecord('meeting', { startsAt: now });
  const meeting = buildRecord('meeting', { startsAt: addMinutes(now, 60) });
  const uploadingIds = new Set([recordedMeeting.id]);

  expect(selectNextMeeting([recordedMeeting, meeting], [], uploadingIds, now)).toEqual({ meeting });
});

describe('selectPriorityTasks', () => {
  it('returns the five that are due first', () => {
    const dueDates = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15', null];
    const tasks = dueDates.map((dueDate) => buildRecord('task', { priority: 'high', dueDate }));

    expect(selectPriorityTasks([...tasks].reverse())).toEqual(tasks.slice(0, 5));
  });

  it.each([{ priority: 'normal' }, { priority: 'high', status: 'done' }] as const)(
    'omits a task with %j',
    (fields) => {
      expect(selectPriorityTasks([buildRecord('task', fields)])).toEqual([]);
    },
  );
});

describe('selectDueTasks', () => {
  it.each([
    ['America/Sao_Paulo', '2027-01-11T22:30-03:00', '2027-01-11T23:30-03:00'],
    ['Europe/Lisbon', '2027-03-28T00:00+00:00', '2027-03-28T23:30+01:00'],
    ['Europe/Madrid', '2027-10-31T00:00+02:00', '2027-10-31T23:30+01:00'],
  ])('ends today at local midnight in %s at %s', (timeZone, now, lastHalfHour) => {
    const todayTask = buildRecord('task', { dueAt: convertToUtc(lastHalfHour) });
    const tomorrowTask = buildRecord('task', { dueAt: addMinutes(lastHalfHour, 30) });
    const clock = createClock(new Date(now), timeZone);

    expect(selectDueTasks([todayTask, tomorrowTask], clock)).toEqual([todayTask]);
  });

  it('keeps a task from São Paulo due on Friday in Madrid', () => {
    const dueAt = convertToUtc('2027-01-15T23:59-03:00');
    const task = buildRecord('task', { dueDate: '2027-01-15', dueAt });
    const clock = createClock(new Date('2027-01-15T09:00+01:00'), 'Europe/Madrid');

    expect(selectDueTasks([task], clock)).toEqual([task]);
  });

  it('starts with overdue tasks', () => {
    const todayTask = buildRecord('task', { dueDate: '2027-01-11' });
    const overdueTask = buildRecord('task', { dueDate: '2027-01-08' });

    expect(selectDueTasks([todayTask, overdueTask], SAO_PAULO_EVENING)).toEqual([
      overdueTask,
      todayTask,
    ]);
  });
});

describe('selectActivitiesSinceYesterday', () => {
  const selectActivities = (...activities: Activity[]) =>
    selectActivitiesSinceYesterday(activities, SAO_PAULO_EVENING);

  it('starts at local midnight of the previous day', () => {
    const firstActivity = buildActivity({ at: convertToUtc('2027-01-10T00:00-03:00') });
    const olderActivity = buildActivity({ at: convertToUtc('2027-01-09T23:59-03:00') });

    expect(selectActivities(firstActivity, olderActivity)).toEqual([firstActivity]);
  });

  it('returns the latest first', () => {
    const earlierActivity = buildActivity({ at: addMinutes(SAO_PAULO_EVENING.now, -1) });
    const laterActivity = buildActivity({});

    expect(selectActivities(earlierActivity, laterActivity)).toEqual([
      laterActivity,
      earlierActivity,
    ]);
  });

  it('keeps only the last activity of a record', () => {
    const update = buildActivity({ version: 1 });
    const deletion = buildActivity({ version: 2, entityId: update.entityId, verb: 'deleted' });

    expect(selectActivities(deletion, update)).toEqual([deletion]);
  });

  it('keeps an import after an edit of its first contact', () => {
    const contactImport = buildActivity({ verb: 'created', recordCount: 30 });
    const update = buildActivity({ version: 2, entityId: contactImport.entityId });

    expect(selectActivities(contactImport, update)).toHaveLength(2);
  });
});
