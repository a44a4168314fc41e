import { useMemo } from 'react';

import type { DraftFormProps } from './draftFormProps';
import { useClock } from '../../hooks/useLocale';
import { combineDateAndTime, getNextHalfHour } from '../../lib/dates';
import { MeetingForm } from '../forms/MeetingForm';
import { DEFAULT_TIME_OF_DAY } from '../forms/TimeInput';

export function MeetingDraftForm({ draft, title, onSave }: DraftFormProps<'create_meeting'>) {
  const { now, timeZone } = useClock();
  const { payload, requestedDate, fieldErrors } = draft;
  const defaultStart = requestedDate
    ? combineDateAndTime(requestedDate, DEFAULT_TIME_OF_DAY, timeZone)
    : getNextHalfHour(now);
  // The form always has a start, so the draft's error for that field does not apply.
  const initialErrors = useMemo(
    () => Object.fromEntries(Object.entries(fieldErrors).filter(([name]) => name !== 'startsAt')),
    [fieldErrors],
  );

  return (
    <MeetingForm
      title={title}
      initialValues={{ ...payload, startsAt: payload.startsAt ?? defaultStart }}
      initialErrors={initialErrors}
      // changes omits a default start that the user accepted.
      onSubmit={(values, changes) => onSave({ ...changes, startsAt: values.startsAt })}
    />
  );
}
