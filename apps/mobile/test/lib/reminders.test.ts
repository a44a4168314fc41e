import { createI18n } from '../../src/i18n/createI18n';
import type { Agenda } from '../../src/lib/agenda';
import { addMinutes } from '../../src/lib/dates';
import { buildReminders } from '../../src/lib/reminders';
import { buildAgenda, buildAgendaMeeting, LOCALE, NOW } from '../support/agenda';
import { buildRecord } from '../support/records';

const { t } = createI18n('en');

const listReminders = (fields: Partial<Agenda>) =>
  buildReminders(buildAgenda(fields), 10, t, LOCALE);
const getTimeMs = (offsetMin: number) => Date.parse(addMinutes(NOW, offsetMin));

it('reminds of a meeting at the lead time', () => {
  expect(listReminders({ meetings: [buildAgendaMeeting(60)] })).toMatchObject([
    { title: 'Renewal review', body: 'Starts in 10\u00a0min · 10:00', deliverAtMs: getTimeMs(50) },
  ]);
});

it('asks to admit a requested bot before the meeting and at its start', () => {
  const meetings = [buildAgendaMeeting(60, { isBotRequested: true })];

  expect(listReminders({ meetings })).toMatchObject([
    { body: expect.stringContaining('Admit'), deliverAtMs: getTimeMs(50) },
    { body: expect.stringContaining('Admit'), deliverAtMs: getTimeMs(60) },
  ]);
});

it('reminds of a task at its due time', () => {
  const task = buildRecord('task', { dueAt: addMinutes(NOW, 90) });

  expect(listReminders({ openTasks: [task] })).toMatchObject([
    { url: `minuta://records/task/${task.id}`, deliverAtMs: getTimeMs(90) },
  ]);
});

it('omits a task that has a due date without a time', () => {
  const task = buildRecord('task', { dueDate: '2027-01-08', dueAt: '2027-01-09T02:59:00.000Z' });

  expect(listReminders({ openTasks: [task] })).toEqual([]);
});

it('omits reminders whose time has passed', () => {
  const openTasks = [buildRecord('task', { dueAt: addMinutes(NOW, -1) })];

  expect(listReminders({ meetings: [buildAgendaMeeting(5)], openTasks })).toEqual([]);
});

it('keeps the earliest 63 reminders', () => {
  const offsets = Array.from({ length: 100 }, (_, index) => index + 1);
  const meetings = offsets.map((offset) => buildAgendaMeeting(2 * offset + 10));
  const openTasks = offsets.map((offset) =>
    buildRecord('task', { dueAt: addMinutes(NOW, 2 * offset - 1) }),
  );

  const times = listReminders({ meetings, openTasks }).map((reminder) => reminder.deliverAtMs);

  expect(times).toEqual(offsets.slice(0, 63).map(getTimeMs));
});
