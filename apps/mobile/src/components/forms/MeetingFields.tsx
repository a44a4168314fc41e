import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DateTimeField } from './DateTimeField';
import { RecordField } from './RecordField';
import { SelectField } from './SelectField';
import { TextInputField, URL_INPUT_PROPS } from './TextInputField';
import { useFormatters } from '../../hooks/useLocale';
import { sortItems } from '../../lib/collections';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { meetingSchema } from '../../lib/recordSchemas';

const COMMON_DURATIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];

type Props = {
  /** Further fields, shown before the project. */
  children?: ReactNode;
};

/** The fields that a meeting and its draft share. Requires a FormProvider ancestor. */
export function MeetingFields({ children }: Props) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const { control, formState } = useFormContext<z.input<typeof meetingSchema>>();
  const { title, durationMin } = { ...RECORD_DEFAULTS.meeting, ...formState.defaultValues };
  const durations = sortItems(new Set([...COMMON_DURATIONS_MIN, durationMin]), Number);

  return (
    <>
      <TextInputField
        control={control}
        name="title"
        label={t('records.fields.title')}
        autoFocus={!title}
      />
      <DateTimeField control={control} name="startsAt" label={t('forms.date')} />
      <SelectField
        control={control}
        name="durationMin"
        label={t('records.fields.durationMin')}
        options={durations.map((value) => ({ value, label: formatMinutes(value) }))}
      />
      <TextInputField
        control={control}
        name="callUrl"
        label={t('records.fields.callUrl')}
        {...URL_INPUT_PROPS}
      />
      <TextInputField control={control} name="location" label={t('records.fields.location')} />
      {children}
      <RecordField control={control} name="projectId" type="project" />
      <RecordField control={control} name="dealId" type="deal" />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </>
  );
}
