import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { SelectField } from './SelectField';
import { TextInputField } from './TextInputField';
import { useLocale } from '../../hooks/useLocale';
import { listCurrencies } from '../../lib/currencies';
import type { DealTerms } from '../../lib/draftSchemas';
import { DEAL_STAGES } from '../../lib/recordSchemas';

/** The fields that a deal and a draft of its update share. Requires a FormProvider ancestor. */
export function DealTermsFields() {
  const { t } = useTranslation();
  const { region } = useLocale();
  const { control } = useFormContext<DealTerms>();

  return (
    <>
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
      <DateField control={control} name="expectedClose" label={t('records.fields.expectedClose')} />
    </>
  );
}
