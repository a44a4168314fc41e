import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '../api/types';
import type { KeyValueStorage } from '../device/storage';
import type { System } from '../device/system';
import { resolveLanguage, type LanguagePreference } from '../i18n/languages';
import { createClock, MS_PER_MINUTE, type Clock } from '../lib/dates';
import { createStoredValue } from '../lib/storedValues';

export type LocaleState = {
  languagePreference: LanguagePreference;
  language: Language;
  region: string | null;
  /** Replaced at the start of every minute, which includes local midnight. */
  clock: Clock;
  setLanguagePreference: (preference: LanguagePreference) => void;
};

export type LocaleStore = StoreApi<LocaleState>;

/** Follows the phone's language, region, time zone and time until signal aborts. */
export function createLocaleStore(
  system: System,
  storage: KeyValueStorage,
  signal: AbortSignal,
): LocaleStore {
  const storedPreference = createStoredValue<LanguagePreference>(storage, 'language');

  function readState(): LocaleState {
    const { languageCodes, region, timeZone } = system.getRegionalSettings();
    const languagePreference = storedPreference.read() ?? 'system';
    return {
      languagePreference,
      language: resolveLanguage(languagePreference, languageCodes),
      region,
      clock: createClock(new Date(system.getTimeMs()), timeZone),
      setLanguagePreference,
    };
  }

  function setLanguagePreference(preference: LanguagePreference): void {
    storedPreference.write(preference);
    refreshState();
  }

  function refreshState(): void {
    store.setState(readState());
    clearTimeout(minuteTimer);
    minuteTimer = scheduleRefresh();
  }

  function scheduleRefresh(): ReturnType<typeof setTimeout> {
    return setTimeout(refreshState, MS_PER_MINUTE - (system.getTimeMs() % MS_PER_MINUTE));
  }

  const store = createStore(readState);
  let minuteTimer = scheduleRefresh();
  system.watchForeground(refreshState, signal);
  signal.addEventListener('abort', () => clearTimeout(minuteTimer));
  return store;
}
