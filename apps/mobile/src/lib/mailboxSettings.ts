import { z } from 'zod';

import { allowBlank, emailSchema, passwordSchema, requiredTextSchema } from './fieldSchemas';
import type { Schemas } from '../api/types';

export type Mailbox = Schemas['Mailbox'];
export type MailErrorCode = NonNullable<Mailbox['errorCode']>;
export type MailProtocol = 'imap' | 'smtp';

const MAX_PORT = 65_535;

const portSchema = requiredTextSchema
  .regex(/^\d+$/, 'invalid')
  .transform(Number)
  .pipe(z.number().min(1, 'out_of_range').max(MAX_PORT, 'out_of_range'));
const securitySchema = z.enum(['tls', 'starttls']);

export const mailboxSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  username: allowBlank(z.string()),
  imapHost: requiredTextSchema,
  imapPort: portSchema,
  imapSecurity: securitySchema,
  smtpHost: requiredTextSchema,
  smtpPort: portSchema,
  smtpSecurity: securitySchema,
});

export type MailboxInput = z.input<typeof mailboxSchema>;

const MESSAGE_ERROR_CODES: MailErrorCode[] = [
  'recipient_refused',
  'message_refused',
  'delivery_unknown',
];

/** Returns whether code concerns the mailbox's settings rather than one message. */
export function isSettingsError(code: MailErrorCode | null): boolean {
  return code !== null && !MESSAGE_ERROR_CODES.includes(code);
}
