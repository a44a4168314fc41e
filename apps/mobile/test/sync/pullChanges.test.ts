import { createServerRecord, registerAccount } from '../support/server';
import { openSyncClient } from '../support/syncClient';

/** Returns a phone that has cached a task, of which the server has a newer version. */
async function openStaleClient() {
  const account = await registerAccount();
  const { id } = await createServerRecord(account, 'task', { title: 'Original' });
  const phone = openSyncClient(account);
  await phone.pullChanges();
  await account.api.PATCH('/tasks/{id}', { params: { path: { id } }, body: { priority: 'high' } });
  return { account, phone, id };
}

function replayDuringNextPull(phone: ReturnType<typeof openSyncClient>) {
  phone.network.interceptOnce('GET /sync', async (_request, sendRequest) => {
    const response = await sendRequest();
    await phone.replayMutations();
    return response;
  });
}

it('shows a pending edit on top of a pulled change', async () => {
  const { phone, id } = await openStaleClient();
  phone.updateRecord('task', id, { title: 'Pending' });

  await phone.pullChanges();

  expect(phone.getState().records.task.get(id)).toMatchObject({
    title: 'Pending',
    priority: 'high',
  });
});

it('loads the cached records after a restart without a request', async () => {
  const { account, phone, id } = await openStaleClient();

  const restartedPhone = openSyncClient(account, phone.storage);

  expect(restartedPhone.getState().records.task.get(id)?.title).toBe('Original');
});

it('does not replace a record with an older version from a slow feed page', async () => {
  const { phone, id } = await openStaleClient();
  phone.updateRecord('task', id, { title: 'Newer' });
  replayDuringNextPull(phone);

  await phone.pullChanges();

  expect(phone.getState().records.task.get(id)?.title).toBe('Newer');
});

it('does not restore a deleted record from a slow feed page', async () => {
  const { phone, id } = await openStaleClient();
  phone.deleteRecord('task', id);
  replayDuringNextPull(phone);

  await phone.pullChanges();

  expect(phone.getState().records.task.has(id)).toBe(false);
});

it('reads every page of the feed', async () => {
  const account = await registerAccount();
  await createServerRecord(account, 'task', { title: 'First' });
  await createServerRecord(account, 'task', { title: 'Second' });
  const phone = openSyncClient(account);
  phone.network.interceptOnce('GET /sync', ({ url, headers }) =>
    fetch(`${url}&limit=1`, { headers }),
  );

  await phone.pullChanges();

  expect(phone.getState().records.task.size).toBe(2);
});
