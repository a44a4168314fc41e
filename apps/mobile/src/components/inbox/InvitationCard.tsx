import { useTranslation } from 'react-i18next';

import type { InboxItem } from '../../api/types';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { getCalendarDate } from '../../lib/dates';
import { buildMeetingValues, type Invitation } from '../../lib/inboxItems';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

type Props = { item: InboxItem; invitation: Invitation };

export function InvitationCard({ item, invitation }: Props) {
  const { t } = useTranslation();
  const { openForm, openRecord } = useRecordNavigation();
  const { timeZone } = useClock();
  const { formatDay, formatDateTime, formatMinutes } = useFormatters();
  const { title, startsAt, durationMin, isAllDay, location, callUrl } = invitation;
  const addedMeeting = useRecords('meeting').find(
    (meeting) => meeting.startsAt === startsAt && meeting.title === title,
  );
  const schedule = isAllDay
    ? joinDetails(formatDay(getCalendarDate(startsAt, timeZone)), t('inbox.allDay'))
    : joinDetails(formatDateTime(startsAt), formatMinutes(durationMin));

  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {t('inbox.invitation')}
      </AppText>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="detail" color="textSecondary" selectable>
        {joinDetails(schedule, location, callUrl)}
      </AppText>
      {addedMeeting ? (
        <Button
          variant="secondary"
          label={t('records.open.meeting')}
          onPress={() => openRecord({ type: 'meeting', id: addedMeeting.id })}
        />
      ) : (
        <Button
          icon="calendar-outline"
          label={t('records.add.meeting')}
          onPress={() =>
            openForm('meeting', { initialValues: buildMeetingValues(item, invitation) })
          }
        />
      )}
    </Card>
  );
}
