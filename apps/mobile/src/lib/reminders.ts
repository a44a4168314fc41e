import type { TFunction } from 'i18next';

import type { Agenda, AgendaMeeting, AgendaRecording } from './agenda';
import { sortItems } from './collections';
import { MS_PER_MINUTE, type Timestamp } from './dates';
import { buildTaskUrl, RECORDER_URL } from './deepLinks';
import { RECORDING_WARNING_MS } from './recordingLimits';
import type { Task } from '../api/types';
import type { LocalNotification } from '../device/notifications';
import { createFormatters, type Locale } from '../i18n/formatters';

export const LEAD_TIMES_MIN = [5, 10, 15, 30, 60];

// iOS keeps 64 pending notifications per app, and the recording warning needs one of them.
const MAX_REMINDER_COUNT = 63;

/** Returns the earliest future reminders for the agenda's meetings and tasks, in order. */
export function buildReminders(
  { meetings, openTasks }: Agenda,
  leadTimeMin: number,
  t: TFunction,
  locale: Locale,
): LocalNotification[] {
  const { now } = locale.clock;
  const nowMs = Date.parse(now);
  const meetingReminders = meetings
    .filter((meeting) => meeting.startsAt > now)
    .slice(0, MAX_REMINDER_COUNT)
    .flatMap((meeting) => buildMeetingReminders(meeting, leadTimeMin, t, locale));
  const reminders = [...meetingReminders, ...buildTaskReminders(openTasks, now, t)].filter(
    (reminder) => reminder.deliverAtMs > nowMs,
  );
  return sortItems(reminders, (reminder) => reminder.deliverAtMs).slice(0, MAX_REMINDER_COUNT);
}

/** Returns null for a paused recording, which comes no closer to its limit. */
export function buildRecordingWarning(
  { title, timerStartMs }: AgendaRecording,
  t: TFunction,
): LocalNotification | null {
  if (timerStartMs === null) return null;
  return {
    id: 'recording-limit',
    title,
    body: t('recorder.nearLimit'),
    url: RECORDER_URL,
    deliverAtMs: timerStartMs + RECORDING_WARNING_MS,
  };
}

function buildMeetingReminders(
  { id, title, startsAt, url, isBotRequested }: AgendaMeeting,
  leadTimeMin: number,
  t: TFunction,
  locale: Locale,
): LocalNotification[] {
  const { formatMinutes, formatTime } = createFormatters(t, locale);
  const duration = formatMinutes(leadTimeMin);
  const startsAtMs = Date.parse(startsAt);
  const deliverAtMs = startsAtMs - leadTimeMin * MS_PER_MINUTE;
  const reminder = { id: `meeting/${id}`, title, url, deliverAtMs };
  if (!isBotRequested) {
    return [
      { ...reminder, body: t('reminders.meeting', { duration, time: formatTime(startsAt) }) },
    ];
  }
  return [
    { ...reminder, body: t('reminders.meetingWithBot', { duration }) },
    // The bot can be requested after the first reminder, and enters the lobby at the start time.
    { id: `bot/${id}`, title, url, deliverAtMs: startsAtMs, body: t('reminders.botJoining') },
  ];
}

function buildTaskReminders(tasks: Task[], now: Timestamp, t: TFunction): LocalNotification[] {
  // With a dueDate, dueAt is the end of that day and not a time that the user chose.
  const timedTasks = tasks.filter(({ dueAt, dueDate }) => !dueDate && dueAt && dueAt > now);
  const body = t('reminders.task');
  return sortItems(timedTasks, (task) => task.dueAt!)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, title, dueAt }) => ({
      id: `task/${id}`,
      title,
      body,
      url: buildTaskUrl(id),
      deliverAtMs: Date.parse(dueAt!),
    }));
}
