import fc from 'fast-check';

import { LANGUAGES } from '../../src/i18n/languages';
import { formatAmountInput, parseAmount } from '../../src/lib/amounts';

it.each([
  ['1.234,56', 'en', '1234.56'],
  ['1,234.56', 'pt', '1234.56'],
  ['1 234,5', 'es', '1234.50'],
  ['50.000', 'pt', '50000.00'],
  ['50,000', 'en', '50000.00'],
  ['1.500.000', 'en', '1500000.00'],
] as const)('reads %s in %s as %s', (text, language, value) => {
  expect(parseAmount(text, language)).toEqual({ value });
});

it.each([
  ['50.000', 'en', 'ambiguous_amount'],
  ['1,234', 'pt', 'ambiguous_amount'],
  ['1.234.56', 'pt', 'invalid_amount'],
  ['-5', 'en', 'negative_amount'],
  ['1000000000000', 'en', 'out_of_range'],
] as const)('refuses %s in %s with %s', (text, language, errorCode) => {
  expect(parseAmount(text, language)).toEqual({ errorCode });
});

it('reads back every amount that it formats for input', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 ** 13 }),
      fc.constantFrom(...LANGUAGES),
      (cents, language) => {
        const value = (cents / 100).toFixed(2);

        expect(parseAmount(formatAmountInput(value, language), language)).toEqual({ value });
      },
    ),
  );
});
