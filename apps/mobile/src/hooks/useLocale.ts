import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices } from './useAppServices';
import { createFormatters, type Formatters } from '../i18n/formatters';
import type { Clock } from '../lib/dates';
import type { LocaleState } from '../state/localeStore';

export function useLocale(): LocaleState {
  return useStore(useAppServices().localeStore);
}

export function useClock(): Clock {
  return useLocale().clock;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => createFormatters(t, locale), [t, locale]);
}
