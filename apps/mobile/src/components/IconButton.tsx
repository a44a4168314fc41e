import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, backgroundColor, isDisabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button(backgroundColor)}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (backgroundColor?: ColorName) => ({
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: backgroundColor ? theme.colors[backgroundColor] : 'transparent',
  }),
}));
