import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ExampleList } from './ExampleList';
import { MessageBubble } from './MessageBubble';
import type { AssistantDraft } from '../../api/types';
import { useComposer } from '../../hooks/useAssistant';
import { useClock } from '../../hooks/useLocale';
import { isDraftOpen } from '../../lib/drafts';
import { AppText } from '../AppText';
import { FirstSyncGate } from '../FirstSyncGate';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { StatusMessage } from '../StatusMessage';

type Props = { lastDraft: AssistantDraft | undefined };

/** The end of the conversation: the latest request's progress or result, or the empty state. */
export function RequestStatus({ lastDraft }: Props) {
  const { t } = useTranslation();
  const { now } = useClock();
  const pendingText = useComposer((state) => state.pendingText);
  const isNotUnderstood = useComposer((state) => state.isNotUnderstood);

  if (isNotUnderstood) {
    return (
      <View style={styles.column}>
        <Notice message={t('assistant.notUnderstood')} />
        <ExampleList />
      </View>
    );
  }
  if (pendingText) {
    return (
      <View style={styles.column}>
        <MessageBubble text={pendingText} />
        <Spinner />
      </View>
    );
  }
  if (!lastDraft) {
    return (
      <FirstSyncGate>
        <StatusMessage
          icon="sparkles-outline"
          title={t('assistant.emptyTitle')}
          message={t('assistant.emptyMessage')}
        />
        <ExampleList />
      </FirstSyncGate>
    );
  }
  if (!isDraftOpen(lastDraft, now)) return null;
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('assistant.confirmHint')}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: { gap: theme.spacing.md },
}));
