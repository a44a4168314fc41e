import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from './FormScreen';
import { RecordField } from './RecordField';
import { TextInputField, EMAIL_INPUT_PROPS } from './TextInputField';
import { useLocale } from '../../hooks/useLocale';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { createContactSchema } from '../../lib/recordSchemas';

export function ContactForm({ initialValues, ...screenProps }: RecordFormProps<'contact'>) {
  const { t } = useTranslation();
  const { region } = useLocale();
  const form = useForm({
    resolver: zodResolver(createContactSchema(region)),
    defaultValues: { ...RECORD_DEFAULTS.contact, ...initialValues },
  });
  const { control } = form;

  return (
    <FormScreen form={form} {...screenProps}>
      <TextInputField
        control={control}
        name="fullName"
        label={t('records.fields.fullName')}
        autoFocus={!initialValues.fullName}
        autoCapitalize="words"
      />
      <TextInputField
        control={control}
        name="email"
        label={t('records.fields.email')}
        {...EMAIL_INPUT_PROPS}
      />
      <TextInputField
        control={control}
        name="phone"
        label={t('records.fields.phone')}
        inputMode="tel"
      />
      <RecordField control={control} name="companyId" type="company" />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}
