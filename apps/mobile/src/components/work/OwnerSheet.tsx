import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchingRecords } from '../../hooks/useMatchingRecords';
import { OWNER_ME, type WorkFilters } from '../../lib/workFilters';
import { RadioItem } from '../RadioItem';
import { SearchBox } from '../SearchBox';
import { SectionedList } from '../SectionedList';
import { Sheet } from '../Sheet';

type Owner = WorkFilters['owner'];
type OwnerOption = { id: string; owner: Owner; label: string; details?: string };

type Props = {
  value: Owner;
  onSelect: (owner: Owner) => void;
  /** Also called when an option is selected. */
  onClose: () => void;
};

export function OwnerSheet({ value, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const contacts = useMatchingRecords('contact', query);

  const generalOptions: OwnerOption[] = [
    { id: 'anyone', owner: null, label: t('work.anyOwner') },
    { id: OWNER_ME, owner: OWNER_ME, label: t('common.me') },
  ];
  const contactOptions = contacts.map(({ id, fullName, email }): OwnerOption => ({
    id,
    owner: id,
    label: fullName,
    details: email ?? undefined,
  }));

  return (
    <Sheet title={t('records.fields.assignee')} onClose={onClose} isFullHeight>
      <SearchBox value={query} placeholder={t('work.searchContacts')} onChangeText={setQuery} />
      <SectionedList
        sections={[
          { key: 'general', items: generalOptions },
          { key: 'contacts', items: contactOptions },
        ]}
        contentContainerStyle={{ padding: 0 }}
        renderItem={({ owner, label, details }) => (
          <RadioItem
            label={label}
            details={details}
            isSelected={owner === value}
            onPress={() => {
              onClose();
              onSelect(owner);
            }}
          />
        )}
      />
    </Sheet>
  );
}
