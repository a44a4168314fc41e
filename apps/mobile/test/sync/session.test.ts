import { StorageError } from '../../src/lib/storedValues';
import { synchronizeSession } from '../../src/sync/autoSync';
import { registerAccount, revokeLogin, type TestAccount } from '../support/server';
import { openSyncClient } from '../support/syncClient';

function openClientWithStaleToken(account: TestAccount) {
  return openSyncClient({
    ...account,
    credentials: { ...account.credentials, accessToken: 'stale' },
  });
}

it('shares one refresh between concurrent requests', async () => {
  const phone = openClientWithStaleToken(await registerAccount());
  phone.createRecord('task', { title: 'Call Rui' });

  expect(await synchronizeSession(phone)).toBe(true);

  expect(phone.network.requestLog.filter((entry) => entry === 'POST /auth/refresh')).toHaveLength(
    1,
  );
});

it('keeps the login when the reply to a refresh is lost', async () => {
  const phone = openClientWithStaleToken(await registerAccount());
  phone.network.dropReplyOnce('POST /auth/refresh');

  const results = [await phone.pullChanges(), await phone.pullChanges()];

  expect(results).toEqual([false, true]);
  expect(phone.onExpiry).not.toHaveBeenCalled();
});

it('ends the login when the server refuses the refresh', async () => {
  const account = await registerAccount();
  const phone = openSyncClient(account);
  await revokeLogin(account);

  await phone.pullChanges();

  expect(phone.onExpiry).toHaveBeenCalledTimes(1);
});

it('sends nothing after it is closed', async () => {
  const phone = openSyncClient(await registerAccount());
  phone.createRecord('task', { title: 'Call Rui' });
  phone.close();

  await synchronizeSession(phone);

  expect(phone.network.requestLog).toEqual([]);
});

it('does not show an edit that could not be stored', async () => {
  const phone = openSyncClient(await registerAccount());
  jest.spyOn(phone.storage, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  expect(() => phone.createRecord('task', { title: 'Call Rui' })).toThrow(StorageError);

  expect(phone.getState().records.task.size).toBe(0);
});
