import { useTranslation } from 'react-i18next';

import { useDevice } from './useAppServices';

/** Returns a function that asks whether to delete audio that exists only on this phone. */
export function useAudioDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();

  return () =>
    dialogs.requestConfirmation({
      title: t('recorder.discardTitle'),
      message: t('recorder.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
