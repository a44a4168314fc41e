import fc from 'fast-check';

import {
  addRecipient,
  buildDealDraftInput,
  createDealDraftSchema,
  emailDraftSchema,
  selectDealChanges,
} from '../../src/lib/draftSchemas';
import { buildRecord } from '../support/records';

describe('recipients', () => {
  const recipientsSchema = emailDraftSchema.shape.to;

  it('are read with any separator', () => {
    const address = fc.stringMatching(/^[a-z]{1,8}@[a-z]{1,8}\.example$/);
    fc.assert(
      fc.property(
        fc.array(address, { minLength: 1 }),
        fc.constantFrom(',', ', ', '; ', ' ', '\n'),
        (addresses, separator) => {
          expect(recipientsSchema.parse(addresses.join(separator))).toEqual(addresses);
        },
      ),
    );
  });

  it.each([
    [' , ', 'required'],
    ['rui@alder.example, Ana', 'invalid_email'],
  ])('%j give the error %s', (text, expectedCode) => {
    expect(recipientsSchema.safeParse(text).error?.issues).toMatchObject([
      { message: expectedCode, path: [] },
    ]);
  });

  it.each([
    ['rui@alder.example', 'rui@alder.example, ana@alder.example'],
    ['ana@alder.example', 'ana@alder.example'],
    ['Anna Lima', 'ana@alder.example'],
  ])('%j become %j when an address is added', (text, expectedText) => {
    expect(addRecipient(text, 'ana@alder.example')).toBe(expectedText);
  });
});

describe('a deal draft', () => {
  const deal = buildRecord('deal', { value: '48000.00' });

  function parseValue(value: string | null) {
    return createDealDraftSchema('pt').safeParse(
      buildDealDraftInput(deal, { dealId: deal.id, value }, 'pt'),
    );
  }

  it.each(['0.00', '1234.56', '50000.00'])('keeps the value %s through its form', (value) => {
    expect(parseValue(value).data?.value).toBe(value);
  });

  it('requires a value that the assistant did not understand', () => {
    expect(parseValue(null).error?.issues).toMatchObject([{ message: 'required' }]);
  });

  it("omits the terms that equal the deal's", () => {
    expect(selectDealChanges({ ...deal, stage: 'won' }, deal, { dealId: deal.id })).toEqual({
      stage: 'won',
    });
  });

  it('overwrites a requested change that the user reverted', () => {
    expect(selectDealChanges(deal, deal, { dealId: deal.id, stage: 'won' })).toEqual({
      stage: 'lead',
    });
  });
});
