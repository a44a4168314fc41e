import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { useRecord } from '../../hooks/useRecords';
import { CardList } from '../CardList';
import { RecordListItem } from '../records/RecordListItem';
import { Section } from '../Section';

type Props = { task: Task };

/** The meeting whose next step became task, with the words that were said. */
export function SourceMeeting({ task }: Props) {
  const { t } = useTranslation();
  const step = useRecord('next_step', task.sourceStepId);
  const meeting = useRecord('meeting', step?.meetingId);
  if (!step || !meeting) return null;

  return (
    <Section title={t('tasks.sourceMeeting')}>
      <CardList>
        <RecordListItem type="meeting" id={meeting.id} />
      </CardList>
    </Section>
  );
}
