import type { Language } from '../api/types';

export type AmountResult =
  | { value: string }
  | { errorCode: 'invalid_amount' | 'ambiguous_amount' | 'negative_amount' | 'out_of_range' };

const MAX_INTEGER_DIGITS = 12;
// The integer part, its group separator, and the fraction after a different separator.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;

function getDecimalSeparator(language: Language): string {
  return language === 'en' ? '.' : ',';
}

/**
 * Reads "1.234,56" or "1,234.56" as the decimal string "1234.56". A single decimal separator of
 * language before three digits ("50.000" in English) is ambiguous.
 */
export function parseAmount(text: string, language: Language): AmountResult {
  const trimmedText = text.trim();
  if (trimmedText.startsWith('-')) return { errorCode: 'negative_amount' };

  const [, integer, groupSeparator, decimalSeparator, fraction = ''] =
    AMOUNT_PATTERN.exec(trimmedText) ?? [];
  if (!integer || (groupSeparator && groupSeparator === decimalSeparator)) {
    return { errorCode: 'invalid_amount' };
  }
  if (!fraction && integer.split(getDecimalSeparator(language)).length === 2) {
    return { errorCode: 'ambiguous_amount' };
  }
  const digits = integer.replace(/\D/g, '');
  if (digits.length > MAX_INTEGER_DIGITS) return { errorCode: 'out_of_range' };
  return { value: `${Number(digits)}.${fraction.padEnd(2, '0')}` };
}

/** Returns the decimal string value as the user would type it in language. */
export function formatAmountInput(value: string, language: Language): string {
  if (Number(value) === 0) return '';
  return value.replace(/\.00$/, '').replace(/\.(?=\d{1,2}$)/, getDecimalSeparator(language));
}
