import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export type TitleBarProps = {
  title: string;
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
  /** Icon buttons with color="onPrimary". */
  actions?: ReactNode;
};

export function TitleBar({ title, backIcon = 'chevron-back', actions }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={backIcon}
        color="onPrimary"
        label={t(backIcon === 'chevron-back' ? 'common.back' : 'common.close')}
        onPress={navigation.goBack}
      />
      <AppText
        variant="heading"
        color="onPrimary"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.sm },
  title: { flex: 1 },
  actions: { minWidth: theme.sizes.touchTarget, flexDirection: 'row' },
}));
