import type { Company } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { ListItem } from '../ListItem';
import { Tile } from '../Tile';

type Props = { company: Company };

export function CompanyListItem({ company }: Props) {
  const { openRecord } = useRecordNavigation();

  return (
    <ListItem
      title={company.name}
      subtitle={company.domain}
      leading={<Tile initialsOf={company.name} />}
      hasChevron
      onPress={() => openRecord({ type: 'company', id: company.id })}
    />
  );
}
