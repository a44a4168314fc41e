import type { TFunction } from 'i18next';

import type { Agenda, AgendaMeeting, AgendaRecording } from './agenda';
import { createClock, type Clock, type Timestamp } from './dates';
import { MEETINGS_URL, RECORDER_URL, TODAY_URL } from './deepLinks';
import { MAX_RECORDING_MS } from './recordingLimits';
import { isTaskDue } from './tasks';
import { createFormatters, type Locale } from '../i18n/formatters';

/** The rest of today and seven full days. */
const DAY_COUNT = 8;
// WidgetKit renders every entry in advance, within the extension's memory limit.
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

  function buildHeadline(time: Timestamp, clock: Clock): Headline {
    if (recordingEnd && time < recordingEnd) {
      const label = t(`recorder.state.${recording.state}`);
      return { label, title: recording.title, detail: '', url: RECORDER_URL };
    }
    const nextMeeting = meetings.find((meeting) => meeting.endsAt > time);
    return describeMeeting(nextMeeting, t, { ...locale, clock });
  }

  const entries: WidgetEntry[] = [];
  let { clock } = locale;
  for (let dayIndex = 0; dayIndex < DAY_COUNT && entries.length < MAX_ENTRY_COUNT; dayIndex += 1) {
    const count = openTasks.filter((task) => isTaskDue(task, clock)).length;
    const tasksText = count > 0 ? t('widgets.tasksDue', { count }) : t('widgets.noTasksDue');
    for (const time of [clock.now, ...selectRemainingTimes(endTimes, clock)]) {
      const headline = buildHeadline(time, clock);
      entries.push({ startsAtMs: Date.parse(time), ...headline, tasksText, tasksUrl: TODAY_URL });
    }
    clock = createClock(new Date(clock.startOfTomorrow), clock.timeZone);
  }
  return [...entries, { ...buildPlaceholderEntry(t), startsAtMs: Date.parse(clock.now) }];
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

function describeMeeting(
  meeting: AgendaMeeting | undefined,
  t: TFunction,
  locale: Locale,
): Headline {
  const label = t('widgets.nextMeeting');
  if (!meeting) return { label, title: t('widgets.noMeetings'), detail: '', url: MEETINGS_URL };
  const detail = createFormatters(t, locale).formatDateTime(meeting.startsAt);
  return { label, title: meeting.title, detail, url: meeting.url };
}
