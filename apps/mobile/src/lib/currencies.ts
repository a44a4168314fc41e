import countryToCurrency from 'country-to-currency';

const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;
const FALLBACK_CURRENCY = 'USD';
const COMMON_CURRENCIES = ['BRL', 'EUR', 'GBP', 'MXN', 'USD'];

export function getDefaultCurrency(region: string | null): string {
  return CURRENCY_BY_REGION[region ?? ''] ?? FALLBACK_CURRENCY;
}

/** Returns every currency code, starting with that of region and the common ones. */
export function listCurrencies(region: string | null): string[] {
  const allCurrencies = Object.values(CURRENCY_BY_REGION).sort();
  return [...new Set([getDefaultCurrency(region), ...COMMON_CURRENCIES, ...allCurrencies])];
}
