import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_NAMES, LANGUAGES, type LanguagePreference } from '../../i18n/languages';
import { ListItem } from '../ListItem';
import { OptionSheet } from '../OptionSheet';
import { Tile } from '../Tile';

const PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];

export function LanguageItem() {
  const { t } = useTranslation();
  const { languagePreference, setLanguagePreference } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const labels = { ...LANGUAGE_NAMES, system: t('settings.systemLanguage') };

  return (
    <>
      <ListItem
        title={t('settings.language')}
        subtitle={labels[languagePreference]}
        leading={<Tile icon="language-outline" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={PREFERENCES.map((value) => ({ value, label: labels[value] }))}
          value={languagePreference}
          onSelect={setLanguagePreference}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
