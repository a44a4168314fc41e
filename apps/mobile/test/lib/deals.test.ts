import { sumByCurrency } from '../../src/lib/deals';
import { buildRecord } from '../support/records';

function buildDeal(value: string, currency = 'EUR') {
  return buildRecord('deal', { value, currency });
}

it('keeps one total for each currency', () => {
  const deals = [buildDeal('10.00', 'USD'), buildDeal('20.00'), buildDeal('5.50', 'USD')];

  expect(sumByCurrency(deals)).toEqual([
    { currency: 'EUR', value: '20.00' },
    { currency: 'USD', value: '15.50' },
  ]);
});

it.each([
  ['fractions that binary floating point rounds', ['0.10', '0.20'], '0.30'],
  ['values with fewer than two decimals', ['12', '0.5', '0.55'], '13.05'],
  [
    'a total beyond the safe integer range',
    Array(101).fill('999999999999.99'),
    '100999999999998.99',
  ],
])('adds %s exactly', (_description, values, expectedTotal) => {
  const deals = values.map((value) => buildDeal(value));

  expect(sumByCurrency(deals)).toEqual([{ currency: 'EUR', value: expectedTotal }]);
});
