import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Tile } from './Tile';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

/** The empty, error or offline state of a screen or list. */
export function StatusMessage({ icon, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <Tile icon={icon} size={64} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xxl,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: theme.spacing.sm, marginTop: theme.spacing.xs },
}));
