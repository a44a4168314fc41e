import { randomBytes } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import {
  downloadAudio,
  listMeetingsWithAudio,
  openRecordingClient,
  restartRecordingClient,
  waitForUploads,
  type RecordingClient,
} from '../support/recordingClient';
import { listServerRecords, registerAccount } from '../support/server';

const FIRST_CHUNK_BYTES = 64 * 1024;
// The server cannot decode these bytes, so it serves them back unchanged.
const CONTENT = randomBytes(5 * FIRST_CHUNK_BYTES);
const STARTS_AT = '2027-01-08T10:00:00.000Z';

function enqueueMeeting({ session }: RecordingClient, title = 'Pricing call'): string {
  return session.createRecord('meeting', { title, startsAt: STARTS_AT });
}

async function recordContent({ recording, device }: RecordingClient, meetingId: string) {
  const { contentsByPath } = device.audioFiles;
  await recording.startRecording(meetingId);
  for (const path of contentsByPath.keys()) contentsByPath.set(path, CONTENT);
  await recording.stopRecording();
}

/** Returns an offline client with a queued meeting and a queued upload of CONTENT. */
async function recordOffline(title?: string) {
  const client = await openRecordingClient();
  const { network, audioFiles } = client.device;
  network.setOnline(false);
  const meetingId = enqueueMeeting(client, title);
  await recordContent(client, meetingId);
  return {
    ...client,
    network,
    audioFiles,
    meetingId,
    chunkRequest: `POST /meetings/${meetingId}/audio`,
  };
}

async function completeUploads(client: RecordingClient): Promise<void> {
  client.device.network.setOnline(true);
  await waitForUploads(client);
}

async function expectContentOnServer({ account }: RecordingClient, meetingId: string) {
  expect(CONTENT.equals(await downloadAudio(account, meetingId))).toBe(true);
}

it('delivers identical bytes in several chunks', async () => {
  const client = await recordOffline();

  await completeUploads(client);

  const chunkRequests = client.network.requestLog.filter((entry) => entry === client.chunkRequest);
  expect(chunkRequests.length).toBeGreaterThan(1);
  await expectContentOnServer(client, client.meetingId);
});

it('deletes the file after the server acknowledged it', async () => {
  const client = await recordOffline();

  await completeUploads(client);

  expect(client.audioFiles.contentsByPath.size).toBe(0);
});

it("sends the meeting's queued edits before its audio", async () => {
  const client = await recordOffline();
  client.session.updateRecord('meeting', client.meetingId, { language: 'pt' });

  await completeUploads(client);

  const requests = client.network.requestLog.filter((entry) => entry.includes('/meetings'));
  expect(requests.slice(0, 4)).toEqual([
    'POST /meetings',
    `PATCH /meetings/${client.meetingId}`,
    `PATCH /meetings/${client.meetingId}`,
    client.chunkRequest,
  ]);
});

it('resumes after a lost reply', async () => {
  const client = await recordOffline();
  client.network.dropReplyOnce(client.chunkRequest);

  await completeUploads(client);

  await expectContentOnServer(client, client.meetingId);
});

it('stores the audio once when the last reply is lost', async () => {
  const client = await openRecordingClient();
  const meetingId = enqueueMeeting(client);
  client.device.network.dropReplyOnce(`POST /meetings/${meetingId}/audio`);
  await client.recording.startRecording(meetingId);

  await client.recording.stopRecording();
  await waitForUploads(client);

  expect(await listServerRecords(client.account, 'meeting')).toMatchObject([
    { id: meetingId, audioPath: expect.any(String) },
  ]);
});

it('continues from the acknowledged offset after a restart', async () => {
  const client = await recordOffline();
  client.network.interceptOnce(client.chunkRequest, (_request, sendRequest) => {
    client.network.setOnline(false);
    return sendRequest();
  });
  client.network.setOnline(true);
  await waitFor(() => expect(client.getState().uploads).toMatchObject([{ percent: 20 }]));
  const readChunk = jest.spyOn(client.audioFiles, 'readChunk');

  await completeUploads(await restartRecordingClient(client));

  const offsets = readChunk.mock.calls.map(([, offset]) => offset);
  expect(Math.min(...offsets)).toBe(FIRST_CHUNK_BYTES);
  await expectContentOnServer(client, client.meetingId);
});

it('keeps chunks small on a slow link', async () => {
  const client = await recordOffline();
  const { system } = client.device;
  const { readChunk } = client.audioFiles;
  const byteCounts: number[] = [];
  client.audioFiles.readChunk = (path, offset, byteCount) => {
    byteCounts.push(byteCount);
    system.setTime(system.getTimeMs() + 20_000);
    return readChunk(path, offset, byteCount);
  };

  await completeUploads(client);

  expect(Math.max(...byteCounts)).toBe(FIRST_CHUNK_BYTES);
});

it('sends a chunk again after a checksum mismatch', async () => {
  const client = await openRecordingClient();
  const meetingId = enqueueMeeting(client);
  const { readChunk } = client.device.audioFiles;
  jest.spyOn(client.device.audioFiles, 'readChunk').mockImplementationOnce(async (...range) => ({
    ...(await readChunk(...range)),
    sha256: '0'.repeat(64),
  }));

  await recordContent(client, meetingId);
  await waitForUploads(client);

  await expectContentOnServer(client, meetingId);
});

it('keeps both of two recordings for one meeting', async () => {
  const client = await recordOffline();
  await recordContent(client, client.meetingId);

  await completeUploads(client);

  expect(await listMeetingsWithAudio(client.account)).toHaveLength(2);
});

describe('when the server does not have the meeting', () => {
  async function expectRecoveredMeeting({ account }: RecordingClient) {
    expect(await listMeetingsWithAudio(account)).toMatchObject([{ title: 'Recovered recording' }]);
  }

  it('delivers the audio after the creation was rejected', async () => {
    const client = await recordOffline('x'.repeat(201));

    await completeUploads(client);

    await expectRecoveredMeeting(client);
  });

  it('delivers the audio after the creation was discarded', async () => {
    const client = await recordOffline();
    client.session.discardMutation(client.session.store.getState().mutations[0]!);

    await completeUploads(client);

    await expectRecoveredMeeting(client);
  });

  it('delivers the audio after the meeting was deleted', async () => {
    const client = await recordOffline();
    client.session.deleteRecord('meeting', client.meetingId);

    await completeUploads(client);

    await expectRecoveredMeeting(client);
  });
});

it('hides an upload from another account', async () => {
  const { services, device } = await recordOffline();
  services.stop();

  const otherClient = await openRecordingClient({ device, account: await registerAccount() });

  expect(otherClient.getState().uploads).toEqual([]);
});

it('marks a recording without bytes as empty', async () => {
  const { recording, device, getState } = await openRecordingClient();
  await recording.startRecording();
  device.audioFiles.contentsByPath.clear();

  await recording.stopRecording();

  await waitFor(() => expect(getState().uploads).toMatchObject([{ state: 'empty' }]));
});
