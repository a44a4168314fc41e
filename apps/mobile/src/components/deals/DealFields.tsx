import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DealStageSheet } from './DealStageSheet';
import type { Deal } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { CardList } from '../CardList';
import { FieldRow } from '../records/FieldRow';
import { ReferenceRow } from '../records/ReferenceRow';

type Props = { deal: Deal };

export function DealFields({ deal }: Props) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatters();
  const [isStageSheetOpen, setIsStageSheetOpen] = useState(false);

  return (
    <>
      <CardList>
        <FieldRow
          label={t('records.fields.stage')}
          value={t(`records.stage.${deal.stage}`)}
          color="accent"
          onPress={() => setIsStageSheetOpen(true)}
        />
        <FieldRow
          label={t('records.fields.value')}
          value={formatMoney(deal.value, deal.currency)}
        />
        <ReferenceRow type="company" id={deal.companyId} />
        <FieldRow
          label={t('records.fields.expectedClose')}
          value={deal.expectedClose && formatDay(deal.expectedClose)}
        />
      </CardList>
      {isStageSheetOpen && (
        <DealStageSheet deal={deal} onClose={() => setIsStageSheetOpen(false)} />
      )}
    </>
  );
}
