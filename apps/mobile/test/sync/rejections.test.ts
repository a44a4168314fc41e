import type { CreateFieldsByType, LinkableType, UpdateFieldsByType } from '../../src/api/types';
import { findResolution, isRejected, recreateRecord } from '../../src/sync/rejections';
import { createServerRecord, listServerRecords, registerAccount } from '../support/server';
import { openSyncClient } from '../support/syncClient';

/** Replays edits of a record that another device has deleted. */
async function rejectEdits<Type extends LinkableType>(
  type: Type,
  fields: CreateFieldsByType[Type],
  edits: UpdateFieldsByType[Type][],
) {
  const account = await registerAccount();
  const { id } = await createServerRecord(account, type, fields);
  const client = openSyncClient(account);
  await client.pullChanges();
  edits.forEach((edit) => client.updateRecord(type, id, edit));

  const otherClient = openSyncClient(account);
  otherClient.deleteRecord(type, id);
  await otherClient.replayMutations();
  await client.replayMutations();
  return { account, client, mutation: client.getState().mutations.find(isRejected)! };
}

it.each([
  ['project', { name: 'Launch' }],
  ['deal', { name: 'Renewal' }],
  ['company', { name: 'Alder Foods' }],
  ['contact', { fullName: 'Rui Costa' }],
  ['meeting', { title: 'Pricing call', startsAt: '2027-01-11T10:00:00.000Z' }],
] as const)('recreates a deleted %s with the typed notes', async (type, fields) => {
  const { account, client, mutation } = await rejectEdits(type, fields, [{ notes: 'Typed' }]);

  recreateRecord(client, mutation, type);
  await client.replayMutations();

  expect(await listServerRecords(account, type)).toMatchObject([{ notes: 'Typed' }]);
});

it('merges several rejected edits of one record into one new record', async () => {
  const edits = [{ notes: 'Typed' }, { title: 'Renamed' }];
  const { account, client, mutation } = await rejectEdits('task', { title: 'Draft' }, edits);

  recreateRecord(client, mutation, 'task');
  await client.replayMutations();

  expect(await listServerRecords(account, 'task')).toMatchObject([
    { title: 'Renamed', notes: 'Typed' },
  ]);
  expect(client.getState().mutations).toEqual([]);
});

it('offers no new record for an edit without typed text', async () => {
  const { client, mutation } = await rejectEdits('task', { title: 'Draft' }, [{ status: 'done' }]);

  expect(findResolution(mutation, client.getState())).toBeNull();
});
