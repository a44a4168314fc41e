import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordMap } from '../../hooks/useRecords';
import type { WorkType } from '../../navigation/types';
import { Button } from '../Button';
import { FirstSyncGate } from '../FirstSyncGate';
import { RECORD_ICONS } from '../recordIcons';
import { StatusMessage } from '../StatusMessage';

type Props = { type: WorkType; onClearFilters: () => void };

/** Shown when the account has no record of type, or when the filters exclude them all. */
export function WorkEmptyState({ type, onClearFilters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openForm } = useRecordNavigation();
  const hasRecords = useRecordMap(type).size > 0;

  if (hasRecords) {
    return (
      <StatusMessage
        icon="funnel-outline"
        title={t('work.noMatchTitle')}
        message={t('work.noMatchMessage')}
      >
        <Button label={t('work.clearFilters')} variant="secondary" onPress={onClearFilters} />
      </StatusMessage>
    );
  }

  return (
    <FirstSyncGate>
      <StatusMessage
        icon={RECORD_ICONS[type]}
        title={t(`records.empty.${type}`)}
        message={t(`work.emptyMessage.${type}`)}
      >
        <Button label={t(`records.add.${type}`)} onPress={() => openForm(type)} />
        {type === 'contact' && (
          <Button
            label={t('contactImport.title')}
            variant="secondary"
            onPress={() => navigation.navigate('ContactImport')}
          />
        )}
      </StatusMessage>
    </FirstSyncGate>
  );
}
