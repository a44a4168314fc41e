import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decoration, which screen readers skip. */
  label?: string;
};

export function Icon({ name, size = 20, color = 'accent', label }: Props) {
  const theme = useTheme();

  return (
    <Ionicons
      name={name}
      size={size}
      color={theme.colors[color]}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
