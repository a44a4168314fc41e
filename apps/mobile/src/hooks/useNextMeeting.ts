import { useMemo } from 'react';

import { useCalendarEvents } from './useCalendarEvents';
import { useClock } from './useLocale';
import { useUploadingMeetingIds } from './useMeetingStatus';
import { useRecords } from './useRecords';
import { selectNextMeeting, type NextMeeting } from '../lib/today';

export function useNextMeeting(): NextMeeting | undefined {
  const meetings = useRecords('meeting');
  const events = useCalendarEvents();
  const uploadingIds = useUploadingMeetingIds();
  const { now } = useClock();

  return useMemo(
    () => selectNextMeeting(meetings, events, uploadingIds, now),
    [meetings, events, uploadingIds, now],
  );
}
