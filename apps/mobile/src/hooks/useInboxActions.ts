import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import { useToast } from './useToast';
import type { InboxItem, UpdateFieldsByType } from '../api/types';
import type { InboxLink } from '../lib/inboxItems';

type InboxActions = {
  setRead: (read: boolean) => void;
  /** Accepts, changes or (for null) removes the link. */
  confirmLink: (link: InboxLink | null) => void;
  /** Archives the item, or restores an archived one, and offers Undo. */
  archiveAction: {
    label: string;
    icon: 'archive-outline' | 'arrow-undo-outline';
    onPress: () => void;
  };
};

export function useInboxActions({ id, read, archived }: InboxItem): InboxActions {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndo } = useToast();
  const updateItem = (fields: UpdateFieldsByType['inbox_item']) =>
    session.updateRecord('inbox_item', id, fields);

  return {
    setRead(isRead) {
      if (isRead !== read) updateItem({ read: isRead });
    },
    confirmLink: (link) =>
      updateItem({
        linkedType: link?.type ?? null,
        linkedId: link?.id ?? null,
        isLinkConfirmed: true,
      }),
    archiveAction: {
      label: t(archived ? 'inbox.unarchive' : 'inbox.archive'),
      icon: archived ? 'arrow-undo-outline' : 'archive-outline',
      onPress() {
        updateItem({ archived: !archived });
        showUndo(t(archived ? 'inbox.unarchived' : 'inbox.archived'), () =>
          updateItem({ archived }),
        );
      },
    },
  };
}
