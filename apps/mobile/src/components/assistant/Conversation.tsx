import { useEffect, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DraftCard } from './DraftCard';
import { MessageBubble } from './MessageBubble';
import { RequestStatus } from './RequestStatus';
import type { AssistantDraft } from '../../api/types';
import { useComposer } from '../../hooks/useAssistant';
import { useRecords } from '../../hooks/useRecords';
import { sortDrafts } from '../../lib/drafts';
import { ScrollContent } from '../ScrollContent';

export function Conversation() {
  const listRef = useRef<FlatList<AssistantDraft>>(null);
  const unsortedDrafts = useRecords('assistant_draft');
  const drafts = useMemo(() => sortDrafts(unsortedDrafts).reverse(), [unsortedDrafts]);
  const pendingText = useComposer((state) => state.pendingText);
  const [lastDraft] = drafts;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastDraft?.id, pendingText]);

  const status = <RequestStatus lastDraft={lastDraft} />;
  if (!lastDraft) return <ScrollContent>{status}</ScrollContent>;
  // An inverted list keeps its end in view when a card grows or the keyboard opens. FlashList
  // 2.0 cannot be inverted.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={drafts}
      renderItem={renderDraft}
      ListHeaderComponent={<View style={styles.row}>{status}</View>}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function renderDraft({ item: draft }: { item: AssistantDraft }) {
  // A message with several requests is shown once, and a reply from the Inbox has no message.
  const hasMessage = draft.requestIndex === 0 && draft.inputText !== '';
  return (
    <View style={styles.row}>
      {hasMessage && <MessageBubble text={draft.inputText} />}
      <DraftCard draft={draft} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.md },
}));
