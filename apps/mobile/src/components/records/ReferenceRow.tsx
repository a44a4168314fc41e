import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import type { LinkableType } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { getRecordTitle } from '../../lib/records';

type Props = {
  type: LinkableType;
  id: string | null;
  /** Defaults to the name of type. */
  label?: string;
  /** The value to show when id names no record. */
  emptyValue?: string;
};

/** A foreign key, which opens its record. */
export function ReferenceRow({ type, id, label, emptyValue }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const record = useRecord(type, id);
  const rowLabel = label ?? t(`records.type.${type}`);
  if (!record) return <FieldRow label={rowLabel} value={emptyValue} />;

  return (
    <FieldRow
      label={rowLabel}
      value={getRecordTitle(record)}
      color="accent"
      onPress={() => openRecord({ type, id: record.id })}
    />
  );
}
