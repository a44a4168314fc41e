import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from './FormScreen';
import { TextInputField, URL_INPUT_PROPS } from './TextInputField';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { companySchema } from '../../lib/recordSchemas';

export function CompanyForm({ initialValues, ...screenProps }: RecordFormProps<'company'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: { ...RECORD_DEFAULTS.company, ...initialValues },
  });
  const { control } = form;

  return (
    <FormScreen form={form} {...screenProps}>
      <TextInputField
        control={control}
        name="name"
        label={t('records.fields.name')}
        autoFocus={!initialValues.name}
        autoCapitalize="words"
      />
      <TextInputField
        control={control}
        name="domain"
        label={t('records.fields.domain')}
        {...URL_INPUT_PROPS}
      />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}
