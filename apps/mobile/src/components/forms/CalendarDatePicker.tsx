import { useDevice } from '../../hooks/useAppServices';
import { useClock } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { combineDateAndTime, getCalendarDate, type CalendarDate } from '../../lib/dates';

type Props = {
  title: string;
  value: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  /** Also called when a date is selected. */
  onClose: () => void;
};

export function CalendarDatePicker({ title, value, onSelect, onClose }: Props) {
  const { DatePicker } = useDevice();
  const { runWithErrorToast } = useToast();
  const { today, timeZone } = useClock();

  return (
    <DatePicker
      title={title}
      mode="date"
      initialValue={new Date(combineDateAndTime(value ?? today, '12:00', timeZone))}
      timeZone={timeZone}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        runWithErrorToast(() => onSelect(getCalendarDate(date.toISOString(), timeZone)));
      }}
    />
  );
}
