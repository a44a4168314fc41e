import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { FormScreen } from './FormScreen';
import { RecordField } from './RecordField';
import { SelectField } from './SelectField';
import { TextInputField } from './TextInputField';
import { useLocale } from '../../hooks/useLocale';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { formatAmountInput } from '../../lib/amounts';
import { getDefaultCurrency, listCurrencies } from '../../lib/currencies';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { createDealSchema, DEAL_STAGES } from '../../lib/recordSchemas';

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
      <SelectField
        control={control}
        name="stage"
        label={t('records.fields.stage')}
        options={DEAL_STAGES.map((value) => ({ value, label: t(`records.stage.${value}`) }))}
      />
      <TextInputField
        control={control}
        name="value"
        label={t('records.fields.value')}
        inputMode="decimal"
        placeholder="0"
      />
      <SelectField
        control={control}
        name="currency"
        label={t('records.fields.currency')}
        options={listCurrencies(region).map((value) => ({ value, label: value }))}
      />
      <RecordField control={control} name="companyId" type="company" />
      <DateField control={control} name="expectedClose" label={t('records.fields.expectedClose')} />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}
