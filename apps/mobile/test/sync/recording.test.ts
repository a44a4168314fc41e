import { waitFor } from '@testing-library/react-native';

import { MAX_RECORDING_BYTES, MAX_RECORDING_MS } from '../../src/lib/recordingLimits';
import {
  listMeetingsWithAudio,
  openRecordingClient,
  restartRecordingClient,
  waitForUploads,
  type RecordingClient,
} from '../support/recordingClient';
import { revokeLogin } from '../support/server';
import { createTestDevice } from '../support/testDevice';

const MEETING_FIELDS = { title: 'Pricing call', startsAt: '2026-03-02T10:00:00.000Z' };

async function openOfflineClient(device = createTestDevice()): Promise<RecordingClient> {
  device.network.setOnline(false);
  return openRecordingClient({ device });
}

async function startRecording(): Promise<RecordingClient> {
  const client = await openOfflineClient();
  await client.recording.startRecording();
  return client;
}

function listMeetings({ session }: RecordingClient) {
  return Array.from(session.store.getState().records.meeting.values());
}

describe('starting', () => {
  it('creates one meeting for a double tap', async () => {
    const client = await openOfflineClient();

    await Promise.all([client.recording.startRecording(), client.recording.startRecording()]);

    expect(listMeetings(client)).toMatchObject([{ status: 'recording' }]);
  });

  it('needs the permission to record in the background', async () => {
    const { recording, device, getState } = await openOfflineClient();
    device.microphone.requestBackgroundPermission.mockResolvedValue(false);

    await recording.startRecording();

    expect(getState()).toMatchObject({ active: null, startFailure: 'notifications_denied' });
  });

  it('creates no meeting when the microphone is unavailable', async () => {
    const client = await openOfflineClient();
    client.device.microphone.prepareRecorder.mockRejectedValue(new Error('Session is in use'));

    await client.recording.startRecording();

    expect(listMeetings(client)).toEqual([]);
  });

  it('retries for the same meeting', async () => {
    const { recording, session, device, getState } = await openOfflineClient();
    const meetingId = session.createRecord('meeting', MEETING_FIELDS);
    device.microphone.requestPermission.mockResolvedValueOnce(false);
    await recording.startRecording(meetingId);

    await recording.retryStart();

    expect(getState().active).toMatchObject({ meetingId });
  });
});

it('pauses again when the system resumes a recording that the user paused', async () => {
  const { recording, device } = await startRecording();
  recording.setPaused(true);

  device.microphone.status.isRecording = true;

  await waitFor(() => expect(device.microphone.status.isRecording).toBe(false));
});

it('corrects the elapsed time after a phone call during which the app was suspended', async () => {
  const { device, getState } = await startRecording();

  device.microphone.status.elapsedMs = 20_000;
  device.system.setTime(Date.now() + 300_000);

  await waitFor(() => expect(getState().active).toMatchObject({ elapsedMs: 20_000 }));
});

describe('stopping', () => {
  it("gives recordedAt the phone's offset", async () => {
    const device = createTestDevice();
    device.system.setRegionalSettings({ timeZone: 'America/Sao_Paulo' });
    const { recording, getState } = await openOfflineClient(device);
    device.system.setTime('2027-01-09T01:30:00Z');
    await recording.startRecording();

    await recording.stopRecording();

    expect(getState().uploads[0]?.recordedAt).toMatch(/^2027-01-08T22:30:\d\d-03:00$/);
  });

  it("sets a new meeting's duration", async () => {
    const client = await startRecording();
    client.device.microphone.status.elapsedMs = 41 * 60_000;

    await client.recording.stopRecording();

    expect(listMeetings(client)).toMatchObject([{ durationMin: 41 }]);
  });

  it('queues the audio at 4 hours', async () => {
    const { device, getState } = await startRecording();

    device.microphone.status.elapsedMs = MAX_RECORDING_MS;

    await waitFor(() =>
      expect(getState()).toMatchObject({ active: null, uploads: [{ state: 'queued' }] }),
    );
  });

  it('names the limit when the native recorder reached it while timers slept', async () => {
    const { device, services } = await startRecording();
    device.system.setTime(Date.now() + MAX_RECORDING_MS);

    device.microphone.finishRecording();

    expect(services.toastStore.getState().toast?.message).toMatch(/4-hour limit/);
  });

  it('saves the recording when the login expires', async () => {
    const client = await openRecordingClient();
    await client.recording.startRecording();
    await revokeLogin(client.account);

    await client.session.pullChanges();

    await waitFor(() => expect(client.getState().active).toBeNull());
    client.device.network.setOnline(false);
    const { getState } = await restartRecordingClient(client);
    expect(getState().uploads).toMatchObject([{ state: 'queued' }]);
  });
});

describe('notes', () => {
  it('queues no edit per keystroke', async () => {
    const { recording, session, getState } = await startRecording();
    const { mutations } = session.store.getState();

    recording.saveNotes(getState().active!.meetingId, 'B');

    expect(session.store.getState().mutations).toBe(mutations);
  });

  it('recovers what was typed before a crash', async () => {
    const client = await startRecording();
    client.recording.saveNotes(client.getState().active!.meetingId, 'Budget is 40k');

    // Stopping the first client would commit the notes, which a crash does not.
    const nextClient = await openRecordingClient(client);

    expect(listMeetings(nextClient)).toMatchObject([{ notes: 'Budget is 40k' }]);
  });
});

describe('discarding', () => {
  it('deletes the meeting that the recording created', async () => {
    const client = await startRecording();

    await client.recording.discardRecording();

    expect(listMeetings(client)).toEqual([]);
  });

  it('keeps a new meeting that has notes', async () => {
    const client = await startRecording();
    client.recording.saveNotes(client.getState().active!.meetingId, 'Budget is 40k');

    await client.recording.discardRecording();

    expect(listMeetings(client)).toMatchObject([{ notes: 'Budget is 40k' }]);
  });

  it('returns an existing meeting to scheduled', async () => {
    const client = await openOfflineClient();
    await client.recording.startRecording(client.session.createRecord('meeting', MEETING_FIELDS));

    await client.recording.discardRecording();

    expect(listMeetings(client)).toMatchObject([{ status: 'scheduled' }]);
  });

  it('leaves nothing to recover', async () => {
    const client = await startRecording();

    await client.recording.discardRecording();

    expect((await restartRecordingClient(client)).getState().uploads).toEqual([]);
  });

  it('erases queued and active audio with deleteAll', async () => {
    const { recording, device } = await startRecording();
    await recording.stopRecording();
    await recording.startRecording();

    await recording.deleteAll();

    expect(device.audioFiles.contentsByPath.size).toBe(0);
  });
});

describe('importing', () => {
  const file = { uri: 'file:///picked/call.mp4', size: 1000 };

  it("uploads the file as the meeting's audio", async () => {
    const client = await openRecordingClient();
    const id = client.session.createRecord('meeting', MEETING_FIELDS);

    await client.recording.importAudio(id, file);
    await waitForUploads(client);

    expect(await listMeetingsWithAudio(client.account)).toMatchObject([{ id }]);
  });

  it("dates the audio of a past meeting at that meeting's start", async () => {
    const { recording, session, getState } = await openOfflineClient();

    await recording.importAudio(session.createRecord('meeting', MEETING_FIELDS), file);

    expect(getState().uploads).toMatchObject([{ recordedAt: '2026-03-02T10:00:00Z' }]);
  });

  it.each([
    ['empty', 0, null],
    ['too_large', MAX_RECORDING_BYTES + 1, null],
    ['too_long', 1000, MAX_RECORDING_MS + 120_000],
  ])('refuses a file as %s', async (expectedRefusal, size, durationMs) => {
    const { recording, session, device } = await openOfflineClient();
    const meetingId = session.createRecord('meeting', MEETING_FIELDS);
    device.audioFiles.measureDurationMs.mockResolvedValue(durationMs);

    const refusal = await recording.importAudio(meetingId, { ...file, size });

    expect(refusal).toBe(expectedRefusal);
  });
});

it('stops and queues the upload when the storage is full', async () => {
  const { recording, session, getState } = await startRecording();
  recording.saveNotes(getState().active!.meetingId, 'Budget is 40k');
  jest.spyOn(session.storage, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await recording.stopRecording();

  expect(getState()).toMatchObject({ active: null, uploads: [{ state: 'queued' }] });
});
