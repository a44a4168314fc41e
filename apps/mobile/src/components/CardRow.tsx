import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

type Props = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row of a card. Each row draws its own part of the card, so that rows can be virtualized. */
export function CardRow({ children, isFirst, isLast }: Props) {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
  },
  separator: {
    height: 1,
    marginHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.border,
  },
}));
