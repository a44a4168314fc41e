import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void };

/** The floating "+". Lists leave room for it below their last row. */
export function AddButton({ label, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: theme.spacing.lg,
    width: theme.sizes.addButton,
    height: theme.sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)',
  },
}));
