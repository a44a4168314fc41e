import { useController, type FieldValues } from 'react-hook-form';

import { DateInput } from './DateInput';
import type { FieldProps } from './Field';
import type { CalendarDate } from '../../lib/dates';

/** An optional calendar date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, CalendarDate | null>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <DateInput
      label={label}
      value={field.value}
      errorCode={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
