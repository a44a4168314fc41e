import { useTranslation } from 'react-i18next';

import { useAppServices } from './useAppServices';
import { describeError } from '../i18n/errorMessages';

type ToastActions = {
  showMessage: (message: string) => void;
  showUndo: (message: string, onUndo: () => void) => void;
  showError: (error: unknown) => void;
};

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const { showToast } = useAppServices().toastStore.getState();

  return {
    showMessage: (message) => showToast({ message }),
    showUndo: (message, onPress) =>
      showToast({ message, action: { label: t('common.undo'), onPress } }),
    showError: (error) => showToast({ message: describeError(t, error) }),
  };
}
