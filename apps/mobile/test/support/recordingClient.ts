import { waitFor } from '@testing-library/react-native';

import { getTestServer, listServerRecords, registerAccount, type TestAccount } from './server';
import { createTestDevice, type TestDevice } from './testDevice';
import { readResponse } from '../../src/api/client';
import { startAppServices, type AppServices } from '../../src/state/appServices';

type Options = { account?: TestAccount; device?: TestDevice };

export type RecordingClient = Awaited<ReturnType<typeof openRecordingClient>>;

const runningServices: AppServices[] = [];

afterEach(() => runningServices.splice(0).forEach((services) => services.stop()));

/** The signed-in app without its screens. */
export async function openRecordingClient(options: Options = {}) {
  const { device = createTestDevice(), account = await registerAccount() } = options;
  const services = startAppServices(getTestServer().apiUrl, device);
  runningServices.push(services);
  services.authStore.getState().signIn(account.credentials);
  const { session, recording } = services.authStore.getState().account!;
  await session.pullChanges();
  return { account, device, services, session, recording, getState: recording.store.getState };
}

export function restartRecordingClient(client: RecordingClient): Promise<RecordingClient> {
  client.services.stop();
  return openRecordingClient(client);
}

export async function waitForUploads({ getState }: RecordingClient): Promise<void> {
  await waitFor(() => expect(getState().uploads).toEqual([]));
}

export async function listMeetingsWithAudio(account: TestAccount) {
  const meetings = await listServerRecords(account, 'meeting');
  return meetings.filter((meeting) => meeting.audioPath !== null);
}

export async function downloadAudio({ api }: TestAccount, id: string): Promise<Buffer> {
  const call = api.GET('/meetings/{id}/audio', {
    params: { path: { id } },
    parseAs: 'arrayBuffer',
  });
  return Buffer.from(await readResponse(call));
}
