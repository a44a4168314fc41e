import { DealStageChip } from './DealStageChip';
import type { Deal } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useOtherRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { ListItem } from '../ListItem';
import { RECORD_ICONS } from '../recordIcons';
import { Tile } from '../Tile';

type Props = { deal: Deal; parentId?: string };

export function DealListItem({ deal, parentId }: Props) {
  const { formatMoney } = useFormatters();
  const { openRecord } = useRecordNavigation();
  const company = useOtherRecord('company', deal.companyId, parentId);

  return (
    <ListItem
      title={deal.name}
      subtitle={joinDetails(formatMoney(deal.value, deal.currency), company?.name)}
      leading={<Tile icon={RECORD_ICONS.deal} />}
      trailingControl={<DealStageChip deal={deal} />}
      onPress={() => openRecord({ type: 'deal', id: deal.id })}
    />
  );
}
