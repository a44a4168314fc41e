import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/colors';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const CIRCLE_SIZE = 72;

type Props = { icon: IconName; label: string; backgroundColor: ColorName; onPress: () => void };

export function RecorderButton({ icon, label, backgroundColor, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.circle(backgroundColor)}>
        <Icon name={icon} size={28} color="onPrimary" />
      </View>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { alignItems: 'center', gap: theme.spacing.xs },
  circle: (backgroundColor: ColorName) => ({
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[backgroundColor],
  }),
}));
