import type { InboxItem } from '../../api/types';
import { getSenderName } from '../../lib/inboxItems';
import { Tile } from '../Tile';

type Props = { item: InboxItem };

export function SenderTile({ item }: Props) {
  if (item.kind === 'email') return <Tile initialsOf={getSenderName(item)} />;
  return (
    <Tile icon={item.alertType === 'notes_ready' ? 'sparkles-outline' : 'alert-circle-outline'} />
  );
}
