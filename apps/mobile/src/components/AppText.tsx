import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  return (
    <Text {...props} style={[styles.text(variant, color), isCentered && styles.centered, style]} />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...theme.textVariants[variant],
    color: theme.colors[color],
    flexShrink: 1,
  }),
  centered: { textAlign: 'center' },
}));
