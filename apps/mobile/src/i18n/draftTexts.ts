import type { TFunction } from 'i18next';

import { joinDetails, type Formatters } from './formatters';
import type { Deal, Schemas } from '../api/types';
import { getCalendarDate, type CalendarDate, type Timestamp } from '../lib/dates';
import type { DealTerms } from '../lib/draftSchemas';

type DealChangeTexts = Partial<Record<keyof DealTerms, string>>;

/** Returns "Tomorrow, Tue, Jan 12", so that the user can check how a relative date was read. */
export function formatFullDay({ formatDay, formatDate }: Formatters, date: CalendarDate): string {
  const dayText = formatDay(date);
  const dateText = formatDate(date);
  return dayText === dateText ? dateText : `${dayText}, ${dateText}`;
}

export function formatFullDateTime(
  formatters: Formatters,
  timestamp: Timestamp,
  timeZone: string,
): string {
  return joinDetails(
    formatFullDay(formatters, getCalendarDate(timestamp, timeZone)),
    formatters.formatTime(timestamp),
  );
}

/** Returns "old → new" for each field that payload sets, or "new" while there is no deal. */
export function describeDealChanges(
  t: TFunction,
  { formatDate, formatMoney }: Formatters,
  { stage, value, currency, expectedClose }: Schemas['DealPayload'],
  deal: DealTerms | null,
): DealChangeTexts {
  const formatStage = (name: Deal['stage']) => t(`records.stage.${name}`);
  const formatClose = (date: CalendarDate | null) =>
    date ? formatDate(date) : t('records.notSet');
  const texts: DealChangeTexts = {};

  if (stage) texts.stage = formatChange(deal && formatStage(deal.stage), formatStage(stage));
  if (value) {
    const newCurrency = currency ?? deal?.currency ?? '';
    // A draft can hold invalid values, and Intl throws for a malformed currency code.
    const isMoney = /^[A-Z]{3}$/.test(newCurrency) && /^\d+\.\d{2}$/.test(value);
    texts.value = formatChange(
      deal && formatMoney(deal.value, deal.currency),
      isMoney ? formatMoney(value, newCurrency) : value,
    );
  } else if (currency) {
    texts.currency = formatChange(deal && deal.currency, currency);
  }
  if (expectedClose !== undefined) {
    texts.expectedClose = formatChange(
      deal && formatClose(deal.expectedClose),
      formatClose(expectedClose),
    );
  }
  return texts;
}

function formatChange(oldText: string | null, newText: string): string {
  return oldText && oldText !== newText ? `${oldText} → ${newText}` : newText;
}
