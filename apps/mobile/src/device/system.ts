import { tzOffset } from '@date-fns/tz';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

export type RegionalSettings = {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166 alpha-2. */
  region: string | null;
  timeZone: string;
};

export type System = {
  getTimeMs: () => number;
  generateId: () => string;
  getRegionalSettings: () => RegionalSettings;
  /** Calls onForeground whenever the app becomes active, until signal aborts. */
  watchForeground: (onForeground: () => void, signal: AbortSignal) => void;
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the phone's settings, where a denied permission is granted. */
  openSettings: () => Promise<void>;
};

function getTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  // The operating system can know a zone that the JavaScript engine does not.
  if (timeZone && !Number.isNaN(tzOffset(timeZone, new Date()))) return timeZone;
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export const nativeSystem: System = {
  getTimeMs: () => Date.now(),
  generateId: randomUUID,
  getRegionalSettings() {
    const locales = getLocales();
    const [{ regionCode }] = locales;
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      // A locale such as es-419 has a numeric code for a group of countries.
      region: regionCode?.length === 2 ? regionCode : null,
      timeZone: getTimeZone(),
    };
  },
  watchForeground(onForeground, signal) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    signal.addEventListener('abort', () => subscription.remove());
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
