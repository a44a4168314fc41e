import { createStore, type StoreApi } from 'zustand/vanilla';

import { readResponse } from '../api/client';
import { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { Mailbox } from '../lib/mailboxSettings';
import { createStoredValue } from '../lib/storedValues';
import { CACHE_NAMESPACE } from '../sync/recordCache';
import type { Session } from '../sync/session';

export type MailboxState = {
  /** null when no mailbox is connected, and undefined until the server has answered once. */
  mailbox: Mailbox | null | undefined;
  hasRefreshFailed: boolean;
  refreshMailbox: () => Promise<void>;
  connectMailbox: (settings: Schemas['MailboxConnect']) => Promise<void>;
  disconnectMailbox: () => Promise<void>;
  /** Resolves when the sync is queued. Its items arrive through the change feed. */
  requestSync: () => Promise<void>;
};

export type MailboxStore = StoreApi<MailboxState>;

/** Caches the server's description of the mailbox, which never includes the password. */
export function createMailboxStore({ api, storage }: Session): MailboxStore {
  const storedMailbox = createStoredValue<Mailbox | null>(storage, `${CACHE_NAMESPACE}/mailbox`);

  function saveMailbox(mailbox: Mailbox | null): void {
    storedMailbox.write(mailbox);
    store.setState({ mailbox });
  }

  const store: MailboxStore = createStore<MailboxState>((set, get) => ({
    mailbox: storedMailbox.read(),
    hasRefreshFailed: false,
    async refreshMailbox() {
      const previousMailbox = get().mailbox;
      set({ hasRefreshFailed: false });
      try {
        const mailbox = await readResponse(api.GET('/mailbox')).catch(ignoreMissingMailbox);
        // A connection or disconnection that finished meanwhile is newer than this reply.
        if (get().mailbox === previousMailbox) saveMailbox(mailbox);
      } catch {
        set({ hasRefreshFailed: true });
      }
    },
    async connectMailbox(body) {
      saveMailbox(await readResponse(api.PUT('/mailbox', { body })));
    },
    async disconnectMailbox() {
      await readResponse(api.DELETE('/mailbox'));
      saveMailbox(null);
    },
    async requestSync() {
      saveMailbox(await readResponse(api.POST('/mailbox/sync')).catch(ignoreMissingMailbox));
    },
  }));
  return store;
}

function ignoreMissingMailbox(error: unknown): null {
  if (error instanceof ApiError && error.code === 'mailbox_not_connected') return null;
  throw error;
}
