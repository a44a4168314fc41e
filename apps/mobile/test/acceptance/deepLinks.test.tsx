import { act, screen } from '@testing-library/react-native';

import { renderApp, renderSignedInApp, waitForEmptyQueue } from '../support/renderApp';
import {
  createServerRecord,
  listServerRecords,
  PASSWORD,
  registerAccount,
} from '../support/server';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { enterText, pressButton } from '../support/userActions';

const openLink = (device: TestDevice, url: string) => act(async () => device.links.openUrl(url));

function createLaunchedDevice(url: string): TestDevice {
  const device = createTestDevice();
  device.links.openUrl(url);
  return device;
}

it('leaves a way back to Today after a cold start', async () => {
  await renderSignedInApp({ device: createLaunchedDevice('minuta://forms/task') });

  await pressButton('Close');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

it('leads to Sign-in and then on to the record', async () => {
  const account = await registerAccount();
  const task = await createServerRecord(account, 'task', {
    title: 'Call Rui',
    notes: 'About the SLA',
  });
  await renderApp(createLaunchedDevice(`minuta://records/task/${task.id}`));
  await enterText('E-mail', account.credentials.user.email);
  await enterText('Password', PASSWORD);

  await pressButton('Sign in');

  expect(await screen.findByText('About the SLA')).toBeOnTheScreen();
});

it('opens a screen that needs no account while signed out', async () => {
  await renderApp(createLaunchedDevice('minuta://sign-up'));

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it("prefills a task's title without creating the task", async () => {
  const { account, device } = await renderSignedInApp();

  await openLink(device, 'minuta://forms/task?title=Call%20Rui');

  expect(await screen.findByDisplayValue('Call Rui')).toBeOnTheScreen();
  await waitForEmptyQueue();
  expect(await listServerRecords(account, 'task')).toEqual([]);
});

it("prefills the assistant's request without sending it", async () => {
  const device = createLaunchedDevice('minuta://assistant?text=add%20a%20task');

  const { account } = await renderSignedInApp({ device });

  expect(await screen.findByDisplayValue('add a task')).toBeOnTheScreen();
  expect(await listServerRecords(account, 'assistant_draft')).toEqual([]);
});

it('opens the Recorder without recording', async () => {
  const { device } = await renderSignedInApp();

  await openLink(device, 'minuta://recorder');

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  expect(device.microphone.prepareRecorder).not.toHaveBeenCalled();
});

it('keeps the input of an open form when a link opens the same form', async () => {
  const { device } = await renderSignedInApp({
    device: createLaunchedDevice('minuta://forms/task'),
  });
  await enterText('Title', 'First task');
  await openLink(device, 'minuta://forms/task?title=Second%20task');
  await screen.findByDisplayValue('Second task');

  await pressButton('Close');

  expect(await screen.findByDisplayValue('First task')).toBeOnTheScreen();
});
