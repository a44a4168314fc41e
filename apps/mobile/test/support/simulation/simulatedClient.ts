import type { SyncedRecord } from '../../../src/api/types';
import type { Mutation } from '../../../src/sync/mutations';
import type { Session } from '../../../src/sync/session';
import { createMemoryStorage } from '../device/storage';
import type { TestAccount } from '../server';
import { openSyncClient } from '../syncClient';

export type Fields = Record<string, unknown>;

/** An edit that the app stored and showed to its user. */
export type AcknowledgedEdit = Mutation & {
  clientIndex: number;
  /** The true time of the edit. updatedAt comes from the client's skewed clock. */
  realTimeMs: number;
  /** The record as the user saw it just before the edit. */
  seenRecord?: Fields;
};

/** A creation or update that the server accepted, whether or not its reply reached the app. */
export type ExecutedWrite = { fields: Fields; storedRecord: SyncedRecord };

/** Runs after the server executed request and before the app receives the reply. */
type ReplyHook = (request: Request) => Promise<unknown>;

export type SimulatedClient = ReturnType<typeof createSimulatedClient>;

/** A phone whose storage, clock and connection outlast restarts of its sync session. */
export function createSimulatedClient(account: TestAccount, clientIndex: number) {
  const storage = createMemoryStorage();
  const edits: AcknowledgedEdit[] = [];
  const writes: ExecutedWrite[] = [];
  const conditions = { isOnline: true, clockSkewMs: 0 };
  let replyHook: ReplyHook | undefined;
  let session = openSession();

  function openSession(): Session {
    const client = openSyncClient(account, storage);
    const sendRequest = client.network.fetch;
    client.system.setTime(Date.now() + conditions.clockSkewMs);
    client.network.fetch = async (request, init) => {
      client.network.setOnline(conditions.isOnline);
      const response = await sendRequest(request.clone(), init);
      if (response.ok && ['POST', 'PATCH'].includes(request.method)) {
        writes.push({ fields: await request.json(), storedRecord: await response.clone().json() });
      }
      const hook = replyHook;
      replyHook = undefined;
      await hook?.(request);
      return response;
    };
    return client;
  }

  return {
    edits,
    writes,
    /** A new clockSkewMs takes effect in restartSession. */
    conditions,
    getSession: () => session,
    getState: () => session.store.getState(),
    restartSession(): void {
      session.close();
      session = openSession();
    },
    /** Calls queueMutation, which must queue exactly one mutation, and adds that to edits. */
    makeEdit(queueMutation: (session: Session) => void): void {
      const { records } = session.store.getState();
      const realTimeMs = Date.now();
      queueMutation(session);
      const mutation = session.store.getState().mutations.at(-1)!;
      const seenRecord = records[mutation.type].get(mutation.id);
      edits.push({ ...mutation, clientIndex, realTimeMs, seenRecord });
    },
    /** Calls sendRequests, and applies hook to the first reply. */
    async interceptReply(hook: ReplyHook, sendRequests: () => Promise<unknown>): Promise<void> {
      replyHook = hook;
      await sendRequests();
      replyHook = undefined;
    },
  };
}
