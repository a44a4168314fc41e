import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefreshControl, type RefreshHandler } from '../hooks/useRefreshControl';

type Props = { children: ReactNode; onRefresh?: RefreshHandler };

/** The padded, scrolling body of a screen with a bounded number of rows. */
export function ScrollContent({ children, onRefresh }: Props) {
  return (
    <ScrollView refreshControl={useRefreshControl(onRefresh)} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingBottom: theme.spacing.xxl },
}));
