import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftFormProps } from './draftFormProps';
import { useLocale } from '../../hooks/useLocale';
import { useRecordMap } from '../../hooks/useRecords';
import { listCurrencies } from '../../lib/currencies';
import {
  buildDealDraftInput,
  createDealDraftSchema,
  selectDealChanges,
} from '../../lib/draftSchemas';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { DEAL_STAGES } from '../../lib/recordSchemas';
import { DateField } from '../forms/DateField';
import { FormScreen } from '../forms/FormScreen';
import { RecordField } from '../forms/RecordField';
import { SelectField } from '../forms/SelectField';
import { TextInputField } from '../forms/TextInputField';

export function DealDraftForm({
  draft: { payload },
  title,
  onSave,
}: DraftFormProps<'update_deal'>) {
  const { t } = useTranslation();
  const { language, region } = useLocale();
  const deals = useRecordMap('deal');
  const getDeal = (id: string | null) => deals.get(id ?? '') ?? RECORD_DEFAULTS.deal;
  const form = useForm({
    resolver: zodResolver(createDealDraftSchema(language)),
    defaultValues: buildDealDraftInput(getDeal(payload.dealId), payload, language),
  });
  const { control, reset } = form;
  const deal = getDeal(useWatch({ control, name: 'dealId' }));

  // A field that neither the request nor the user has changed follows the chosen deal.
  useEffect(() => {
    reset(buildDealDraftInput(deal, payload, language), { keepDirtyValues: true, keepDirty: true });
  }, [reset, deal, payload, language]);

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={({ dealId, ...terms }) =>
        onSave({ dealId, ...selectDealChanges(terms, deal, payload) })
      }
    >
      <RecordField control={control} name="dealId" type="deal" />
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
      />
      <SelectField
        control={control}
        name="currency"
        label={t('records.fields.currency')}
        options={listCurrencies(region).map((value) => ({ value, label: value }))}
      />
      <DateField control={control} name="expectedClose" label={t('records.fields.expectedClose')} />
    </FormScreen>
  );
}
