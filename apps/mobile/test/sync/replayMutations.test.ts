import { synchronizeSession } from '../../src/sync/autoSync';
import {
  createServerRecord,
  listServerRecords,
  registerAccount,
  type TestAccount,
} from '../support/server';
import { openSyncClient } from '../support/syncClient';

let account: TestAccount;

beforeEach(async () => {
  account = await registerAccount();
});

async function openClientsWithTask() {
  const { id } = await createServerRecord(account, 'task', { title: 'Original' });
  const [phone, tablet] = [openSyncClient(account), openSyncClient(account)];
  await Promise.all([phone.pullChanges(), tablet.pullChanges()]);
  // The tablet's edits are later even when both happen within one millisecond.
  tablet.system.setTime(Date.now() + 1000);
  return { phone, tablet, id };
}

it('creates one record when the reply is lost twice', async () => {
  const phone = openSyncClient(account);
  phone.network.dropReplyOnce('POST /tasks');
  phone.network.dropReplyOnce('POST /tasks');
  phone.createRecord('task', { title: 'Call Rui' });

  const results = [
    await phone.replayMutations(),
    await phone.replayMutations(),
    await phone.replayMutations(),
  ];

  expect(results).toEqual([false, false, true]);
  expect(await listServerRecords(account, 'task')).toHaveLength(1);
});

it('keeps a record when the reply to its edit has headers but no body', async () => {
  const { phone, id } = await openClientsWithTask();
  phone.network.interceptOnce('PATCH /tasks', async (_request, sendRequest) => {
    const { status } = await sendRequest();
    return new Response('', { status });
  });
  phone.updateRecord('task', id, { title: 'Edited' });

  await phone.replayMutations();
  await synchronizeSession(phone);

  expect(phone.store.getState().records.task.get(id)?.title).toBe('Edited');
});

it('sends a company and its deal in order after a restart', async () => {
  const phone = openSyncClient(account);
  const companyId = phone.createRecord('company', { name: 'Alder Foods' });
  phone.createRecord('deal', { name: 'Renewal', companyId });
  phone.close();

  await openSyncClient(account, phone.storage).replayMutations();

  expect(await listServerRecords(account, 'deal')).toMatchObject([{ companyId }]);
});

it.each([
  [429, { error: { code: 'rate_limited', message: '' } }],
  [503, { error: { code: 'service_unavailable', message: '' } }],
  [403, 'Sign in to the hotel network'],
])('keeps a mutation pending after a reply with status %d', async (status, body) => {
  const phone = openSyncClient(account);
  phone.network.interceptOnce('POST /tasks', async () => Response.json(body, { status }));
  phone.createRecord('task', { title: 'Call Rui' });
  await phone.replayMutations();

  await phone.replayMutations();

  expect(await listServerRecords(account, 'task')).toHaveLength(1);
});

it('keeps an offline edit and a later edit of another field', async () => {
  const { phone, tablet, id } = await openClientsWithTask();
  phone.updateRecord('task', id, { title: 'Offline title' });
  tablet.updateRecord('task', id, { priority: 'high' });
  await tablet.replayMutations();

  await phone.replayMutations();

  expect(phone.getState().records.task.get(id)).toMatchObject({
    title: 'Offline title',
    priority: 'high',
  });
});

it('reports an edit of a record that another device deleted', async () => {
  const { phone, tablet, id } = await openClientsWithTask();
  phone.updateRecord('task', id, { title: 'Offline title' });
  tablet.deleteRecord('task', id);
  await tablet.replayMutations();

  await synchronizeSession(phone);

  expect(phone.getState().records.task.size).toBe(0);
  expect(phone.getState().mutations).toMatchObject([
    { fields: { title: 'Offline title' }, rejection: { code: 'record_deleted' } },
  ]);
});

it('does not restore a deleted record by replaying its creation', async () => {
  const phone = openSyncClient(account);
  phone.network.dropReplyOnce('POST /tasks');
  const id = phone.createRecord('task', { title: 'Call Rui' });
  await phone.replayMutations();
  await account.api.DELETE('/tasks/{id}', { params: { path: { id } } });

  await phone.replayMutations();

  expect(await listServerRecords(account, 'task')).toEqual([]);
});

it('keeps notes that lost to a later edit as a rejected mutation', async () => {
  const { phone, tablet, id } = await openClientsWithTask();
  phone.updateRecord('task', id, { notes: 'Typed offline' });
  tablet.updateRecord('task', id, { notes: 'Typed later' });
  await tablet.replayMutations();

  await phone.replayMutations();

  expect(phone.getState().mutations).toMatchObject([
    { fields: { notes: 'Typed offline' }, rejection: { code: 'notes_conflict' } },
  ]);
});

it('applies an edit from a phone whose clock is a day behind', async () => {
  const { phone, id } = await openClientsWithTask();
  phone.system.setTime(Date.now() - 86_400_000);
  phone.updateRecord('task', id, { title: 'Edited' });

  await phone.replayMutations();

  expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Edited' }]);
});

it('does not let a clock that is a day ahead outrank a later edit', async () => {
  const { phone, tablet, id } = await openClientsWithTask();
  phone.system.setTime(Date.now() + 86_400_000);
  await phone.pullChanges();
  phone.updateRecord('task', id, { title: 'Earlier' });
  tablet.updateRecord('task', id, { title: 'Later' });
  await tablet.replayMutations();

  await phone.replayMutations();

  expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Later' }]);
});

it('unlinks records that another device linked under a different id', async () => {
  const { phone, id } = await openClientsWithTask();
  const deal = await createServerRecord(account, 'deal', { name: 'Renewal' });
  const link = { fromType: 'task', fromId: id, toType: 'deal', toId: deal.id } as const;
  await createServerRecord(account, 'link', link);
  phone.deleteRecord('link', phone.createRecord('link', link));

  await phone.replayMutations();

  expect(await listServerRecords(account, 'link')).toEqual([]);
});

describe('after the server rejects a new contact', () => {
  async function rejectContact() {
    const phone = openSyncClient(account);
    const contactId = phone.createRecord('contact', { fullName: 'Rui', email: 'invalid' });
    phone.createRecord('task', { title: 'Dependent', contactId });
    phone.createRecord('task', { title: 'Independent' });
    await phone.replayMutations();
    return { phone, contactId, rejectedMutation: phone.getState().mutations[0]! };
  }

  it('sends only the mutations that do not depend on it', async () => {
    await rejectContact();

    expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Independent' }]);
  });

  it('sends the dependent mutation once the contact is corrected', async () => {
    const { phone, contactId, rejectedMutation } = await rejectContact();

    phone.correctMutation(rejectedMutation, { fullName: 'Rui', email: 'rui@alder.example' });
    await phone.replayMutations();

    expect((await listServerRecords(account, 'task'))[1]).toMatchObject({
      title: 'Dependent',
      contactId,
    });
  });

  it('sends the dependent mutation without the contact once that is discarded', async () => {
    const { phone, rejectedMutation } = await rejectContact();

    phone.discardMutation(rejectedMutation);
    await phone.replayMutations();

    expect((await listServerRecords(account, 'task'))[1]).toMatchObject({
      title: 'Dependent',
      contactId: null,
    });
  });
});
