import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DealTermsFields } from './DealTermsFields';
import { FormScreen } from './FormScreen';
import { RecordField } from './RecordField';
import { TextInputField } from './TextInputField';
import { useLocale } from '../../hooks/useLocale';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { formatAmountInput } from '../../lib/amounts';
import { getDefaultCurrency } from '../../lib/currencies';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { createDealSchema } from '../../lib/recordSchemas';

export function DealForm({ initialValues, ...screenProps }: RecordFormProps<'deal'>) {
  const { t } = useTranslation();
  const { language, region } = useLocale();
  const form = useForm({
    resolver: zodResolver(createDealSchema(language)),
    defaultValues: {
      ...RECORD_DEFAULTS.deal,
      currency: getDefaultCurrency(region),
      ...initialValues,
      value: formatAmountInput(initialValues.value ?? '', language),
    },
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
      <RecordField control={control} name="companyId" type="company" />
      <FormProvider {...form}>
        <DealTermsFields />
      </FormProvider>
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}
