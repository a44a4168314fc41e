import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AssistantDraft } from '../../api/types';
import { useCachedMailbox } from '../../hooks/useMailbox';
import { isSettingsError } from '../../lib/mailboxSettings';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { draft: AssistantDraft };

/** What the user should know or fix before confirming. */
export function DraftNotices({ draft: { actionType, isRecurrenceIgnored, failureCode } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mailbox } = useCachedMailbox();
  const isMailboxMissing = actionType === 'send_email' && mailbox === null;

  return (
    <>
      {isRecurrenceIgnored && <Notice icon="repeat" message={t('assistant.noRepeat')} />}
      {failureCode && <Notice tone="error" message={t(`mailbox.errors.${failureCode}`)} />}
      {isMailboxMissing && <Notice tone="warning" message={t('assistant.needsMailbox')} />}
      {(isMailboxMissing || isSettingsError(failureCode)) && (
        <Button
          label={t(isMailboxMissing ? 'mailbox.connect' : 'mailbox.open')}
          variant={isMailboxMissing ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Mailbox')}
        />
      )}
    </>
  );
}
