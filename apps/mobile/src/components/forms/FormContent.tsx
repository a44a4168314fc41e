import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

// The distance from the keyboard to the focused input: its error line and the submit button.
const KEYBOARD_CLEARANCE = 120;

type Props = { children: ReactNode };

/** The scrolling body of a form, which keeps the focused input in view. */
export function FormContent({ children }: Props) {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg },
}));
