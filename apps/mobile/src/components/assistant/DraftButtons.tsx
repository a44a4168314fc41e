import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AssistantDraft } from '../../api/types';
import { useIsOnline, useSession } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useAppServices';
import { useDraftRequest } from '../../hooks/useDraftRequest';
import { useCachedMailbox } from '../../hooks/useMailbox';
import { confirmDraft, discardDraft } from '../../sync/draftRequests';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

type Props = { draft: AssistantDraft };

export function DraftButtons({ draft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { dialogs } = useDevice();
  const { mailbox } = useCachedMailbox();

  function confirmPossibleDuplicate(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('assistant.sendAgainTitle'),
      message: t('mailbox.errors.delivery_unknown'),
      confirmLabel: t('assistant.sendAgain'),
      cancelLabel: t('common.cancel'),
    });
  }

  const discardRequest = useDraftRequest(() => discardDraft(session, draft));
  const confirmRequest = useDraftRequest(async () => {
    if (draft.failureCode === 'delivery_unknown' && !(await confirmPossibleDuplicate())) return;
    await confirmDraft(session, draft);
  });
  const isDisabled = !isOnline || discardRequest.isRunning || confirmRequest.isRunning;
  const hasFieldErrors = Object.keys(draft.fieldErrors).length > 0;
  const isMailboxMissing = draft.actionType === 'send_email' && mailbox === null;

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.discard')}
        isStretched
        isDisabled={isDisabled}
        onPress={discardRequest.runAction}
      />
      <Button
        variant="secondary"
        label={t('common.edit')}
        isStretched
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('DraftForm', { id: draft.id })}
      />
      <Button
        label={t(draft.state === 'failed' ? 'assistant.sendAgain' : 'assistant.confirm')}
        isStretched
        isDisabled={isDisabled || hasFieldErrors || isMailboxMissing}
        isLoading={confirmRequest.isRunning}
        onPress={confirmRequest.runAction}
      />
    </ButtonRow>
  );
}
