import { useController, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import type { Option } from '../OptionSheet';
import { SegmentedControl } from '../SegmentedControl';

type Props<Values extends FieldValues> = FieldProps<Values, string> & { options: Option<string>[] };

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} errorCode={fieldState.error?.message}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
