import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { getRecordTitle } from '../../lib/records';
import { IconButton } from '../IconButton';
import { ListItem } from '../ListItem';
import { RECORD_ICONS } from '../recordIcons';
import { Tile } from '../Tile';

type Props = { target: RecordReference; onUnlink: () => void };

export function LinkListItem({ target, onUnlink }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const name = getRecordTitle(useRecord(target.type, target.id) ?? {});

  return (
    <ListItem
      title={name}
      subtitle={t(`records.type.${target.type}`)}
      leading={<Tile icon={RECORD_ICONS[target.type]} />}
      trailingControl={
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('records.links.unlink', { name })}
          onPress={onUnlink}
        />
      }
      onPress={() => openRecord(target)}
    />
  );
}
