import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { LoadingState } from '../components/LoadingState';
import { MailboxForm } from '../components/mailbox/MailboxForm';
import { MailboxStatus } from '../components/mailbox/MailboxStatus';
import { StackScreen } from '../components/StackScreen';
import { StatusMessage } from '../components/StatusMessage';
import { useIsOnline } from '../hooks/useAccount';
import { useMailbox } from '../hooks/useMailbox';

export function MailboxScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mailbox, hasRefreshFailed, refreshMailbox } = useMailbox();
  const [isEditing, setIsEditing] = useState(false);

  function renderContent() {
    if (mailbox) return <MailboxStatus mailbox={mailbox} onEdit={() => setIsEditing(true)} />;
    if (isOnline && !hasRefreshFailed) return <LoadingState />;
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t(isOnline ? 'mailbox.loadFailed' : 'common.needsConnection')}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={refreshMailbox} />
      </StatusMessage>
    );
  }

  if (mailbox === null || (mailbox && isEditing)) {
    return <MailboxForm mailbox={mailbox} onConnect={() => setIsEditing(false)} />;
  }
  return (
    <StackScreen title={t('mailbox.title')} backIcon="close">
      {renderContent()}
    </StackScreen>
  );
}
