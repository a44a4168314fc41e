import { startOfMinute } from 'date-fns/startOfMinute';

import type { RecordingContext } from './recordingContext';
import { createFormatters } from '../../i18n/formatters';
import type { Timestamp } from '../../lib/dates';
import type { Session } from '../../sync/session';

/** Creates the meeting for "Record now", named after its start. */
export function createRecordedMeeting(
  { session, environment: { i18n, localeStore } }: RecordingContext,
  id: string,
  startTime: Timestamp,
): void {
  // The screens' clock advances once a minute, so an exact start would show as a future one.
  const startsAt = startOfMinute(startTime).toISOString();
  const { formatTime } = createFormatters(i18n.t, localeStore.getState());
  const title = i18n.t('recorder.defaultTitle', { time: formatTime(startsAt) });
  session.createRecord('meeting', { id, title, startsAt, status: 'recording' });
}

export function markMeetingRecording(session: Session, id: string): void {
  const meeting = session.store.getState().records.meeting.get(id);
  if (meeting?.audioPath === null && ['scheduled', 'failed'].includes(meeting.status)) {
    session.updateRecord('meeting', id, { status: 'recording' });
  }
}

/** Returns a meeting to scheduled, unless this phone has more audio for it. */
export function resetMeetingStatus({ session, store }: RecordingContext, id: string): void {
  const { active, uploads } = store.getState();
  const hasAudio = active?.meetingId === id || uploads.some((upload) => upload.meetingId === id);
  const meeting = session.store.getState().records.meeting.get(id);
  if (meeting?.status === 'recording' && !hasAudio) {
    session.updateRecord('meeting', id, { status: 'scheduled' });
  }
}
