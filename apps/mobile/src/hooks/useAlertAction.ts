import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncState } from './useAccount';
import { useRecordNavigation } from './useRecordNavigation';
import type { InboxItem } from '../api/types';
import { getAlertSource } from '../lib/inboxItems';

type AlertAction = { label: string; onPress: () => void };

/** Opens what an alert is about. Returns null for an e-mail, and when that record was deleted. */
export function useAlertAction(item: InboxItem): AlertAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRecord } = useRecordNavigation();
  const source = getAlertSource(item);
  const hasSourceRecord = useSyncState(
    ({ records }) => source && records[source.type].has(source.id),
  );

  if (item.alertType === 'mailbox_attention') {
    return { label: t('mailbox.open'), onPress: () => navigation.navigate('Mailbox') };
  }
  if (!source || !hasSourceRecord) return null;
  return { label: t(`records.open.${source.type}`), onPress: () => openRecord(source) };
}
