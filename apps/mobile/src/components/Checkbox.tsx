import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS = {
  square: { checked: 'checkbox', unchecked: 'square-outline' },
  circle: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

type Props = {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  shape?: keyof typeof ICONS;
};

export function Checkbox({ label, isChecked, onToggle, shape = 'square' }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.target}
    >
      <Icon
        name={isChecked ? ICONS[shape].checked : ICONS[shape].unchecked}
        size={26}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The negative margin aligns the icon, rather than its larger touch target, with the content.
  target: { alignItems: 'center', justifyContent: 'center', marginHorizontal: -theme.spacing.sm },
}));
