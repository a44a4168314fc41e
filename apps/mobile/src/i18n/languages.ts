import type { Language } from '../api/types';

export type LanguagePreference = Language | 'system';

export const LANGUAGES: Language[] = ['pt', 'en', 'es'];

/** Each language's name in that language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  pt: 'Português',
  en: 'English',
  es: 'Español',
};

export function resolveLanguage(preference: LanguagePreference, systemCodes: string[]): Language {
  if (preference !== 'system') return preference;
  return systemCodes.find((code): code is Language => code in LANGUAGE_NAMES) ?? 'en';
}
