import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { renderApp, renderSignedInApp, restartApp, waitForEmptyQueue } from '../support/renderApp';
import {
  listServerRecords,
  PASSWORD,
  registerAccount,
  revokeLogin,
  type TestAccount,
} from '../support/server';
import { createTestDevice } from '../support/testDevice';
import { enterText, pressButton, setOnline } from '../support/userActions';

async function signIn({ credentials }: TestAccount, password = PASSWORD) {
  await enterText('E-mail', credentials.user.email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

it('signs up and opens the tabs', async () => {
  await renderApp();
  await pressButton('New here? Create an account');
  await enterText('Your name', 'Marta');
  await enterText('E-mail', `${randomUUID()}@minuta.example`);
  await enterText('Password', PASSWORD);

  await pressButton('Create account');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

it('reports wrong credentials', async () => {
  const account = await registerAccount();
  await renderApp();

  await signIn(account, 'wrong password');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

it('reports being offline', async () => {
  const account = await registerAccount();
  const device = createTestDevice();
  device.network.setOnline(false);
  await renderApp(device);

  await signIn(account);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

it.each([
  ['pt', 'Entrar'],
  ['es', 'Iniciar sesión'],
  ['fr', 'Sign in'],
])('shows the first screen for the system language %s', async (languageCode, expectedLabel) => {
  const device = createTestDevice();
  device.system.setRegionalSettings({ languageCodes: [languageCode] });

  await renderApp(device);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('stays signed in across an offline restart', async () => {
  const { device } = await renderSignedInApp();
  await setOnline(device, false);

  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

describe('when the login expires with a queued edit', () => {
  async function expireLogin() {
    const { account, device, services, session } = await renderSignedInApp();
    await setOnline(device, false);
    act(() => void session.createRecord('task', { title: 'Queued task' }));
    await revokeLogin(account);
    await setOnline(device, true);
    await screen.findByText(/Please sign in again/);
    return { account, services };
  }

  it('sends the edit after the next sign-in', async () => {
    const { account } = await expireLogin();

    await signIn(account);
    await screen.findByTestId('tab-bar');
    await waitForEmptyQueue();

    expect(await listServerRecords(account, 'task')).toMatchObject([{ title: 'Queued task' }]);
  });

  it('gives another account nothing of the first', async () => {
    const otherAccount = await registerAccount();
    const { services } = await expireLogin();

    await signIn(otherAccount);
    await screen.findByTestId('tab-bar');
    await waitForEmptyQueue();

    expect(services.authStore.getState().account?.session.store.getState().records.task.size).toBe(
      0,
    );
    expect(await listServerRecords(otherAccount, 'task')).toEqual([]);
  });
});
