import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CardRow } from './CardRow';
import { SectionHeader, type SectionAction } from './SectionHeader';
import { VirtualList, type VirtualListProps } from './VirtualList';

export type ListSection<Item> = {
  /** Unique in the list. Each row has it as its testID. */
  key: string;
  title?: string;
  action?: SectionAction;
  items: readonly Item[];
  /** The row to show when there are no items. Without it the section is hidden. */
  emptyRow?: ReactElement;
};

type Row<Item> = { key: string; section: ListSection<Item> } & (
  { kind: 'header' | 'empty' } | { kind: 'item'; item: Item; index: number }
);

export type SectionedListRef<Item> = FlashListRef<Row<Item>>;

type Props<Item> = Pick<
  VirtualListProps<Row<Item>>,
  | 'ref'
  | 'onScrollBeginDrag'
  | 'onRefresh'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
> & {
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactElement | null;
};

/** A virtualized list of titled cards. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  ...listProps
}: Props<Item>) {
  const rows = useMemo(() => sections.flatMap(buildRows), [sections]);

  function renderRow(row: Row<Item>): ReactElement {
    const { key, title = '', action, items, emptyRow } = row.section;
    if (row.kind === 'header') return <SectionHeader title={title} action={action} />;

    const index = row.kind === 'item' ? row.index : 0;
    const isLast = index >= items.length - 1;
    return (
      <View testID={key} style={isLast && styles.lastRow}>
        <CardRow isFirst={index === 0} isLast={isLast}>
          {row.kind === 'item' ? renderItem(row.item) : emptyRow}
        </CardRow>
      </View>
    );
  }

  return (
    <VirtualList
      {...listProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) => renderRow(row)}
    />
  );
}

function buildRows<Item extends { id: string }>(section: ListSection<Item>): Row<Item>[] {
  const rows = section.items.map((item, index): Row<Item> => ({
    kind: 'item',
    key: `${section.key}/${item.id}`,
    section,
    item,
    index,
  }));
  if (rows.length === 0 && section.emptyRow)
    rows.push({ kind: 'empty', key: `${section.key}/empty`, section });
  if (rows.length > 0 && section.title) rows.unshift({ kind: 'header', key: section.key, section });
  return rows;
}

const styles = StyleSheet.create((theme) => ({
  lastRow: { paddingBottom: theme.spacing.md },
}));
