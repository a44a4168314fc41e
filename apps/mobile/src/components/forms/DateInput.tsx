import { CalendarDatePicker } from './CalendarDatePicker';
import { PickerField } from './PickerField';
import { useFormatters } from '../../hooks/useLocale';
import type { CalendarDate } from '../../lib/dates';

type Props = {
  label: string;
  value: CalendarDate | null;
  errorCode?: string;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
};

export function DateInput({ label, value, errorCode, onChange, onClear }: Props) {
  const { formatDay } = useFormatters();

  return (
    <PickerField
      label={label}
      icon="calendar-outline"
      valueLabel={value && formatDay(value)}
      errorCode={errorCode}
      onClear={onClear}
      renderPicker={(closePicker) => (
        <CalendarDatePicker title={label} value={value} onSelect={onChange} onClose={closePicker} />
      )}
    />
  );
}
