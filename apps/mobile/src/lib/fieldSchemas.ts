import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { parseAmount } from './amounts';
import { completeUrl, extractHost, isDomain, isWebUrl } from './urls';
import type { Language } from '../api/types';

// Every message is one of the API's field error codes, so one translation serves both.

export const MAX_NAME_LENGTH = 120;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 100_000;

export const requiredTextSchema = z.string().trim().min(1, 'required');
export const nameSchema = requiredTextSchema.max(MAX_NAME_LENGTH, 'too_long');
export const titleSchema = requiredTextSchema.max(MAX_TITLE_LENGTH, 'too_long');
export const notesSchema = z.string().max(MAX_NOTES_LENGTH, 'too_long');
export const optionalValueSchema = z.string().nullable();

export const emailSchema = requiredTextSchema
  .toLowerCase()
  .refine(
    (text) => /^[^\s@]+@[^@]+$/.test(text) && isDomain(text.split('@')[1] ?? ''),
    'invalid_email',
  );

export const passwordSchema = z.string().min(1, 'required');
export const newPasswordSchema = z.string().min(8, 'too_short').max(256, 'too_long');

export const domainSchema = z.string().overwrite(extractHost).refine(isDomain, 'invalid_domain');

export const webUrlSchema = z
  .string()
  .overwrite(completeUrl)
  .max(2000, 'too_long')
  .refine(isWebUrl, 'invalid_url');

/** Turns blank text into null, and checks any other text with schema. */
export function allowBlank(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

/** Gives E.164. region supplies the country code of a number typed without one. */
export function createPhoneSchema(region: string | null): z.ZodType<string, string> {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  return z.string().transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
    if (phoneNumber?.isPossible()) return phoneNumber.number;
    context.addIssue('invalid_phone');
    return z.NEVER;
  });
}

/** Gives a decimal string. A blank amount is zero. */
export function createAmountSchema(language: Language): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text.trim() || '0', language);
    if ('value' in result) return result.value;
    context.addIssue(result.errorCode);
    return z.NEVER;
  });
}
