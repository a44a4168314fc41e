import { selectUnconvertedEvents, type CalendarEvent } from './calendarEvents';
import { sortItems } from './collections';
import type { Timestamp } from './dates';
import { buildMeetingUrl, MEETINGS_URL } from './deepLinks';
import { getMeetingEnd, selectUpcomingMeetings } from './meetings';
import type { Meeting, Task } from '../api/types';

/** A meeting, or an event of the phone's calendars. */
export type AgendaMeeting = {
  id: string;
  title: string;
  startsAt: Timestamp;
  endsAt: Timestamp;
  url: string;
  isBotRequested: boolean;
};

export type AgendaRecording = {
  title: string;
  state: 'running' | 'paused' | 'interrupted';
  /** The recorded duration at the latest change of state. */
  elapsedMs: number;
  /** When the recording would have started if it had had no pause. Null unless it is running. */
  timerStartMs: number | null;
};

/** What the widgets, the live activity and the notifications are computed from. */
export type Agenda = {
  /** Running and future meetings, earliest first. */
  meetings: AgendaMeeting[];
  openTasks: Task[];
  recording: AgendaRecording | null;
  /** False until the first sync ends, when meetings and openTasks can lack records. */
  isComplete: boolean;
};

/** recordedIds are the meetings whose audio is on this phone, which their records do not show. */
export function selectAgendaMeetings(
  meetings: Meeting[],
  events: readonly CalendarEvent[],
  recordedIds: ReadonlySet<string>,
  now: Timestamp,
): AgendaMeeting[] {
  const meetingItems = selectUpcomingMeetings(meetings, now)
    .filter((meeting) => !recordedIds.has(meeting.id))
    .map((meeting) => ({
      ...getCommonFields(meeting),
      url: buildMeetingUrl(meeting.id),
      isBotRequested: meeting.status === 'bot_requested',
    }));
  const eventItems = selectUnconvertedEvents(events, meetings, now).map((event) => ({
    ...getCommonFields(event),
    url: MEETINGS_URL,
    isBotRequested: false,
  }));
  return sortItems([...meetingItems, ...eventItems], (item) => item.startsAt);
}

function getCommonFields(source: Meeting | CalendarEvent) {
  const { id, title, startsAt } = source;
  return { id, title, startsAt, endsAt: getMeetingEnd(source) };
}
