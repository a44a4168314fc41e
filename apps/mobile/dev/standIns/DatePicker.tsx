import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/device/DatePicker';
import { combineDateAndTime, getCalendarDate, getTimeOfDay } from '../../src/lib/dates';

export function BrowserDatePicker({
  title,
  mode,
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [parts, setParts] = useState({
    date: getCalendarDate(initialValue.toISOString(), timeZone),
    time: getTimeOfDay(initialValue.toISOString(), timeZone),
  });

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{ padding: 12, fontSize: 18, colorScheme: 'light dark' }}
      />
      <Button
        label={t('common.done')}
        isDisabled={parts[mode] === ''}
        onPress={() => onConfirm(new Date(combineDateAndTime(parts.date, parts.time, timeZone)))}
      />
    </Sheet>
  );
}
