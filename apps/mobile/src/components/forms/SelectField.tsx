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

  // Another client can store a value that is not an option, such as a retired currency.
  const valueLabel =
    options.find(({ value }) => value === field.value)?.label ?? String(field.value);

  return (
    <PickerField
      label={label}
      valueLabel={valueLabel}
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
