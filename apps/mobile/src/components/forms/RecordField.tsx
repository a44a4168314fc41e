import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { RecordPicker } from './RecordPicker';
import type { LinkableType } from '../../api/types';
import { useRecord } from '../../hooks/useRecords';
import { getRecordTitle } from '../../lib/records';
import { RECORD_ICONS } from '../recordIcons';

type Props<Values extends FieldValues> = Omit<FieldProps<Values, string | null>, 'label'> & {
  type: LinkableType;
  /** Defaults to the name of type. */
  label?: string;
  placeholder?: string;
};

/** An optional reference to another record. */
export function RecordField<Values extends FieldValues>({
  control,
  name,
  type,
  label,
  placeholder,
}: Props<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const record = useRecord(type, field.value);
  const title = label ?? t(`records.type.${type}`);

  return (
    <PickerField
      label={title}
      icon={RECORD_ICONS[type]}
      valueLabel={record && getRecordTitle(record)}
      placeholder={placeholder}
      errorCode={fieldState.error?.message}
      onClear={() => field.onChange(null)}
      renderPicker={(closePicker) => (
        <RecordPicker
          title={title}
          types={[type]}
          selectedId={field.value}
          onSelect={({ id }) => field.onChange(id)}
          onClose={closePicker}
        />
      )}
    />
  );
}
