import { useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyInbox } from './EmptyInbox';
import { InboxCard } from './InboxCard';
import { useSession } from '../../hooks/useAccount';
import { useMailbox } from '../../hooks/useMailbox';
import { useRecords } from '../../hooks/useRecords';
import { selectInboxItems, type InboxFilter } from '../../lib/inboxItems';
import { synchronizeSession } from '../../sync/autoSync';
import { CardList } from '../CardList';
import { MailboxListItem } from '../mailbox/MailboxListItem';
import { VirtualList } from '../VirtualList';

type Props = { filter: InboxFilter };

export function InboxList({ filter }: Props) {
  const session = useSession();
  const { mailbox, requestSync } = useMailbox();
  const allItems = useRecords('inbox_item');
  const items = useMemo(() => selectInboxItems(allItems, filter), [allItems, filter]);
  // Alerts arrive without a mailbox, so this prompt can also follow a list of items.
  const hasConnectPrompt = mailbox === null && filter === 'all';
  const isMailIncomplete = mailbox && (mailbox.errorCode !== null || mailbox.lastSyncedAt === null);

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <InboxCard item={item} />
        </View>
      )}
      onRefresh={() => Promise.all([requestSync(), synchronizeSession(session)])}
      ListHeaderComponent={
        isMailIncomplete ? (
          <View style={styles.row}>
            <CardList>
              <MailboxListItem mailbox={mailbox} />
            </CardList>
          </View>
        ) : null
      }
      ListEmptyComponent={hasConnectPrompt ? null : <EmptyInbox variant={filter} />}
      ListFooterComponent={hasConnectPrompt ? <EmptyInbox variant="disconnected" /> : null}
      testID="inbox-list"
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingBottom: theme.spacing.md },
}));
