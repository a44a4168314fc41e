import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useTheme } from '../hooks/useTheme';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
};

export function InputBox({
  leading,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[inputStyles.frame, isFocused && styles.focused, isInvalid && inputStyles.invalid]}
    >
      {leading}
      <TextInput
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.accent}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

/** The frame that text inputs and picker fields share. */
export const inputStyles = StyleSheet.create((theme) => ({
  frame: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
  invalid: { borderColor: theme.colors.danger },
}));

const styles = StyleSheet.create((theme) => ({
  focused: { borderColor: theme.colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: theme.spacing.md,
    paddingLeft: 0,
    paddingRight: theme.spacing.md,
    fontFamily: theme.fonts.regular,
    fontSize: theme.textVariants.body.fontSize,
    color: theme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
}));
