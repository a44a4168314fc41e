import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';

type Props = {
  children: ReactNode;
  onPress: () => void;
  backgroundColor?: ColorName;
  accessibilityLabel?: string;
};

/** A tappable row as wide as the screen, directly under its header. */
export function BannerButton({
  children,
  onPress,
  backgroundColor = 'chip',
  accessibilityLabel,
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.banner(backgroundColor)}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (backgroundColor: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors[backgroundColor],
  }),
}));
