import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

type Props = { title: string; subtitle?: string; children: ReactNode };

/** The frame of a tab, with Search and Settings in its header. */
export function TabScreen({ title, subtitle, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="title"
          color="onPrimary"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="onPrimarySecondary" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon="search"
        color="onPrimary"
        backgroundColor="headerButton"
        label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="settings-outline"
        color="onPrimary"
        backgroundColor="headerButton"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );

  return (
    <ScreenFrame header={header} isToastRaised>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  titles: { flex: 1 },
}));
