import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useLocale } from './useLocale';
import { buildWidgetTimeline, type WidgetEntry } from '../lib/widgetTimeline';

/** Returns what the widgets show now. */
export function useWidgetEntry(): WidgetEntry {
  const { t } = useTranslation();
  const locale = useLocale();
  const agenda = useStore(useAccount().agendaStore);
  return useMemo(() => buildWidgetTimeline(agenda, t, locale)[0]!, [agenda, t, locale]);
}
