import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RecordListItem } from './RecordListItem';
import type { LinkableType } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import type { OpenableType } from '../../lib/records';
import type { RelatedRecords } from '../../lib/relatedRecords';
import { Button } from '../Button';
import { ListItem } from '../ListItem';
import { SectionedList, type ListSection } from '../SectionedList';

// A longer section would push the next ones out of reach.
const COLLAPSED_ROW_COUNT = 5;
const SHOW_ALL_ROW_ID = 'show-all';

type Row = { type: OpenableType; id: string };

type Props = {
  parentId: string;
  related: RelatedRecords;
  /** The sections to show, in order. */
  types: readonly OpenableType[];
  header: ReactElement;
  footer: ReactElement;
  onAdd: (type: LinkableType) => void;
};

/** The body of a Hub or Record Detail: one section of related records for each of types. */
export function RelatedList({ parentId, related, types, header, footer, onAdd }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const [expandedTypes, setExpandedTypes] = useState<OpenableType[]>([]);

  function buildRows(type: OpenableType): Row[] {
    const rows = related[type].map(({ id }) => ({ type, id }));
    if (rows.length <= COLLAPSED_ROW_COUNT || expandedTypes.includes(type)) return rows;
    return [...rows.slice(0, COLLAPSED_ROW_COUNT), { type, id: SHOW_ALL_ROW_ID }];
  }

  function buildSection(type: OpenableType): ListSection<Row> {
    const title = t(type === 'company' ? 'records.type.company' : `records.types.${type}`);
    const section = { key: `related-${type}`, title, items: buildRows(type) };
    // The user can add neither an inbox item nor a second company.
    if (type === 'inbox_item' || (type === 'company' && related.company.length > 0)) return section;
    return {
      ...section,
      action: {
        label: t('common.add'),
        accessibilityLabel: t(`records.add.${type}`),
        onPress: () => onAdd(type),
      },
      emptyRow: <ListItem title={t(`records.empty.${type}`)} titleColor="textSecondary" />,
    };
  }

  function renderRow({ type, id }: Row): ReactElement {
    if (id !== SHOW_ALL_ROW_ID) return <RecordListItem type={type} id={id} parentId={parentId} />;
    return (
      <Button
        variant="text"
        label={t('records.showAll', { count: related[type].length })}
        onPress={() => setExpandedTypes([...expandedTypes, type])}
      />
    );
  }

  return (
    <SectionedList
      sections={types.map(buildSection)}
      renderItem={renderRow}
      onRefresh={session.pullChanges}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingVertical: theme.spacing.sm },
}));
