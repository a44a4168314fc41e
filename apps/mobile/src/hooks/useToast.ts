import { useMemo } from 'react';

import { useAppServices } from './useAppServices';
import { describeError } from '../i18n/errorMessages';

type ToastActions = {
  showMessage: (message: string) => void;
  showUndo: (message: string, onUndo: () => void) => void;
  showError: (error: unknown) => void;
  /** An error that escapes an event handler or an effect would terminate a release build. */
  runWithErrorToast: (action: () => unknown) => void;
};

export function useToast(): ToastActions {
  const { i18n, toastStore } = useAppServices();

  return useMemo(() => {
    const { showToast } = toastStore.getState();
    const showError = (error: unknown) => showToast({ message: describeError(i18n.t, error) });
    return {
      showMessage: (message) => showToast({ message }),
      showUndo: (message, onPress) =>
        showToast({ message, action: { label: i18n.t('common.undo'), onPress } }),
      showError,
      runWithErrorToast(action) {
        const runAction = async () => action();
        runAction().catch(showError);
      },
    };
  }, [i18n, toastStore]);
}
