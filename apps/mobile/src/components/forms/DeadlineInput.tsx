import { useTranslation } from 'react-i18next';

import { DateInput } from './DateInput';
import { TimeInput } from './TimeInput';
import { useClock } from '../../hooks/useLocale';
import {
  combineDateAndTime,
  getTimeOfDay,
  type CalendarDate,
  type Timestamp,
} from '../../lib/dates';
import { getDueDate, type Deadline } from '../../lib/tasks';

type Props = { value: Deadline; errorCode?: string; onChange: (deadline: Deadline) => void };

/** A due date with an optional time. At most one of value.dueDate and value.dueAt is set. */
export function DeadlineInput({ value, errorCode, onChange }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const date = getDueDate(value, timeZone);
  const setDueDate = (dueDate: CalendarDate | null) => onChange({ dueDate, dueAt: null });
  const setDueAt = (dueAt: Timestamp) => onChange({ dueDate: null, dueAt });

  function changeDate(newDate: CalendarDate): void {
    if (value.dueAt)
      setDueAt(combineDateAndTime(newDate, getTimeOfDay(value.dueAt, timeZone), timeZone));
    else setDueDate(newDate);
  }

  return (
    <>
      <DateInput
        label={t('records.fields.dueDate')}
        value={date}
        errorCode={errorCode}
        onChange={changeDate}
        onClear={() => setDueDate(null)}
      />
      {date ? (
        <TimeInput
          date={date}
          value={value.dueAt}
          onChange={setDueAt}
          onClear={() => setDueDate(date)}
        />
      ) : null}
    </>
  );
}
