import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from './Field';
import { RecordPicker } from './RecordPicker';
import type { LinkableType } from '../../api/types';
import { useRecordMap } from '../../hooks/useRecords';
import { getRecordTitle } from '../../lib/records';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

type Props<Values extends FieldValues> = FieldProps<Values, string[]> & { type: LinkableType };

/** References to any number of records of one type. */
export function RecordListField<Values extends FieldValues>({
  control,
  name,
  label,
  type,
}: Props<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const records = useRecordMap(type);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ids: string[] = field.value;

  function getName(id: string): string {
    const record = records.get(id);
    return record ? getRecordTitle(record) : t(`records.activity.deleted.${type}`);
  }

  return (
    <Field label={label} errorCode={fieldState.error?.message}>
      <ChipRow>
        {ids.map((id) => (
          <Chip
            key={id}
            size="large"
            icon="close"
            label={getName(id)}
            accessibilityLabel={t('forms.removeNamed', { name: getName(id) })}
            onPress={() => field.onChange(ids.filter((otherId) => otherId !== id))}
          />
        ))}
        <Chip
          size="large"
          icon="add"
          label={t(`records.add.${type}`)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <RecordPicker
          title={t(`records.add.${type}`)}
          types={[type]}
          excludedIds={ids}
          onSelect={({ id }) => field.onChange([...ids, id])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
