import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useToast } from '../hooks/useToast';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

/** A button of at least the minimum touch size that shows when it is pressed or disabled. */
export function Touchable({ style, onPress, role = 'button', ...props }: Props) {
  const { runWithErrorToast } = useToast();

  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => runWithErrorToast(() => onPress?.())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minWidth: theme.sizes.touchTarget, minHeight: theme.sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
