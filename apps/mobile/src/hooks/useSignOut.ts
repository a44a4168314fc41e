import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';
import { useAppServices } from './useAppServices';
import type { Account } from '../state/account';

/** Returns a function that signs out, after a confirmation that lists what is unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { authStore, device } = useAppServices();
  const account = useAccount();

  return async () => {
    const warnings = listWarnings(t, account);
    const hasWarnings = warnings.length > 0;
    const isConfirmed = await device.dialogs.requestConfirmation({
      title: t('settings.signOut.title'),
      message: hasWarnings
        ? [...warnings, t('settings.signOut.keptOnPhone')].join(' ')
        : t('settings.signOut.allSent'),
      confirmLabel: t('settings.signOut.action'),
      cancelLabel: t('common.cancel'),
      isDestructive: hasWarnings,
    });
    if (isConfirmed) authStore.getState().signOut();
  };
}

function listWarnings(t: TFunction, { session, recording }: Account): string[] {
  const { mutations } = session.store.getState();
  const { active, uploads } = recording.store.getState();
  return [
    active !== null && t('settings.signOut.activeRecording'),
    mutations.length > 0 && t('settings.signOut.unsentEdits', { count: mutations.length }),
    uploads.length > 0 && t('settings.signOut.unsentRecordings', { count: uploads.length }),
  ].filter((warning) => warning !== false);
}
