import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDevice } from './useAppServices';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();

  return () =>
    dialogs.requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before a button, a swipe or Android's back button closes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
