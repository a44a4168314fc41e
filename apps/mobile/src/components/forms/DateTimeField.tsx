import { useController, type FieldValues } from 'react-hook-form';

import { DateInput } from './DateInput';
import type { FieldProps } from './Field';
import { DEFAULT_TIME_OF_DAY, TimeInput } from './TimeInput';
import { useClock } from '../../hooks/useLocale';
import { combineDateAndTime, getCalendarDate, getTimeOfDay, type Timestamp } from '../../lib/dates';

/** An instant, chosen as a date and a time in the phone's time zone. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, Timestamp | null>) {
  const { today, timeZone } = useClock();
  const { field, fieldState } = useController({ control, name });
  const timestamp: Timestamp | null = field.value;
  const date = timestamp && getCalendarDate(timestamp, timeZone);
  const timeOfDay = timestamp ? getTimeOfDay(timestamp, timeZone) : DEFAULT_TIME_OF_DAY;

  return (
    <>
      <DateInput
        label={label}
        value={date}
        errorCode={fieldState.error?.message}
        onChange={(newDate) => field.onChange(combineDateAndTime(newDate, timeOfDay, timeZone))}
      />
      <TimeInput date={date ?? today} value={timestamp} onChange={field.onChange} />
    </>
  );
}
