import { useTranslation } from 'react-i18next';

import { MeetingOverview } from '../components/meetings/MeetingOverview';
import { MissingRecord } from '../components/MissingRecord';
import { MeetingReview } from '../components/review/MeetingReview';
import { useRecord } from '../hooks/useRecords';
import { hasReview } from '../lib/meetings';
import type { ScreenProps } from '../navigation/types';

export function MeetingScreen({ route }: ScreenProps<'Meeting'>) {
  const { t } = useTranslation();
  const { id, startMs } = route.params;
  const meeting = useRecord('meeting', id);

  if (!meeting) return <MissingRecord title={t('records.type.meeting')} />;
  // A deep link can replace the params of an open screen. The keys then reset its state.
  if (!hasReview(meeting)) return <MeetingOverview key={id} meeting={meeting} />;
  return <MeetingReview key={`${id}/${startMs}`} meeting={meeting} startMs={startMs} />;
}
