import { act, fireEvent, screen } from '@testing-library/react-native';

import { readResponse } from '../../src/api/client';
import {
  connectEmptyMailbox,
  DISCONNECTING_RECIPIENT,
  listSentMessages,
  REFUSED_RECIPIENT,
} from '../support/mailbox';
import { renderSignedInApp } from '../support/renderApp';
import { registerAccount, type TestAccount } from '../support/server';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { enterText, openTab, pressButton } from '../support/userActions';

const DRAFT_REQUEST_PREFIX = 'POST /assistant/drafts';

let account: TestAccount;
let device: TestDevice;

beforeEach(async () => {
  account = await registerAccount();
  device = createTestDevice();
  await connectEmptyMailbox(account);
});

async function requestEmail(address = 'ana@alder.example') {
  await renderSignedInApp({ account, device });
  await openTab('Assistant');
  const request = `send an e-mail to ${address} about the offer saying the proposal is ready`;
  await enterText('Your request', request);
  await pressButton('Send');
  await screen.findByText('Draft');
}

it('delivers one message for a double tap whose reply is lost', async () => {
  await requestEmail();
  device.network.dropReplyOnce(DRAFT_REQUEST_PREFIX);
  const confirmButton = screen.getByRole('button', { name: 'Confirm' });

  await act(async () => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await screen.findByText('Sent');
  expect(listSentMessages(account)).toEqual([expect.stringContaining('proposal is ready')]);
});

it('keeps the text of a failed message and names the reason', async () => {
  await requestEmail(REFUSED_RECIPIENT);

  await pressButton('Confirm');

  expect(await screen.findByText(/An address was refused/)).toBeOnTheScreen();
  expect(screen.getByText(/^the proposal is ready/i)).toBeOnTheScreen();
});

it('sends a corrected message on "Send again"', async () => {
  await requestEmail(REFUSED_RECIPIENT);
  await pressButton('Confirm');
  await screen.findByText('Failed');
  await pressButton('Edit');
  await enterText('To', 'rui@alder.example');
  await pressButton('Save');

  await pressButton('Send again');

  await screen.findByText('Sent');
  expect(listSentMessages(account)).toEqual([expect.stringContaining('To: rui@alder.example')]);
});

it('asks before repeating a message that may have arrived', async () => {
  await requestEmail(DISCONNECTING_RECIPIENT);
  await pressButton('Confirm');
  device.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Send again');

  expect(device.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(device.network.requestLog.filter((entry) => entry.endsWith('/confirm'))).toHaveLength(1);
});

it('leads to connecting a mailbox when it was disconnected on another device', async () => {
  await requestEmail();
  device.network.interceptOnce(DRAFT_REQUEST_PREFIX, async (_request, sendRequest) => {
    await readResponse(account.api.DELETE('/mailbox'));
    return sendRequest();
  });
  await pressButton('Confirm');

  await pressButton('Connect mailbox');

  expect(await screen.findByLabelText('Mailbox password')).toBeOnTheScreen();
});
