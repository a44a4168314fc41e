import { createClock } from '../../src/lib/dates';
import { getDueDate, isTaskDue, isTaskOverdue } from '../../src/lib/tasks';
import { buildRecord } from '../support/records';

const clock = createClock(new Date('2027-01-11T22:30:00-03:00'), 'America/Sao_Paulo');

it.each([
  ['23:30 local time', { dueAt: '2027-01-12T02:30:00.000Z' }, true],
  ['local midnight', { dueAt: '2027-01-12T03:00:00.000Z' }, false],
  ['an earlier date', { dueDate: '2027-01-08' }, true],
  ['no deadline', {}, false],
])('decides whether a task with %s is due today', (_description, deadline, expected) => {
  expect(isTaskDue(buildRecord('task', deadline), clock)).toBe(expected);
});

it.each([
  ['a time that has passed', { dueAt: '2027-01-12T01:00:00.000Z' }, true],
  ["today's date", { dueDate: '2027-01-11' }, false],
  ["yesterday's date", { dueDate: '2027-01-10' }, true],
  ['the status done', { dueDate: '2027-01-10', status: 'done' as const }, false],
])('decides whether a task with %s is overdue', (_description, fields, expected) => {
  expect(isTaskOverdue(buildRecord('task', fields), clock)).toBe(expected);
});

it('keeps a due date from São Paulo on the same day in Madrid', () => {
  const deadline = { dueDate: '2027-01-15', dueAt: '2027-01-16T02:59:00.000Z' };

  expect(getDueDate(deadline, 'Europe/Madrid')).toBe('2027-01-15');
});
