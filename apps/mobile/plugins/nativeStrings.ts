import type { Language } from '../src/api/types';
import * as en from '../src/i18n/en';
import { permissions as enPermissions } from '../src/i18n/en/permissions';
import * as es from '../src/i18n/es';
import { permissions as esPermissions } from '../src/i18n/es/permissions';
import * as pt from '../src/i18n/pt';
import { permissions as ptPermissions } from '../src/i18n/pt/permissions';
import { SHORTCUT_IDS } from '../src/lib/deepLinks';
import { WIDGET_NAME } from '../src/lib/nativeIdentifiers';

const TRANSLATIONS = {
  en: { ...en, permissions: enPermissions },
  es: { ...es, permissions: esPermissions },
  pt: { ...pt, permissions: ptPermissions },
};

/** Returns the texts that the system shows, in the format of an entry of Expo's `locales`. */
export function buildNativeStrings(language: Language) {
  const { permissions, shortcuts, widgets } = TRANSLATIONS[language];
  const shortcutNames = Object.fromEntries(
    SHORTCUT_IDS.map((id) => [`shortcut_${id}`, shortcuts.names[id]]),
  );
  return {
    ios: {
      NSMicrophoneUsageDescription: permissions.microphone,
      NSCalendarsUsageDescription: permissions.calendar,
      NSCalendarsFullAccessUsageDescription: permissions.calendar,
      'Localizable.strings': {
        ...shortcutNames,
        assistant_question: shortcuts.assistantQuestion,
        task_question: shortcuts.taskQuestion,
      },
    },
    android: {
      ...shortcutNames,
      widget_name: widgets.name,
      // react-native-android-widget derives this resource name.
      [`widget_${WIDGET_NAME.toLowerCase()}_description`]: widgets.description,
    },
  };
}

/** Returns the contents of AppShortcuts.strings, whose keys are the English phrases. */
export function buildSiriPhrases(language: Language): string {
  const quotePhrase = (phrase: string) => `"${phrase.replace('Minuta', '${applicationName}')}"`;
  const { phrases } = TRANSLATIONS[language].shortcuts;
  return SHORTCUT_IDS.map(
    (id) => `${quotePhrase(en.shortcuts.phrases[id])} = ${quotePhrase(phrases[id])};\n`,
  ).join('');
}
