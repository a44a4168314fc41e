import fc from 'fast-check';

import { WEIGHTED_ACTIONS } from './actions';
import {
  createSimulatedClient,
  type AcknowledgedEdit,
  type ExecutedWrite,
  type SimulatedClient,
} from './simulatedClient';
import { readResponse } from '../../../src/api/client';
import type { RecordType, SyncedRecord } from '../../../src/api/types';
import { createEmptyRecords, type Records } from '../../../src/lib/records';
import { isRejected, type RejectedMutation } from '../../../src/sync/rejections';
import type { SyncState } from '../../../src/sync/syncStore';
import { createServerRecord, registerAccount, type TestAccount } from '../server';

const CLIENT_COUNT = 3;
const ACTION_COUNT = 250;
const NEXT_STEP_COUNT = 4;
const MAX_PICKS_PER_ACTION = 5;

export type SimulationResult = {
  /** The edits of one client are in the order in which it made them. */
  edits: AcknowledgedEdit[];
  writes: ExecutedWrite[];
  /** The edits that a client listed for its user as not saved. */
  rejections: RejectedMutation[];
  clientStates: SyncState[];
  serverRecords: Records;
};

/** seed determines the actions. The timing of requests and of the app's retries is real. */
export async function runSimulation(seed: number): Promise<SimulationResult> {
  const account = await registerAccountWithSteps();
  const clients = Array.from({ length: CLIENT_COUNT }, (_, clientIndex) =>
    createSimulatedClient(account, clientIndex),
  );
  const pickItem = createItemPicker(seed);
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    const client = pickItem(clients);
    const otherClient = pickItem(clients.filter((other) => other !== client));
    const runAction = pickItem(WEIGHTED_ACTIONS);
    await runAction({ client, otherClient, uniqueText: `Action ${actionIndex}`, pickItem });
  }

  const rejections = (await Promise.all(clients.map(drainQueue))).flat();
  await Promise.all(clients.map((client) => client.getSession().pullChanges()));
  clients.forEach((client) => client.getSession().close());
  return {
    edits: clients.flatMap((client) => client.edits),
    writes: clients.flatMap((client) => client.writes),
    rejections,
    clientStates: clients.map((client) => client.getState()),
    serverRecords: await loadServerRecords(account),
  };
}

function createItemPicker(seed: number) {
  const numRuns = ACTION_COUNT * MAX_PICKS_PER_ACTION;
  const randomNumbers = fc.sample(fc.nat(), { seed, numRuns, unbiased: true });
  return <Item>(items: readonly Item[]): Item => items[randomNumbers.pop()! % items.length]!;
}

async function registerAccountWithSteps(): Promise<TestAccount> {
  const account = await registerAccount();
  const { id: meetingId } = await createServerRecord(account, 'meeting', {
    title: 'Pricing call',
    startsAt: '2027-01-11T10:00:00Z',
  });
  for (let stepIndex = 0; stepIndex < NEXT_STEP_COUNT; stepIndex += 1) {
    await createServerRecord(account, 'next_step', { title: `Step ${stepIndex}`, meetingId });
  }
  return account;
}

/** Sends the whole queue, and discards and returns the mutations that the server rejected. */
async function drainQueue(client: SimulatedClient): Promise<RejectedMutation[]> {
  client.conditions.isOnline = true;
  await client.getSession().replayMutations();
  const rejections = client.getState().mutations.filter(isRejected);
  if (rejections.length === 0) return [];
  // Discarding a creation unblocks the mutations that depended on it.
  rejections.forEach(client.getSession().discardMutation);
  return [...rejections, ...(await drainQueue(client))];
}

async function loadServerRecords({ api }: TestAccount): Promise<Records> {
  const records: Record<RecordType, Map<string, SyncedRecord>> = createEmptyRecords();
  const { changes } = await readResponse(api.GET('/sync'));
  for (const { type, id, record } of changes) if (record) records[type].set(id, record);
  return records as Records;
}
