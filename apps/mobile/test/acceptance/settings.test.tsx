import { act, screen, waitFor } from '@testing-library/react-native';

import { readResponse } from '../../src/api/client';
import { renderApp, renderSignedInApp, restartApp } from '../support/renderApp';
import { PASSWORD, registerAccount } from '../support/server';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { enterText, pressButton, pressControl, setOnline } from '../support/userActions';

async function renderSettings() {
  const app = await renderSignedInApp();
  await pressButton('Settings');
  return { ...app, recording: app.services.authStore.getState().account!.recording };
}

describe('language', () => {
  async function switchToSpanish(): Promise<void> {
    await pressButton('Language');
    await pressControl('radio', 'Español');
  }

  it('changes the labels of every open screen at once (acceptance check 10)', async () => {
    await renderSettings();

    await switchToSpanish();

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cerrar sesión' })).toBeOnTheScreen();
    expect(screen.getByTestId('tab-bar', { includeHiddenElements: true })).toHaveTextContent(
      /Hoy.*Reuniones.*Asistente.*Trabajo.*Bandeja/,
    );
  });

  it('keeps the language across a restart', async () => {
    const { device } = await renderSettings();
    await switchToSpanish();

    await restartApp(device);

    expect(screen.getByRole('tab', { name: 'Hoy' })).toBeSelected();
  });

  it("returns to the phone's language", async () => {
    await renderSettings();
    await switchToSpanish();

    await pressButton('Idioma');
    await pressControl('radio', 'El del teléfono');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

it('saves a new name', async () => {
  const { account } = await renderSettings();
  await pressButton('Marta Silva');
  await enterText('Your name', 'Marta Costa');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Marta Costa' });
  expect((await readResponse(account.api.GET('/account'))).displayName).toBe('Marta Costa');
});

it('changes the password', async () => {
  const { account, services } = await renderSettings();
  const body = { email: account.credentials.user.email, password: 'another long password' };
  await pressButton('Change password');
  await enterText('Current password', PASSWORD);
  await enterText('New password', body.password);

  await pressButton('Save');

  await screen.findByText('Password changed.');
  expect((await services.publicApi.POST('/auth/login', { body })).response.status).toBe(200);
});

async function exportAccount(device: TestDevice): Promise<void> {
  await pressButton('Export everything');
  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
}

it('hands the export to the share sheet', async () => {
  const { device } = await renderSettings();

  await exportAccount(device);

  const { name, bytes } = device.sharing.sharedFiles[0]!;
  expect(name).toMatch(/^minuta-[\d-]{10}\.zip$/);
  expect(Buffer.from(bytes).toString('latin1')).toContain('csv/contacts.csv');
});

it('does not share a truncated export', async () => {
  const { device } = await renderSettings();
  device.network.interceptOnce('GET /account/export', async (_request, sendRequest) => {
    const response = await sendRequest();
    const archive = await response.arrayBuffer();
    return new Response(archive.slice(0, -1), { headers: response.headers });
  });

  await pressButton('Export everything');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(device.sharing.sharedFiles).toEqual([]);
});

describe('sign-out', () => {
  const getDialogMessage = ({ dialogs }: TestDevice) =>
    dialogs.requestConfirmation.mock.lastCall?.[0].message;

  it('warns of unsent edits and recordings', async () => {
    const { device, session, recording } = await renderSettings();
    await setOnline(device, false);
    await act(() => recording.startRecording());
    await act(() => recording.stopRecording());
    const editCount = session.store.getState().mutations.length;

    await pressButton('Sign out');

    expect(getDialogMessage(device)).toMatch(
      new RegExp(`^${editCount} change.* 1 recording hasn't been sent`),
    );
  });

  it('warns of a running recording', async () => {
    const { device, recording } = await renderSettings();
    await act(() => recording.startRecording());

    await pressButton('Sign out');

    expect(getDialogMessage(device)).toContain('A recording is running and will stop.');
  });

  it('stays signed in when the user cancels', async () => {
    const { device, session } = await renderSettings();
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Sign out');

    expect(session.signal.aborted).toBe(false);
  });
});

describe('account deletion', () => {
  const DELETED_MESSAGE = 'Your account and its data were deleted.';

  async function deleteAccount(password = PASSWORD): Promise<void> {
    await pressButton('Delete account');
    await enterText('Password', password);
    await pressButton('Delete my account');
  }

  it('keeps the account for a wrong password', async () => {
    await renderSettings();

    await deleteAccount('wrong password');

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });

  it("clears the account's storage, audio and exports from the phone", async () => {
    const { device, session, recording } = await renderSettings();
    await exportAccount(device);
    await act(() => recording.startRecording());

    await deleteAccount();

    await screen.findByText(DELETED_MESSAGE);
    expect(session.storage.getAllKeys()).toEqual([]);
    expect(device.audioFiles.contentsByPath.size).toBe(0);
    expect(device.sharing.sharedFiles).toEqual([]);
  });

  it('finishes when the closed socket ends the session before the reply', async () => {
    const { device, session } = await renderSettings();
    const sessionEnd = new Promise((resolve) => session.signal.addEventListener('abort', resolve));
    device.network.interceptOnce('DELETE /account', async (_request, sendRequest) => {
      const response = await sendRequest();
      await sessionEnd;
      return response;
    });

    await deleteAccount();

    await screen.findByText(DELETED_MESSAGE);
    expect(screen.queryByText(/Please sign in again/)).toBeNull();
  });

  it('finishes when the reply is lost', async () => {
    const { device } = await renderSettings();
    device.network.dropReplyOnce('DELETE /account');

    await deleteAccount();

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('before sign-in', () => {
  it('requests a reset link for the address that was typed', async () => {
    await renderApp();
    await enterText('E-mail', 'marta@minuta.example');
    await pressButton('Forgot password?');

    await pressButton('Send link');

    expect(await screen.findByText(/If marta@minuta.example has an account/)).toBeOnTheScreen();
  });

  it("signs in with the hosted login's tokens", async () => {
    const { user, ...tokens } = (await registerAccount()).credentials;
    const device = createTestDevice();
    device.hostedLogin.requestTokens.mockResolvedValue(tokens);
    await renderApp(device);

    await pressButton('Sign in with your browser');

    await pressButton('Settings');
    expect(await screen.findByText(user.email)).toBeOnTheScreen();
  });
});
