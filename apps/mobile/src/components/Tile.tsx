import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getInitials } from '../lib/text';

type Props = ({ icon: IconName } | { initialsOf: string }) & { size?: number };

/** The rounded square with an icon or initials at the start of a row. */
export function Tile({ size = 40, ...content }: Props) {
  return (
    <View aria-hidden style={styles.tile(size)}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} />
      ) : (
        <AppText variant={size > 48 ? 'heading' : 'label'} color="accent" allowFontScaling={false}>
          {getInitials(content.initialsOf)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.chip,
  }),
}));
