import { StyleSheet } from 'react-native-unistyles';

import { Badge, type BadgeProps } from './Badge';
import { Touchable } from './Touchable';

type Props = Omit<BadgeProps, 'isFilled'> & {
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  role?: 'button' | 'tab';
};

export function Chip({
  onPress,
  isSelected,
  isDisabled,
  accessibilityLabel,
  role,
  ...badgeProps
}: Props) {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <Badge {...badgeProps} isFilled={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
});
