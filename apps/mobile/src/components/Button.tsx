import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'accent',
  danger: 'danger',
  text: 'accent',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a ButtonRow with the other buttons. */
  isStretched?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  isStretched,
}: Props) {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        variant === 'primary' && styles.filled,
        (variant === 'secondary' || variant === 'danger') && styles.outlined,
        isStretched && styles.stretched,
      ]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minHeight: theme.sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.control,
  },
  filled: { backgroundColor: theme.colors.primary },
  outlined: { borderWidth: 1, borderColor: theme.colors.border },
  // The smaller spacing keeps three buttons on one line of a card on a small phone.
  stretched: { flexGrow: 1, gap: theme.spacing.xs, paddingHorizontal: theme.spacing.xs },
}));
