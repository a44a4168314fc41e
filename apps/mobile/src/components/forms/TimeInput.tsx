import { useTranslation } from 'react-i18next';

import { PickerField } from './PickerField';
import { useDevice } from '../../hooks/useAppServices';
import { useClock, useFormatters } from '../../hooks/useLocale';
import {
  combineDateAndTime,
  getTimeOfDay,
  type CalendarDate,
  type Timestamp,
} from '../../lib/dates';

export const DEFAULT_TIME_OF_DAY = '09:00';

type Props = {
  /** The day on which the time is chosen. */
  date: CalendarDate;
  value: Timestamp | null;
  onChange: (timestamp: Timestamp) => void;
  onClear?: () => void;
};

export function TimeInput({ date, value, onChange, onClear }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { timeZone } = useClock();
  const { formatTime } = useFormatters();

  return (
    <PickerField
      label={t('forms.time')}
      icon="time-outline"
      valueLabel={value && formatTime(value)}
      onClear={onClear}
      renderPicker={(closePicker) => (
        <DatePicker
          title={t('forms.time')}
          mode="time"
          initialValue={new Date(value ?? combineDateAndTime(date, DEFAULT_TIME_OF_DAY, timeZone))}
          timeZone={timeZone}
          onCancel={closePicker}
          onConfirm={(time) => {
            closePicker();
            onChange(
              combineDateAndTime(date, getTimeOfDay(time.toISOString(), timeZone), timeZone),
            );
          }}
        />
      )}
    />
  );
}
