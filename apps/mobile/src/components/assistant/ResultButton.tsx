import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { Button } from '../Button';

type Props = { reference: RecordReference<'task' | 'meeting' | 'deal'> };

/** Opens the record that a confirmed draft wrote, unless it was deleted since. */
export function ResultButton({ reference }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const record = useRecord(reference.type, reference.id);

  if (!record) return null;
  return (
    <Button
      variant="secondary"
      label={t(`records.open.${reference.type}`)}
      onPress={() => openRecord(reference)}
    />
  );
}
