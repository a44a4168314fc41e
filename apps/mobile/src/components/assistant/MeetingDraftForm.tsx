import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftFormProps } from './draftFormProps';
import { useClock } from '../../hooks/useLocale';
import { combineDateAndTime, getNextHalfHour } from '../../lib/dates';
import { meetingDraftSchema } from '../../lib/draftSchemas';
import { FormScreen } from '../forms/FormScreen';
import { MeetingFields } from '../forms/MeetingFields';
import { RecordListField } from '../forms/RecordListField';
import { DEFAULT_TIME_OF_DAY } from '../forms/TimeInput';

export function MeetingDraftForm({ draft, title, onSave }: DraftFormProps<'create_meeting'>) {
  const { t } = useTranslation();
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
  const form = useForm({
    resolver: zodResolver(meetingDraftSchema),
    defaultValues: { ...payload, startsAt: payload.startsAt ?? defaultStart },
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      initialErrors={initialErrors}
      // changes omits a default start that the user accepted.
      onSubmit={(values, changes) => onSave({ ...changes, startsAt: values.startsAt })}
    >
      <FormProvider {...form}>
        <MeetingFields>
          <RecordListField
            control={control}
            name="contactIds"
            type="contact"
            label={t('assistant.fields.participants')}
          />
          <RecordListField
            control={control}
            name="companyIds"
            type="company"
            label={t('records.type.company')}
          />
        </MeetingFields>
      </FormProvider>
    </FormScreen>
  );
}
