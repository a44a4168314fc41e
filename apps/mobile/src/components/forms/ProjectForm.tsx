import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { FormScreen } from './FormScreen';
import { RecordField } from './RecordField';
import { SegmentedField } from './SegmentedField';
import { TextInputField } from './TextInputField';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { PROJECT_STATUSES, projectSchema } from '../../lib/recordSchemas';

export function ProjectForm({ initialValues, ...screenProps }: RecordFormProps<'project'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(projectSchema),
    defaultValues: { ...RECORD_DEFAULTS.project, ...initialValues },
  });
  const { control } = form;

  return (
    <FormScreen form={form} {...screenProps}>
      <TextInputField
        control={control}
        name="name"
        label={t('records.fields.name')}
        autoFocus={!initialValues.name}
      />
      <SegmentedField
        control={control}
        name="status"
        label={t('records.fields.status')}
        options={PROJECT_STATUSES.map((value) => ({
          value,
          label: t(`records.projectStatus.${value}`),
        }))}
      />
      <RecordField control={control} name="companyId" type="company" />
      <DateField control={control} name="dueDate" label={t('records.fields.dueDate')} />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}
