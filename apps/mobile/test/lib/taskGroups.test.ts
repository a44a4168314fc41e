import type { Task } from '../../src/api/types';
import { createClock } from '../../src/lib/dates';
import { groupTasks } from '../../src/lib/taskGroups';
import { buildRecord } from '../support/records';

const clock = createClock(new Date('2027-01-11T22:30:00-03:00'), 'America/Sao_Paulo');

it.each<[string, Partial<Task>, string]>([
  ["yesterday's date", { dueDate: '2027-01-10' }, 'overdue'],
  ['a time earlier today', { dueAt: '2027-01-11T15:00:00.000Z' }, 'overdue'],
  ['23:30 local time', { dueAt: '2027-01-12T02:30:00.000Z' }, 'today'],
  ['local midnight', { dueAt: '2027-01-12T03:00:00.000Z' }, 'tomorrow'],
  [
    'a date set in another time zone',
    { dueDate: '2027-01-11', dueAt: '2027-01-12T07:59:00.000Z' },
    'today',
  ],
  ['a date in 7 days', { dueDate: '2027-01-18' }, 'week'],
  ['a date in 8 days', { dueDate: '2027-01-19' }, 'later'],
  ['no deadline', {}, 'none'],
  ['the status done', { dueDate: '2027-01-10', status: 'done' }, 'done'],
])('groups a task with %s', (_description, fields, expectedName) => {
  expect(groupTasks([buildRecord('task', fields)], clock)).toMatchObject([{ name: expectedName }]);
});

it('keeps the last hour of a 25-hour day in today', () => {
  const madridClock = createClock(new Date('2027-10-31T00:30:00+02:00'), 'Europe/Madrid');
  const task = buildRecord('task', { dueAt: '2027-10-31T22:30:00.000Z' });

  expect(groupTasks([task], madridClock)).toMatchObject([{ name: 'today' }]);
});
