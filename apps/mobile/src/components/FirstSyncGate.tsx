import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { StatusMessage } from './StatusMessage';
import { useIsOnline, useSession, useSyncState } from '../hooks/useAccount';

type Props = { children: ReactNode };

/** Wraps an empty state, which would be untrue while the account's records are still arriving. */
export function FirstSyncGate({ children }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const isCacheComplete = useSyncState((state) => state.isCacheComplete);

  if (isCacheComplete) return children;
  if (isOnline) return <LoadingState />;
  return (
    <StatusMessage
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      message={t('common.firstSyncOffline')}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={session.pullChanges} />
    </StatusMessage>
  );
}
