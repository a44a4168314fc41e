import { useTranslation } from 'react-i18next';

import { DraftField } from './DraftField';
import { useFormatters } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecords';
import { describeDealChanges } from '../../i18n/draftTexts';
import type { DraftOf } from '../../lib/drafts';

type Props = { draft: DraftOf<'update_deal'> };

export function DealDraftFields({ draft }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const deal = useRecord('deal', draft.payload.dealId);
  // previousValues misses an edit of the deal that was made after the draft.
  const oldValues = deal && draft.state === 'draft' ? deal : draft.previousValues;
  const changes = describeDealChanges(t, formatters, draft.payload, oldValues);

  return (
    <>
      <DraftField
        draft={draft}
        name="dealId"
        label={t('records.type.deal')}
        value={oldValues?.name}
      />
      <DraftField
        draft={draft}
        name="stage"
        label={t('records.fields.stage')}
        value={changes.stage}
        missingMessage={t('assistant.missingChange')}
      />
      <DraftField
        draft={draft}
        name="value"
        label={t('records.fields.value')}
        value={changes.value}
      />
      <DraftField
        draft={draft}
        name="currency"
        label={t('records.fields.currency')}
        value={changes.currency}
      />
      <DraftField
        draft={draft}
        name="expectedClose"
        label={t('records.fields.expectedClose')}
        value={changes.expectedClose}
      />
    </>
  );
}
