import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkListItem } from './LinkListItem';
import type { RecordReference } from '../../api/types';
import { useSession, useSyncState } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { buildLinkFields, selectLinks, type RecordLink } from '../../lib/links';
import { CardList } from '../CardList';
import { RecordPicker } from '../forms/RecordPicker';
import { ListItem } from '../ListItem';
import { Section } from '../Section';

const LINKABLE_TYPES = ['contact', 'company', 'deal', 'project', 'task', 'meeting'] as const;

type Props = { reference: RecordReference };

/** Lists the links of a record, and links or unlinks any other record. */
export function LinksSection({ reference }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndo } = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const records = useSyncState((state) => state.records);
  const links = useMemo(
    () => selectLinks(records, new Set([reference.id])),
    [records, reference.id],
  );

  function createLink(target: RecordReference): void {
    session.createRecord('link', buildLinkFields(reference, target));
  }

  function deleteLink({ id, target }: RecordLink): void {
    session.deleteRecord('link', id);
    showUndo(t('records.links.removed'), () => createLink(target));
  }

  return (
    <Section
      testID="links"
      title={t('records.links.title')}
      action={{
        label: t('records.links.add'),
        accessibilityLabel: t('records.links.pickerTitle'),
        onPress: () => setIsPickerOpen(true),
      }}
    >
      <CardList>
        {links.map((link) => (
          <LinkListItem key={link.id} target={link.target} onUnlink={() => deleteLink(link)} />
        ))}
        {links.length === 0 && (
          <ListItem
            title={t('records.links.empty')}
            titleColor="textSecondary"
            subtitle={t('records.links.emptyHint')}
          />
        )}
      </CardList>
      {isPickerOpen && (
        <RecordPicker
          title={t('records.links.pickerTitle')}
          types={LINKABLE_TYPES}
          excludedIds={[reference.id, ...links.map((link) => link.target.id)]}
          onSelect={createLink}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
