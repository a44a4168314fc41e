import type { RecordingContext } from './recordingContext';
import { createFormatters } from '../../i18n/formatters';
import type { Timestamp } from '../../lib/dates';
import type { Session } from '../../sync/session';

/** Creates the meeting for "Record now", named after its start. */
export function createRecordedMeeting(
  { session, environment: { i18n, localeStore } }: RecordingContext,
  id: string,
  startsAt: Timestamp,
): void {
  const locale = localeStore.getState();
  const { formatDate, formatTime } = createFormatters(i18n.t, locale);
  const title = i18n.t('recorder.defaultTitle', {
    date: formatDate(locale.clock.today),
    time: formatTime(startsAt),
  });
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
