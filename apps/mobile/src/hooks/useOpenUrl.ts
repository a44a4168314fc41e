import { useTranslation } from 'react-i18next';

import { useDevice } from './useAppServices';
import { useToast } from './useToast';

/** Returns a function that opens url in another app, and shows a toast when none handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { showMessage } = useToast();

  return (url) => system.openUrl(url).catch(() => showMessage(t('records.noAppForLink')));
}
