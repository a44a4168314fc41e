import { render, screen, waitFor } from '@testing-library/react-native';

import { getTestServer, registerAccount, type TestAccount } from './server';
import { createTestDevice, type TestDevice } from './testDevice';
import { App } from '../../App';
import type { Device } from '../../src/device/Device';
import { startAppServices, type AppServices } from '../../src/state/appServices';

type Options = {
  account?: TestAccount;
  device?: TestDevice;
  /** Replaces capabilities of device, for a test of a real adapter. */
  adapters?: Partial<Device>;
};

let runningServices: AppServices | undefined;

// Replies and socket events from a real server update the screen outside of any act() call.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(() => runningServices?.stop());

function startServices(device: Device): AppServices {
  runningServices = startAppServices(getTestServer().apiUrl, device);
  return runningServices;
}

async function renderServices(services: AppServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

/** Launches the app against the test server, in whatever state device has stored. */
export async function renderApp(device: Device = createTestDevice()): Promise<AppServices> {
  const services = startServices(device);
  await renderServices(services);
  return services;
}

/** Launches the app signed in, on Today, with the account's records already synchronized. */
export async function renderSignedInApp(options: Options = {}) {
  const { device = createTestDevice(), account = await registerAccount(), adapters } = options;
  const services = startServices({ ...device, ...adapters });
  services.authStore.getState().signIn(account.credentials);
  const { session } = services.authStore.getState().account!;
  await session.pullChanges();
  await renderServices(services);
  return { account, device, services, session };
}

/** Ends the running app and launches it again on device. */
export async function restartApp(device: Device): Promise<AppServices> {
  screen.unmount();
  runningServices?.stop();
  return renderApp(device);
}

export async function waitForEmptyQueue(): Promise<void> {
  const { session } = runningServices!.authStore.getState().account!;
  await waitFor(() => expect(session.store.getState().mutations).toEqual([]));
}
