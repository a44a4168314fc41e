import { useTranslation } from 'react-i18next';

import { SummarySections } from './SummarySections';
import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import type { NotesSharing } from '../../hooks/useNotesSharing';
import { Button } from '../Button';
import { MeetingDetails } from '../meetings/MeetingDetails';
import { NotesSection } from '../meetings/NotesSection';
import { ProcessingFailureCard } from '../meetings/ProcessingFailureCard';
import { LinksSection } from '../records/LinksSection';
import { ScrollContent } from '../ScrollContent';
import { Section } from '../Section';

type Props = { meeting: Meeting; sharing: NotesSharing; onPlay: (startMs: number) => void };

export function SummaryTab({ meeting, sharing, onPlay }: Props) {
  const { t } = useTranslation();
  const { pullChanges } = useSession();

  return (
    <ScrollContent onRefresh={pullChanges}>
      {meeting.status === 'failed' && <ProcessingFailureCard meeting={meeting} />}
      <SummarySections meetingId={meeting.id} onPlay={onPlay} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('review.followUp.draft')}
        isLoading={sharing.isDrafting}
        onPress={sharing.draftFollowUp}
      />
      <NotesSection meeting={meeting} />
      <Section title={t('review.summary.details')}>
        <MeetingDetails meeting={meeting} />
      </Section>
      <LinksSection reference={{ type: 'meeting', id: meeting.id }} />
    </ScrollContent>
  );
}
