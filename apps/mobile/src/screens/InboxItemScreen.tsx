import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { InboxItemButtons } from '../components/inbox/InboxItemButtons';
import { InboxItemHeader } from '../components/inbox/InboxItemHeader';
import { InvitationCard } from '../components/inbox/InvitationCard';
import { LinkCard } from '../components/inbox/LinkCard';
import { MailBody } from '../components/inbox/MailBody';
import { TriageButtons } from '../components/inbox/TriageButtons';
import { MissingRecord } from '../components/MissingRecord';
import { ScrollContent } from '../components/ScrollContent';
import { StackScreen } from '../components/StackScreen';
import { useSession } from '../hooks/useAccount';
import { useRecord } from '../hooks/useRecords';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/types';

export function InboxItemScreen({ route }: ScreenProps<'InboxItem'>) {
  const { t } = useTranslation();
  const session = useSession();
  const { runWithErrorToast } = useToast();
  const item = useRecord('inbox_item', route.params.id);
  const itemId = item?.id;

  // item.read is no dependency, or this would revert "Mark as unread".
  useEffect(() => {
    const openedItem = itemId && session.store.getState().records.inbox_item.get(itemId);
    if (!openedItem || openedItem.read) return;
    runWithErrorToast(() => session.updateRecord('inbox_item', itemId, { read: true }));
  }, [session, itemId, runWithErrorToast]);

  if (!item) return <MissingRecord title={t('common.tabs.Inbox')} />;
  return (
    <StackScreen
      title={t(`inbox.kinds.${item.kind}`)}
      actions={<TriageButtons item={item} />}
      footer={<InboxItemButtons item={item} />}
    >
      <ScrollContent key={item.id}>
        <InboxItemHeader item={item} />
        {item.invitation && <InvitationCard item={item} invitation={item.invitation} />}
        {item.kind === 'email' ? (
          <MailBody item={item} />
        ) : (
          <AppText selectable>{item.snippet}</AppText>
        )}
        <LinkCard item={item} />
      </ScrollContent>
    </StackScreen>
  );
}
