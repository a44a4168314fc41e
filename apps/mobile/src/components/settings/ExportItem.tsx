import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useExportAccount } from '../../hooks/useExportAccount';
import { ListItem } from '../ListItem';
import { Spinner } from '../Spinner';
import { Tile } from '../Tile';

export function ExportItem() {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction(useExportAccount());
  const isOnline = useIsOnline();
  const details = t(isOnline ? 'settings.exportDetails' : 'common.needsConnection');

  return (
    <ListItem
      title={t('settings.export')}
      subtitle={isRunning ? t('settings.exporting') : details}
      leading={<Tile icon="share-outline" />}
      trailing={isRunning && <Spinner />}
      onPress={runAction}
    />
  );
}
