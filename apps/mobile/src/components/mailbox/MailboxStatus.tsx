import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useLocale';
import { useCachedMailbox } from '../../hooks/useMailbox';
import { useToast } from '../../hooks/useToast';
import { describeLastSync } from '../../i18n/mailTexts';
import type { Mailbox } from '../../lib/mailboxSettings';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { ListItem } from '../ListItem';
import { Notice } from '../Notice';
import { ScrollContent } from '../ScrollContent';
import { Tile } from '../Tile';

type Props = { mailbox: Mailbox; onEdit: () => void };

export function MailboxStatus({ mailbox, onEdit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { dialogs } = useDevice();
  const { showMessage } = useToast();
  const { requestSync, disconnectMailbox } = useCachedMailbox();
  const sync = useAsyncAction(requestSync);
  const disconnection = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('mailbox.disconnectTitle', { email: mailbox.email }),
      message: t('mailbox.disconnectMessage'),
      confirmLabel: t('mailbox.disconnect'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disconnectMailbox();
    showMessage(t('mailbox.disconnected'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ScrollContent>
      {mailbox.errorCode ? (
        <Notice tone="error" message={t(`mailbox.errors.${mailbox.errorCode}`)} />
      ) : (
        <Notice tone="success" message={t('mailbox.connected')} />
      )}
      <CardList>
        <ListItem
          title={mailbox.email}
          subtitle={describeLastSync(t, formatters, mailbox)}
          leading={<Tile icon="mail-outline" />}
        />
        <ListItem
          title={t('mailbox.protocols.imap')}
          subtitle={mailbox.imapHost}
          leading={<Tile icon="download-outline" />}
        />
        <ListItem
          title={t('mailbox.protocols.smtp')}
          subtitle={mailbox.smtpHost}
          leading={<Tile icon="paper-plane-outline" />}
        />
      </CardList>
      <Button
        variant={mailbox.errorCode ? 'primary' : 'secondary'}
        label={t('mailbox.edit')}
        onPress={onEdit}
      />
      <Button
        variant="secondary"
        label={t('mailbox.sync')}
        isLoading={sync.isRunning}
        onPress={sync.runAction}
      />
      <Button
        variant="danger"
        label={t('mailbox.disconnect')}
        isLoading={disconnection.isRunning}
        onPress={disconnection.runAction}
      />
    </ScrollContent>
  );
}
