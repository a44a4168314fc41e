import { Switch } from 'react-native';

import type { IconName } from './Icon';
import { ListItem } from './ListItem';
import { Tile } from './Tile';
import { useTheme } from '../hooks/useTheme';

type Props = {
  title: string;
  subtitle?: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row of a CardList that switches a setting on or off. */
export function SwitchItem({ title, subtitle, icon, isOn, onChange }: Props) {
  const { colors, spacing } = useTheme();

  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      leading={<Tile icon={icon} />}
      trailingControl={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={spacing.md}
          trackColor={{ false: colors.border, true: colors.primary }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
