import { z } from 'zod';

import { formatAmountInput } from './amounts';
import {
  createAmountSchema,
  emailSchema,
  MAX_NOTES_LENGTH,
  optionalValueSchema,
  requiredTextSchema,
} from './fieldSchemas';
import { createDealSchema, meetingSchema } from './recordSchemas';
import type { Deal, Language, Schemas } from '../api/types';

const MAX_SUBJECT_LENGTH = 998;
const DEAL_TERM_NAMES = ['stage', 'value', 'currency', 'expectedClose'] as const;

/** The fields of a deal that the assistant can change. */
export type DealTerms = Pick<Deal, (typeof DEAL_TERM_NAMES)[number]>;

function splitRecipients(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

/** Appends address to the recipients in text, in place of any name that has no address. */
export function addRecipient(text: string, address: string): string {
  const addresses = splitRecipients(text).filter((recipient) => recipient.includes('@'));
  return [...new Set([...addresses, address])].join(', ');
}

export const emailDraftSchema = z.object({
  to: z
    .string()
    .transform(splitRecipients)
    .refine((addresses) => addresses.length > 0, 'required')
    .refine((addresses) => z.array(emailSchema).safeParse(addresses).success, 'invalid_email'),
  subject: requiredTextSchema.max(MAX_SUBJECT_LENGTH, 'too_long'),
  body: requiredTextSchema.max(MAX_NOTES_LENGTH, 'too_long'),
});

export const meetingDraftSchema = meetingSchema.extend({
  contactIds: z.array(z.string()),
  companyIds: z.array(z.string()),
});

export function createDealDraftSchema(language: Language) {
  return createDealSchema(language)
    .pick({ stage: true, currency: true, expectedClose: true })
    .extend({
      dealId: optionalValueSchema.pipe(z.string('required')),
      // A blank value is one that the assistant did not understand, and must not become zero.
      value: requiredTextSchema.pipe(createAmountSchema(language)),
    });
}

/** Returns the form values of the deal as it would be after payload is applied. */
export function buildDealDraftInput(
  { stage, value, currency, expectedClose }: DealTerms,
  payload: Schemas['DealPayload'],
  language: Language,
) {
  const terms = { stage, value, currency, expectedClose, ...payload };
  return {
    ...terms,
    value: terms.value === null ? '' : formatAmountInput(terms.value, language) || '0',
  };
}

/** Returns the terms that differ from deal's, and those that replace a value in payload. */
export function selectDealChanges(
  terms: DealTerms,
  deal: DealTerms,
  payload: Schemas['DealPayload'],
): Partial<DealTerms> {
  const names = DEAL_TERM_NAMES.filter((name) => name in payload || terms[name] !== deal[name]);
  return Object.fromEntries(names.map((name) => [name, terms[name]]));
}
