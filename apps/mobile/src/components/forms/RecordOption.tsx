import type { LinkableType, RecordByType } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { getRecordTitle } from '../../lib/records';
import { RadioItem } from '../RadioItem';

type Props = { record: RecordByType[LinkableType]; isSelected: boolean; onPress: () => void };

/** A row of RecordPicker, with the details that tell records of the same name apart. */
export function RecordOption({ record, isSelected, onPress }: Props) {
  const { formatDateTime } = useFormatters();
  const company = useRecord('company', 'companyId' in record ? record.companyId : null);
  const details = joinDetails(
    company?.name,
    'email' in record && record.email,
    'startsAt' in record && formatDateTime(record.startsAt),
  );

  return (
    <RadioItem
      label={getRecordTitle(record)}
      details={details}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
