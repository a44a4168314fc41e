import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useClock } from '../../hooks/useLocale';
import { useMeetingSteps } from '../../hooks/useMeetingRecords';
import { isMeetingUpcoming } from '../../lib/meetings';
import { Badge } from '../Badge';

type Props = {
  meeting: Meeting;
  /** From useMeetingStatus, which also knows of this phone's recording. */
  status: Meeting['status'];
};

export function MeetingStatusBadge({ meeting, status }: Props) {
  const { t } = useTranslation();
  const { now } = useClock();
  const count = useMeetingSteps(meeting.id).filter((step) => step.state === 'pending').length;

  if (status === 'ready' && count > 0) {
    return <Badge label={t('meetings.status.nextSteps', { count })} isFilled />;
  }
  if (status === 'processing') {
    const percent = meeting.processingPercent ?? 0;
    return <Badge label={t('meetings.status.processing', { percent })} />;
  }
  if (status === 'bot_requested' && meeting.isBotInLobby) {
    return <Badge label={t('meetings.status.inLobby')} color="warning" />;
  }
  if (status === 'scheduled' && !isMeetingUpcoming(meeting, now)) {
    return <Badge label={t('meetings.status.notRecorded')} color="textSecondary" />;
  }
  const isRecording = status === 'recording' || status === 'bot_joined';
  return <Badge label={t(`meetings.status.${status}`)} color={isRecording ? 'danger' : 'accent'} />;
}
