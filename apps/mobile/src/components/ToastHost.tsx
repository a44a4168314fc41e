import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAppServices } from '../hooks/useAppServices';

type Props = {
  /** Leaves room below the toast for the floating "+" or the assistant's input. */
  isRaised?: boolean;
};

/** Each screen has its own host, because a native modal covers everything outside of it. */
export function ToastHost({ isRaised }: Props) {
  const isFocused = useIsFocused();
  const { toast: currentToast, hideToast } = useStore(useAppServices().toastStore);
  const toast = isFocused ? currentToast : null;

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.toast, isRaised && styles.raised]}>
      <AppText variant="label" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="strong" color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    position: 'absolute',
    left: theme.spacing.lg,
    right: theme.spacing.lg,
    bottom: theme.spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.text,
  },
  raised: { bottom: theme.sizes.addButton + theme.spacing.xl },
  message: { flex: 1, paddingVertical: theme.spacing.md },
  action: { justifyContent: 'center' },
}));
