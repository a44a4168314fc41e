import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes the available height, as a virtualized list needs. */
  isFullHeight?: boolean;
};

/**
 * A bottom sheet that is open for as long as it is mounted. It has no closing animation, during
 * which iOS would refuse to present the form or dialog that one of its options opens.
 */
export function Sheet({ title, onClose, children, isFullHeight }: Props) {
  const { t } = useTranslation();
  // A deep link can open another screen, which the sheet must not cover.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={styles.overlay}>
          <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
          <View aria-modal testID="sheet" style={[styles.sheet, isFullHeight && styles.fullHeight]}>
            <View style={styles.header}>
              <AppText variant="heading" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: runtime.insets.top + theme.spacing.xxl,
    backgroundColor: theme.colors.backdrop,
  },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: {
    flexShrink: 1,
    gap: theme.spacing.md,
    paddingTop: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: runtime.insets.bottom + theme.spacing.lg,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
  fullHeight: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
