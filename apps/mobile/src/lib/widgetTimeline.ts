import type { TFunction } from 'i18next';

import type { Agenda, AgendaRecording } from './agenda';
import { createClock, getCalendarDate, type Clock, type Timestamp } from './dates';
import { MEETINGS_URL, RECORDER_URL, TODAY_URL } from './deepLinks';
import { MAX_RECORDING_MS } from './recordingLimits';
import { isTaskDue } from './tasks';
import type { Task } from '../api/types';
import { createFormatters, type Locale } from '../i18n/formatters';

/** The rest of today and seven full days. */
const DAY_COUNT = 8;
// WidgetKit renders every entry in advance with little memory, so no day is added past this count.
const MAX_ENTRY_COUNT = 120;

/** What a widget shows from startsAtMs on. targets/widget/WidgetEntry.swift decodes it. */
export type WidgetEntry = {
  startsAtMs: number;
  label: string;
  title: string;
  detail: string;
  url: string;
  tasksText: string;
  tasksUrl: string;
};

type Headline = Pick<WidgetEntry, 'label' | 'title' | 'detail' | 'url'>;

/**
 * Returns an entry for now, and one for each midnight and meeting end of the coming week. The last
 * entry is the placeholder, so that a widget never shows outdated text.
 */
export function buildWidgetTimeline(agenda: Agenda, t: TFunction, locale: Locale): WidgetEntry[] {
  const { meetings, openTasks, recording, isComplete } = agenda;
  if (!isComplete) return [buildPlaceholderEntry(t)];

  const recordingEnd = recording && getLatestRecordingEnd(recording, locale.clock.now);
  const endTimes = new Set(meetings.map((meeting) => meeting.endsAt));
  if (recordingEnd) endTimes.add(recordingEnd);

  const days = listDayClocks(locale.clock);
  const dueCounts = countDueTasks(openTasks, days);

  function buildHeadline(time: Timestamp, clock: Clock): Headline {
    if (recordingEnd && time < recordingEnd) {
      const label = t(`recorder.state.${recording.state}`);
      return { label, title: recording.title, detail: '', url: RECORDER_URL };
    }
    const label = t('widgets.nextMeeting');
    const meeting = meetings.find(({ endsAt }) => endsAt > time);
    if (!meeting) return { label, title: t('widgets.noMeetings'), detail: '', url: MEETINGS_URL };

    const { title, startsAt, url } = meeting;
    const { formatDay, formatTime } = createFormatters(t, { ...locale, clock });
    // getCalendarDate converts time zones, which is too slow to run for each entry.
    const day = days.find(
      (other) => other.startOfToday <= startsAt && startsAt < other.startOfTomorrow,
    );
    const date = day?.today ?? getCalendarDate(startsAt, clock.timeZone);
    return { label, title, detail: `${formatDay(date)} ${formatTime(startsAt)}`, url };
  }

  const entries: WidgetEntry[] = [];
  let timelineEnd = locale.clock.now;
  for (const [dayIndex, clock] of days.entries()) {
    if (entries.length >= MAX_ENTRY_COUNT) break;
    const count = dueCounts[dayIndex];
    const tasksText = count ? t('widgets.tasksDue', { count }) : t('widgets.noTasksDue');
    for (const time of [clock.now, ...selectRemainingTimes(endTimes, clock)]) {
      const headline = buildHeadline(time, clock);
      entries.push({ startsAtMs: Date.parse(time), ...headline, tasksText, tasksUrl: TODAY_URL });
    }
    timelineEnd = clock.startOfTomorrow;
  }
  return [...entries, { ...buildPlaceholderEntry(t), startsAtMs: Date.parse(timelineEnd) }];
}

export function buildPlaceholderEntry(t: TFunction): WidgetEntry {
  return {
    startsAtMs: 0,
    label: '',
    title: t('widgets.placeholder'),
    detail: '',
    url: TODAY_URL,
    tasksText: '',
    tasksUrl: TODAY_URL,
  };
}

export function findCurrentEntry(timeline: WidgetEntry[], nowMs: number): WidgetEntry | undefined {
  return timeline.findLast((entry) => entry.startsAtMs <= nowMs);
}

/** Returns clock, followed by a clock at the start of each later day of the timeline. */
function listDayClocks(clock: Clock): Clock[] {
  const days = [clock];
  while (days.length < DAY_COUNT) {
    days.push(createClock(new Date(days.at(-1)!.startOfTomorrow), clock.timeZone));
  }
  return days;
}

/** Returns the count for each of days. Only tasks that become due within them are read again. */
function countDueTasks(tasks: Task[], days: Clock[]): number[] {
  const tasksDueAtEnd = tasks.filter((task) => isTaskDue(task, days.at(-1)!));
  let laterTasks = tasksDueAtEnd;
  return days.map((clock) => {
    laterTasks = laterTasks.filter((task) => !isTaskDue(task, clock));
    return tasksDueAtEnd.length - laterTasks.length;
  });
}

/** Returns the times between clock.now and the end of its day, in order. */
function selectRemainingTimes(times: Set<Timestamp>, clock: Clock): Timestamp[] {
  return Array.from(times)
    .filter((time) => time > clock.now && time < clock.startOfTomorrow)
    .sort();
}

// A killed app cannot replace the timeline, so the recording's entries need an end of their own.
function getLatestRecordingEnd({ timerStartMs }: AgendaRecording, now: Timestamp): Timestamp {
  return new Date((timerStartMs ?? Date.parse(now)) + MAX_RECORDING_MS).toISOString();
}
