import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingListItem } from './MeetingListItem';
import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { useClock } from '../../hooks/useLocale';
import { useUploadingMeetingIds } from '../../hooks/useMeetingStatus';
import { useRecords } from '../../hooks/useRecords';
import type { CalendarEvent } from '../../lib/calendarEvents';
import { sortItems } from '../../lib/collections';
import { partitionMeetings } from '../../lib/meetings';
import { CalendarEventItem } from '../calendar/CalendarEventItem';
import { ConnectCalendarButton } from '../calendar/ConnectCalendarButton';
import { FirstSyncGate } from '../FirstSyncGate';
import { ListItem } from '../ListItem';
import { SectionedList, type ListSection } from '../SectionedList';
import { StatusMessage } from '../StatusMessage';

// A full calendar would otherwise push the latest notes many screens down.
const COLLAPSED_UPCOMING_COUNT = 5;

export function MeetingList() {
  const { t } = useTranslation();
  const { pullChanges } = useSession();

  return (
    <SectionedList
      sections={useMeetingSections()}
      onRefresh={pullChanges}
      renderItem={(item) =>
        'status' in item ? <MeetingListItem meeting={item} /> : <CalendarEventItem event={item} />
      }
      ListEmptyComponent={
        <FirstSyncGate>
          <StatusMessage
            icon="mic-outline"
            title={t('records.empty.meeting')}
            message={t('meetings.emptyMessage')}
          >
            <ConnectCalendarButton />
          </StatusMessage>
        </FirstSyncGate>
      }
    />
  );
}

function useMeetingSections(): ListSection<Meeting | CalendarEvent>[] {
  const { t } = useTranslation();
  const { now } = useClock();
  const meetings = useRecords('meeting');
  const events = useCalendarEvents();
  const uploadingIds = useUploadingMeetingIds();
  const [isExpanded, setIsExpanded] = useState(false);

  return useMemo(() => {
    if (meetings.length === 0 && events.length === 0) return [];
    const { upcoming, past } = partitionMeetings(meetings, now, uploadingIds);
    const upcomingItems = sortItems([...upcoming, ...events], (item) => item.startsAt);
    const meetingCount = upcomingItems.length;
    const toggleAction = {
      label: isExpanded ? t('meetings.seeFewer') : t('meetings.seeAll', { meetingCount }),
      onPress: () => setIsExpanded(!isExpanded),
    };
    return [
      {
        key: 'upcoming',
        title: t('meetings.upcoming'),
        action: meetingCount > COLLAPSED_UPCOMING_COUNT ? toggleAction : undefined,
        items: isExpanded ? upcomingItems : upcomingItems.slice(0, COLLAPSED_UPCOMING_COUNT),
        emptyRow: <ListItem title={t('meetings.noUpcoming')} titleColor="textSecondary" />,
      },
      { key: 'past', title: t('meetings.past'), items: past },
    ];
  }, [t, now, meetings, events, uploadingIds, isExpanded]);
}
