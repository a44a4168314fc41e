import { sortItems } from './collections';
import { addMinutes, type Timestamp } from './dates';
import type { Meeting } from '../api/types';

export function getMeetingEnd(meeting: Pick<Meeting, 'startsAt' | 'durationMin'>): Timestamp {
  return addMinutes(meeting.startsAt, meeting.durationMin);
}

/** Returns whether meeting has not ended at now and has not been captured yet. */
export function isMeetingUpcoming(meeting: Meeting, now: Timestamp): boolean {
  const isCaptured = meeting.audioPath !== null || ['processing', 'ready'].includes(meeting.status);
  return !isCaptured && getMeetingEnd(meeting) > now;
}

/** Returns the running and future meetings, earliest first. */
export function selectUpcomingMeetings(meetings: Iterable<Meeting>, now: Timestamp): Meeting[] {
  const upcomingMeetings = Array.from(meetings).filter((meeting) =>
    isMeetingUpcoming(meeting, now),
  );
  return sortItems(upcomingMeetings, (meeting) => meeting.startsAt);
}
