import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { LinkableType } from '../../api/types';
import { useSession, useSyncState } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { findResolution, recreateRecord, type RejectedMutation } from '../../sync/rejections';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

type Props = { mutation: RejectedMutation };

export function RejectedEditActions({ mutation }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { dialogs } = useDevice();
  const { openForm, openRecord } = useRecordNavigation();
  const resolution = useSyncState(useShallow((state) => findResolution(mutation, state)));

  const { runAction: discardEdit } = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) session.discardMutation(mutation);
  });

  function keepAsNewRecord(type: LinkableType): void {
    // The second tap of a double tap can arrive before this card is removed.
    const isResolved = !session.store.getState().mutations.includes(mutation);
    if (!isResolved) openRecord(recreateRecord(session, mutation, type));
  }

  return (
    <ButtonRow>
      <Button label={t('common.discard')} variant="danger" isStretched onPress={discardEdit} />
      {resolution?.kind === 'correct' && (
        <Button
          label={t('sync.correct')}
          isStretched
          onPress={() =>
            openForm(resolution.type, { id: mutation.id, rejectedSequence: mutation.sequence })
          }
        />
      )}
      {resolution?.kind === 'recreate' && (
        <Button
          label={t(`sync.keepAsNew.${resolution.type}`)}
          isStretched
          onPress={() => keepAsNewRecord(resolution.type)}
        />
      )}
    </ButtonRow>
  );
}
