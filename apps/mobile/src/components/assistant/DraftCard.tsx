import { StyleSheet } from 'react-native-unistyles';

import { DealDraftFields } from './DealDraftFields';
import { DraftButtons } from './DraftButtons';
import { DraftHeader } from './DraftHeader';
import { DraftNotices } from './DraftNotices';
import { EmailDraftFields } from './EmailDraftFields';
import { MeetingDraftFields } from './MeetingDraftFields';
import { ResultButton } from './ResultButton';
import { TaskDraftFields } from './TaskDraftFields';
import type { AssistantDraft } from '../../api/types';
import { useClock } from '../../hooks/useLocale';
import { useRecordMap } from '../../hooks/useRecords';
import { getDraftResult, getDraftStatus, isDraftOpen, markDeletedDeal } from '../../lib/drafts';
import { Card } from '../Card';

type Props = { draft: AssistantDraft };

export function DraftCard({ draft: syncedDraft }: Props) {
  const { now } = useClock();
  const draft = markDeletedDeal(syncedDraft, useRecordMap('deal'));
  const result = getDraftResult(draft);

  return (
    <Card style={styles.card}>
      <DraftHeader actionType={draft.actionType} status={getDraftStatus(draft, now)} />
      {draft.actionType === 'create_task' && <TaskDraftFields draft={draft} />}
      {draft.actionType === 'create_meeting' && <MeetingDraftFields draft={draft} />}
      {draft.actionType === 'send_email' && <EmailDraftFields draft={draft} />}
      {draft.actionType === 'update_deal' && <DealDraftFields draft={draft} />}
      {isDraftOpen(draft, now) && (
        <>
          <DraftNotices draft={draft} />
          <DraftButtons draft={draft} />
        </>
      )}
      {result && <ResultButton reference={result} />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
}));
