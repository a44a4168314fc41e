import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { OptionSheet, type Option } from '../OptionSheet';

type Props<Values extends FieldValues> = FieldProps<Values, string | number> & {
  options: Option<string | number>[];
};

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <PickerField
      label={label}
      valueLabel={options.find((option) => option.value === field.value)?.label}
      errorCode={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
