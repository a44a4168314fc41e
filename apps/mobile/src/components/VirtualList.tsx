import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useRefreshControl, type RefreshHandler } from '../hooks/useRefreshControl';
import { useTheme } from '../hooks/useTheme';

export type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: RefreshHandler;
};

/** The padded body of a screen with any number of rows. Rows are recycled, with their state. */
export function VirtualList<Item>({ onRefresh, ...props }: VirtualListProps<Item>) {
  const { spacing, sizes } = useTheme();

  return (
    <FlashList
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      // The default would scroll a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: sizes.addButton + spacing.xxl,
      }}
      {...props}
    />
  );
}
