import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';

type Props = {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  /** Content before and after the text, inside the row's touch target. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls outside the row's touch target, where a screen reader can reach them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListItem({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  leadingControl,
  trailingControl,
  hasChevron,
  onPress,
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="item" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '42%' },
}));
