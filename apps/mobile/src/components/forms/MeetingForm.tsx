import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from './DateTimeField';
import { FormScreen } from './FormScreen';
import { RecordField } from './RecordField';
import { SelectField } from './SelectField';
import { TextInputField, URL_INPUT_PROPS } from './TextInputField';
import { useFormatters } from '../../hooks/useLocale';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { sortItems } from '../../lib/collections';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { meetingSchema } from '../../lib/recordSchemas';

const COMMON_DURATIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480];

export function MeetingForm({ initialValues, ...screenProps }: RecordFormProps<'meeting'>) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const defaultValues = { ...RECORD_DEFAULTS.meeting, startsAt: null, ...initialValues };
  const form = useForm({
    resolver: zodResolver(meetingSchema),
    defaultValues,
  });
  const { control } = form;
  const durations = sortItems(
    new Set([...COMMON_DURATIONS_MIN, defaultValues.durationMin]),
    Number,
  );

  return (
    <FormScreen form={form} {...screenProps}>
      <TextInputField
        control={control}
        name="title"
        label={t('records.fields.title')}
        autoFocus={!initialValues.title}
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
      <RecordField control={control} name="projectId" type="project" />
      <RecordField control={control} name="dealId" type="deal" />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}
