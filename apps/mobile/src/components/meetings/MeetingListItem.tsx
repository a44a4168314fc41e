import { useTranslation } from 'react-i18next';

import { MeetingStatusBadge } from './MeetingStatusBadge';
import type { Meeting } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { useMeetingStatus, type MeetingStatus } from '../../hooks/useMeetingStatus';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRetryProcessing } from '../../hooks/useRetryProcessing';
import { joinDetails } from '../../i18n/formatters';
import { getAudioMinutes } from '../../lib/meetings';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { ListItem } from '../ListItem';
import { Tile } from '../Tile';

type Props = { meeting: Meeting };

export function MeetingListItem({ meeting }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatMinutes } = useFormatters();
  const { openRecord } = useRecordNavigation();
  const { status, upload } = useMeetingStatus(meeting);
  const { retryProcessing, isRetrying } = useRetryProcessing(meeting.id);
  const canRetry = status === 'failed' && meeting.audioPath !== null;

  function getSubtitle(): string {
    if (upload) return t(`recorder.upload.title.${upload.state}`, { percent: upload.percent });
    if (status === 'failed') return t(`meetings.status.${canRetry ? 'failed' : 'botFailed'}`);
    const audioMinutes = getAudioMinutes(meeting);
    return joinDetails(
      formatDateTime(meeting.startsAt),
      audioMinutes !== null && formatMinutes(audioMinutes),
    );
  }

  return (
    <ListItem
      title={meeting.title}
      subtitle={getSubtitle()}
      subtitleColor={status === 'failed' ? 'danger' : 'textSecondary'}
      leading={<Tile icon={getMeetingIcon(meeting, { status, upload })} />}
      trailing={
        !upload && status !== 'failed' && <MeetingStatusBadge meeting={meeting} status={status} />
      }
      trailingControl={
        canRetry && (
          <Chip label={t('meetings.retry')} isDisabled={isRetrying} onPress={retryProcessing} />
        )
      }
      onPress={() => openRecord({ type: 'meeting', id: meeting.id })}
    />
  );
}

function getMeetingIcon(
  { callUrl, location }: Meeting,
  { status, upload }: MeetingStatus,
): IconName {
  if (upload) return 'cloud-upload-outline';
  if (status === 'recording') return 'mic-outline';
  if (status === 'processing') return 'sync-outline';
  if (status === 'ready') return 'document-text-outline';
  if (status === 'failed') return 'alert-circle-outline';
  if (callUrl) return 'videocam-outline';
  return location ? 'location-outline' : 'calendar-outline';
}
