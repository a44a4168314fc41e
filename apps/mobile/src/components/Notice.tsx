import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'accent' },
  success: { icon: 'checkmark-circle-outline', color: 'success' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

type Props = { message: string; tone?: keyof typeof TONES; icon?: IconName };

export function Notice({ message, tone = 'info', icon = TONES[tone].icon }: Props) {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.notice}>
      <Icon name={icon} color={TONES[tone].color} />
      <AppText variant="detail">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    flexDirection: 'row',
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.chip,
  },
}));
