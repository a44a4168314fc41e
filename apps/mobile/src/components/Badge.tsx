import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ColorName } from '../theme/colors';

export type BadgeProps = {
  label: string;
  icon?: IconName;
  color?: ColorName;
  isFilled?: boolean;
  size?: 'small' | 'large';
};

/** A pill that shows a state. Chip is the one that can be tapped. */
export function Badge({ label, icon, color = 'accent', isFilled, size = 'small' }: BadgeProps) {
  const contentColor = isFilled ? 'onPrimary' : color;

  return (
    <View style={[styles.pill, size === 'large' && styles.large, isFilled && styles.filled]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <AppText
        variant={size === 'large' ? 'label' : 'caption'}
        color={contentColor}
        numberOfLines={2}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: theme.spacing.xs,
    minHeight: 28,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.chip,
  },
  large: { minHeight: 36, paddingHorizontal: theme.spacing.lg },
  filled: { backgroundColor: theme.colors.primary },
}));
