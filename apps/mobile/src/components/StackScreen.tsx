import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { ScreenFrame } from './ScreenFrame';
import { TitleBar, type TitleBarProps } from './TitleBar';

type Props = TitleBarProps & {
  children: ReactNode;
  /** The screen's main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
};

/** The frame of a pushed or modal screen. */
export function StackScreen({ children, footer, ...titleBarProps }: Props) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <ScreenFrame
        header={<TitleBar {...titleBarProps} />}
        footer={
          <View style={styles.safeArea}>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        }
      >
        {children}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  safeArea: { paddingBottom: runtime.insets.bottom },
  footer: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
  },
}));
