import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { useTheme } from './useTheme';

export type RefreshHandler = () => Promise<unknown>;

/** Returns the refreshControl of a scroll view, or undefined without onRefresh. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const theme = useTheme();
  const { runAction, isRunning } = useAsyncAction(() => onRefresh?.());

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={theme.colors.accent}
        colors={[theme.colors.primary]}
      />
    )
  );
}
