import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readResponse } from '../../src/api/client';
import { connectEmptyMailbox } from '../support/mailbox';
import { renderSignedInApp } from '../support/renderApp';
import { getTestServer, registerAccount, type TestAccount } from '../support/server';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { enterText, openTab, pressButton, pressControl } from '../support/userActions';

let account: TestAccount;
let device: TestDevice;

beforeEach(async () => {
  account = await registerAccount();
  device = createTestDevice();
});

async function openMailboxForm() {
  const { session } = await renderSignedInApp({ account, device });
  await openTab('Inbox');
  await pressButton('Connect mailbox');
  return session;
}

async function enterTestServerSettings() {
  const { email, password, imapHost, imapPort, smtpHost, smtpPort } =
    getTestServer().mailboxSettings;
  await enterText('E-mail address', email);
  await enterText('Mailbox password', password);
  await enterText('IMAP server', imapHost);
  await enterText('IMAP port', String(imapPort));
  await enterText('SMTP server', smtpHost);
  await enterText('SMTP port', String(smtpPort));
  selectSmtpSecurity('STARTTLS');
}

function selectSmtpSecurity(label: string) {
  const [, smtpOption] = screen.getAllByText(label);
  fireEvent.press(smtpOption!);
}

it('prefills the servers from the address', async () => {
  await openMailboxForm();

  await enterText('E-mail address', 'marta@gmail.com');

  expect(screen.getByLabelText('IMAP server')).toHaveDisplayValue('imap.gmail.com');
});

it("keeps a chosen provider's servers when the address changes", async () => {
  await openMailboxForm();
  await pressButton('Provider: Other');
  await pressControl('radio', 'Fastmail');

  await enterText('E-mail address', 'marta@alder.example');

  expect(screen.getByLabelText('SMTP server')).toHaveDisplayValue('smtp.fastmail.com');
});

it('connects and shows its mail', async () => {
  await openMailboxForm();
  await enterTestServerSettings();
  await pressButton('Test and connect');
  await screen.findByText('Connected');

  await pressButton('Close');

  expect(await screen.findByText('Question about delivery')).toBeOnTheScreen();
  expect(device.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

it('does not store the password on the phone', async () => {
  const { storage } = await openMailboxForm();
  await enterTestServerSettings();

  await pressButton('Test and connect');

  await screen.findByText('Connected');
  const storedText = storage
    .getAllKeys()
    .map((key) => storage.getString(key))
    .join();
  expect(storedText).not.toContain(getTestServer().mailboxSettings.password);
});

it('reports a password that both servers refuse once', async () => {
  await openMailboxForm();
  await enterTestServerSettings();
  await enterText('Mailbox password', 'wrong password');

  await pressButton('Test and connect');

  expect(
    await screen.findByText(/^Receiving \(IMAP\) and sending \(SMTP\): The password was refused/),
  ).toBeOnTheScreen();
});

it('names the one server that failed', async () => {
  await openMailboxForm();
  await enterTestServerSettings();
  selectSmtpSecurity('SSL/TLS');

  await pressButton('Test and connect');

  expect(
    await screen.findByText(/^Sending \(SMTP\): A secure connection failed/),
  ).toBeOnTheScreen();
});

it('disconnects after a confirmation', async () => {
  await connectEmptyMailbox(account);
  device.links.openUrl('minuta://settings/mailbox');
  await renderSignedInApp({ account, device });

  await pressButton('Disconnect');

  expect(device.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  await waitFor(() =>
    expect(readResponse(account.api.GET('/mailbox'))).rejects.toMatchObject({
      code: 'mailbox_not_connected',
    }),
  );
});
