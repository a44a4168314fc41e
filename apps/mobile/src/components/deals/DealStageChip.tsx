import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DealStageSheet } from './DealStageSheet';
import type { Deal } from '../../api/types';
import { Chip } from '../Chip';

type Props = { deal: Deal };

/** Shows the stage of deal, and opens the sheet that changes it. */
export function DealStageChip({ deal }: Props) {
  const { t } = useTranslation();
  // The sheet keeps the tapped deal even if a list recycles this chip for another one.
  const [sheetDeal, setSheetDeal] = useState<Deal | null>(null);
  const label = t(`records.stage.${deal.stage}`);

  return (
    <>
      <Chip
        label={label}
        icon="chevron-down"
        accessibilityLabel={t('records.changeStage', { name: deal.name, stage: label })}
        onPress={() => setSheetDeal(deal)}
      />
      {sheetDeal && <DealStageSheet deal={sheetDeal} onClose={() => setSheetDeal(null)} />}
    </>
  );
}
