import { groupItems, sortItems } from './collections';
import type { Deal } from '../api/types';

export type CurrencyTotal = Pick<Deal, 'value' | 'currency'>;

export function isDealOpen({ stage }: Deal): boolean {
  return stage !== 'won' && stage !== 'lost';
}

/** Returns one total for each currency of deals, in the order of the currency codes. */
export function sumByCurrency(deals: readonly Deal[]): CurrencyTotal[] {
  const dealsByCurrency = groupItems(deals, (deal) => deal.currency);
  const totals = Array.from(dealsByCurrency, ([currency, currencyDeals]) => {
    // Floating-point addition would lose cents.
    const totalCents = currencyDeals.reduce((sum, deal) => sum + parseCents(deal.value), 0n);
    return { currency, value: formatCents(totalCents) };
  });
  return sortItems(totals, (total) => total.currency);
}

function parseCents(value: string): bigint {
  const [integer, fraction = ''] = value.split('.');
  return BigInt(`${integer}${fraction.padEnd(2, '0')}`);
}

function formatCents(cents: bigint): string {
  return `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
}
