import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FormContent } from '../forms/FormContent';

type Props = { title: string; children: ReactNode };

/** The frame of the screens before sign-in: the brand, a form and the choice of language. */
export function AuthScreen({ title, children }: Props) {
  const { t } = useTranslation();
  const { language, setLanguagePreference } = useLocale();

  return (
    <View style={styles.screen}>
      <View style={styles.brand}>
        <Image source={require('../../../assets/logo.png')} style={styles.logo} />
        <View style={styles.brandText}>
          <AppText variant="display" color="onPrimary" maxFontSizeMultiplier={1.3}>
            Minuta
          </AppText>
          <AppText variant="detail" color="onPrimarySecondary" maxFontSizeMultiplier={1.3}>
            {t('auth.tagline')}
          </AppText>
        </View>
      </View>
      <FormContent>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {children}
        <ChipRow isCentered>
          {LANGUAGES.map((option) => (
            <Chip
              key={option}
              label={LANGUAGE_NAMES[option]}
              isSelected={option === language}
              onPress={() => setLanguagePreference(option)}
            />
          ))}
        </ChipRow>
      </FormContent>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingTop: runtime.insets.top + theme.spacing.xl,
    paddingBottom: theme.spacing.xl,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.header,
  },
  logo: { width: 56, height: 56 },
  brandText: { flex: 1 },
}));
