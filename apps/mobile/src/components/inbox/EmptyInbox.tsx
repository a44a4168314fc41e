import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { InboxFilter } from '../../lib/inboxItems';
import { Button } from '../Button';
import { FirstSyncGate } from '../FirstSyncGate';
import { StatusMessage } from '../StatusMessage';

const ICONS = {
  all: 'file-tray-outline',
  unread: 'checkmark-done-outline',
  archived: 'archive-outline',
  disconnected: 'mail-outline',
} as const;

type Props = { variant: InboxFilter | 'disconnected' };

export function EmptyInbox({ variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FirstSyncGate>
      <StatusMessage
        icon={ICONS[variant]}
        title={t(`inbox.empty.${variant}.title`)}
        message={t(`inbox.empty.${variant}.message`)}
      >
        {variant === 'disconnected' && (
          <Button label={t('mailbox.connect')} onPress={() => navigation.navigate('Mailbox')} />
        )}
      </StatusMessage>
    </FirstSyncGate>
  );
}
