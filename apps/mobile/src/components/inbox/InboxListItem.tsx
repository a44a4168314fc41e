import { useTranslation } from 'react-i18next';

import { ReceivedTime } from './ReceivedTime';
import { SenderTile } from './SenderTile';
import type { InboxItem } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { formatSubject } from '../../i18n/mailTexts';
import { getSenderName } from '../../lib/inboxItems';
import { ListItem } from '../ListItem';

type Props = { item: InboxItem };

/** A compact row for lists outside the Inbox. */
export function InboxListItem({ item }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();

  return (
    <ListItem
      title={formatSubject(t, item)}
      subtitle={getSenderName(item)}
      leading={<SenderTile item={item} />}
      trailing={<ReceivedTime item={item} />}
      onPress={() => openRecord({ type: 'inbox_item', id: item.id })}
    />
  );
}
