import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Activity } from '../../api/types';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import type { IconName } from '../Icon';
import { ListItem } from '../ListItem';
import { RECORD_ICONS } from '../recordIcons';
import { Tile } from '../Tile';

type Props = { activity: Activity };

export function ActivityListItem({ activity }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startOfToday } = useClock();
  const { formatTime, formatDateTime } = useFormatters();
  const { openRecord } = useRecordNavigation();
  const record = useRecord(activity.entityType, activity.entityId);
  const time = activity.at >= startOfToday ? formatTime(activity.at) : formatDateTime(activity.at);

  const isImport = activity.recordCount > 1;
  if (isImport) {
    return (
      <ListItem
        title={t('records.activity.imported', { count: activity.recordCount })}
        subtitle={time}
        leading={<Tile icon="people-outline" />}
        hasChevron
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Work', params: { type: 'contact' } },
            { pop: true },
          )
        }
      />
    );
  }

  return (
    <ListItem
      title={activity.title}
      subtitle={joinDetails(describeActivity(t, activity), time)}
      leading={<Tile icon={getActivityIcon(activity)} />}
      hasChevron={record !== undefined}
      onPress={record && (() => openRecord({ type: activity.entityType, id: record.id }))}
    />
  );
}

function describeActivity(t: TFunction, { verb, entityType }: Activity): string {
  if (verb !== 'completed') return t(`records.activity.${verb}.${entityType}`);
  return t(entityType === 'meeting' ? 'records.activity.notesReady' : 'tasks.completed');
}

function getActivityIcon({ verb, entityType }: Activity): IconName {
  if (verb === 'deleted') return 'trash-outline';
  if (verb === 'completed') return entityType === 'meeting' ? 'document-text-outline' : 'checkmark';
  return RECORD_ICONS[entityType];
}
