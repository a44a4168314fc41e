import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTestServer, type TestAccount } from './server';
import { readResponse } from '../../src/api/client';
import type { InboxItem, Schemas } from '../../src/api/types';

/** The test SMTP server refuses this address. */
export const REFUSED_RECIPIENT = 'refused@failure.example';
/** The test SMTP server accepts mail for this address, and disconnects before it answers. */
export const DISCONNECTING_RECIPIENT = 'disconnect@failure.example';

/** Connects an empty mailbox whose address is the account's own. */
export async function connectEmptyMailbox({ api, credentials }: TestAccount): Promise<void> {
  const body = { ...getTestServer().mailboxSettings, email: credentials.user.email };
  await readResponse(api.PUT('/mailbox', { body }));
}

/** Connects the mailbox with the demo messages, and sends from the account's own address. */
export async function connectDemoMailbox({ api, credentials }: TestAccount): Promise<void> {
  const settings = getTestServer().mailboxSettings;
  const body = { ...settings, email: credentials.user.email, username: settings.email };
  await readResponse(api.PUT('/mailbox', { body }));
}

/** Returns the source of each message that the SMTP server received from the account's address. */
export function listSentMessages({ credentials }: TestAccount): string[] {
  const directory = join(getTestServer().sentMailDirectory, credentials.user.email);
  if (!existsSync(directory)) return [];
  return readdirSync(directory).map((name) => readFileSync(join(directory, name), 'utf8'));
}

export function createInboxItem(
  { api }: TestAccount,
  fields: Partial<Schemas['InboxItemCreate']> = {},
): Promise<InboxItem> {
  const body = {
    sender: 'Rui Costa',
    senderAddress: 'rui@alder.example',
    subject: 'Renewal terms',
    snippet: 'The volumes look right.',
    body: 'The volumes look right. Could you add the payment terms?',
    ...fields,
  };
  return readResponse(api.POST('/inbox', { body }));
}
