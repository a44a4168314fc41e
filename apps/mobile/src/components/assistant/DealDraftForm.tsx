import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { DraftFormProps } from './draftFormProps';
import { useLocale } from '../../hooks/useLocale';
import { useRecordMap } from '../../hooks/useRecords';
import {
  buildDealDraftInput,
  createDealDraftSchema,
  selectDealChanges,
} from '../../lib/draftSchemas';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { DealTermsFields } from '../forms/DealTermsFields';
import { FormScreen } from '../forms/FormScreen';
import { RecordField } from '../forms/RecordField';

export function DealDraftForm({
  draft: { payload },
  title,
  onSave,
}: DraftFormProps<'update_deal'>) {
  const { language } = useLocale();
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
      <FormProvider {...form}>
        <DealTermsFields />
      </FormProvider>
    </FormScreen>
  );
}
