import { groupItems, sortItems } from './collections';
import { addMinutes, MS_PER_DAY, MS_PER_MINUTE, type Timestamp } from './dates';
import { isWebUrl } from './urls';
import type { Meeting } from '../api/types';

export type BotRefusal = 'link_required' | 'https_required' | 'too_old';
export type BotTarget = Pick<Meeting, 'callUrl' | 'startsAt'>;

type MeetingChild = { meetingId: string };

// Each row of a meeting list reads its steps, so a record map is grouped once for all rows.
const childrenByRecordMap = new WeakMap<object, Map<string, MeetingChild[]>>();

export function getMeetingEnd(meeting: Pick<Meeting, 'startsAt' | 'durationMin'>): Timestamp {
  return addMinutes(meeting.startsAt, meeting.durationMin);
}

/** Returns the length of the recording, at least 1, or null while it is unknown. */
export function getAudioMinutes({ audioDurationMs }: Meeting): number | null {
  return audioDurationMs === null ? null : Math.max(Math.round(audioDurationMs / MS_PER_MINUTE), 1);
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

/** Returns upcoming earliest first and past latest first. A meeting in uploadingIds is past. */
export function partitionMeetings(
  meetings: Iterable<Meeting>,
  now: Timestamp,
  uploadingIds: ReadonlySet<string>,
): { upcoming: Meeting[]; past: Meeting[] } {
  const groups = groupItems(
    sortItems(meetings, (meeting) => meeting.startsAt),
    (meeting) => isMeetingUpcoming(meeting, now) && !uploadingIds.has(meeting.id),
  );
  return { upcoming: groups.get(true) ?? [], past: groups.get(false)?.reverse() ?? [] };
}

/** A meeting keeps its previous review when processing it again fails. */
export function hasReview({ status, transcriptRevision }: Meeting): boolean {
  return status === 'ready' || (status === 'failed' && transcriptRevision > 0);
}

export function hasActiveBot(status: Meeting['status']): boolean {
  return status === 'bot_requested' || status === 'bot_joined';
}

/** Returns why the server would refuse to send a bot at now, or null when it would accept. */
export function findBotRefusal(
  { callUrl, startsAt }: BotTarget,
  now: Timestamp,
): BotRefusal | null {
  if (!callUrl) return 'link_required';
  if (!isWebUrl(callUrl) || !/^https:/i.test(callUrl)) return 'https_required';
  return Date.parse(now) - Date.parse(startsAt) > MS_PER_DAY ? 'too_old' : null;
}

/** Returns the steps, speakers or summaries in recordMap that belong to meetingId. */
export function selectMeetingChildren<Child extends MeetingChild>(
  recordMap: ReadonlyMap<string, Child>,
  meetingId: string,
): Child[] {
  const groups =
    childrenByRecordMap.get(recordMap) ??
    groupItems(recordMap.values(), (record) => record.meetingId);
  childrenByRecordMap.set(recordMap, groups);
  return (groups.get(meetingId) ?? []) as Child[];
}
