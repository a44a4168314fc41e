import { randomUUID } from 'node:crypto';

import { createAuthentication } from '../../src/api/authentication';
import {
  buildBearerHeader,
  createApiClient,
  readResponse,
  type ApiClient,
} from '../../src/api/client';
import type {
  CreatableType,
  CreateFieldsByType,
  RecordByType,
  RecordType,
  Schemas,
  Tokens,
} from '../../src/api/types';
import { sendMutation } from '../../src/sync/sendMutation';

export const PASSWORD = 'correct horse battery';

/** What dev.sandbox_server prints. */
type TestServer = {
  apiUrl: string;
  /** Connects a mailbox that holds the demo messages. Another username gives an empty one. */
  mailboxSettings: Schemas['MailboxConnect'];
  /** Holds one directory of .eml files per sender address. */
  sentMailDirectory: string;
};

/** An account on the test server, with a client that stands for the user's other device. */
export type TestAccount = { credentials: Schemas['Credentials']; api: ApiClient };

export function getTestServer(): TestServer {
  return JSON.parse(process.env.TEST_SERVER!);
}

export async function registerAccount(
  fields: Partial<Schemas['Registration']> = {},
): Promise<TestAccount> {
  const { apiUrl } = getTestServer();
  const body: Schemas['Registration'] = {
    email: `${randomUUID()}@minuta.example`,
    password: PASSWORD,
    displayName: 'Marta Silva',
    locale: 'en',
    timeZone: 'UTC',
    region: 'US',
    ...fields,
  };
  const credentials = await readResponse(
    createApiClient(apiUrl, fetch).POST('/auth/register', { body }),
  );
  return { credentials, api: createAccountClient(credentials) };
}

export async function createServerRecord<Type extends CreatableType>(
  { api }: TestAccount,
  type: Type,
  fields: CreateFieldsByType[Type],
): Promise<RecordByType[Type]> {
  const record = await sendMutation(api, {
    sequence: 0,
    action: 'create',
    type,
    id: fields.id ?? randomUUID(),
    fields,
    updatedAt: fields.updatedAt ?? new Date().toISOString(),
    recordTitle: '',
  });
  return record as RecordByType[Type];
}

export async function listServerRecords<Type extends RecordType>(
  { api }: TestAccount,
  type: Type,
): Promise<RecordByType[Type][]> {
  const recordsById = new Map<string, unknown>();
  // A record that a worker changes during a request moves to the next page.
  for (let cursor = 0, hasMore = true; hasMore;) {
    const page = await readResponse(api.GET('/sync', { params: { query: { cursor } } }));
    for (const change of page.changes) {
      if (change.type === type) recordsById.set(change.id, change.record);
    }
    ({ cursor, hasMore } = page);
  }
  return [...recordsById.values()].filter((record) => record !== null) as RecordByType[Type][];
}

/** Ends the login of account.credentials, as its expiry would. account.api gets a new one. */
export async function revokeLogin(account: TestAccount): Promise<void> {
  const { refreshToken, user } = account.credentials;
  const publicApi = createApiClient(getTestServer().apiUrl, fetch);
  await readResponse(publicApi.POST('/auth/logout', { headers: buildBearerHeader(refreshToken) }));
  const body = { email: user.email, password: PASSWORD };
  account.api = createAccountClient(await readResponse(publicApi.POST('/auth/login', { body })));
}

function createAccountClient(tokens: Tokens): ApiClient {
  const { apiUrl } = getTestServer();
  const authentication = createAuthentication({
    apiUrl,
    fetch,
    tokens,
    onRefresh: () => {},
    onExpiry: () => {},
  });
  return createApiClient(apiUrl, authentication.fetch);
}
