import { createVoiceStore } from '../../src/state/assistant/voiceStore';
import { createRecordingStore } from '../../src/state/recording/recordingStore';
import { createTestAudioFiles } from '../support/device/audioFiles';
import { createTestMicrophone } from '../support/device/microphone';
import { registerAccount, type TestAccount } from '../support/server';
import { openSyncClient } from '../support/syncClient';

// What the test server's recognizer returns for any clip with sound.
const RECOGNIZED_TEXT = 'create a task to review the contract tomorrow';

let account: TestAccount;

beforeAll(async () => {
  account = await registerAccount();
});

function createVoiceClient() {
  const session = openSyncClient(account);
  const audioFiles = createTestAudioFiles();
  const microphone = createTestMicrophone(audioFiles);
  const options = {
    session,
    device: { microphone, audioFiles },
    recordingStore: createRecordingStore(),
    onText: jest.fn(),
  };
  const store = createVoiceStore(options);

  async function recordClip(durationMs = 3000) {
    await store.getState().startClip();
    microphone.status.elapsedMs = durationMs;
    await store.getState().stopClip();
  }

  return { ...options, microphone, files: audioFiles.contentsByPath, store, recordClip };
}

it('passes on the text and deletes the clip', async () => {
  const { recordClip, onText, files } = createVoiceClient();

  await recordClip();

  expect(onText.mock.calls).toEqual([[RECOGNIZED_TEXT]]);
  expect(files.size).toBe(0);
});

it('gives a hint and sends nothing for a 0.3 s press', async () => {
  const { recordClip, store, session, files } = createVoiceClient();

  await recordClip(300);

  expect(store.getState().problem).toBe('too_short');
  expect(session.network.requestLog).toEqual([]);
  expect(files.size).toBe(0);
});

it('gives a hint for a clip without speech', async () => {
  const { recordClip, store, session } = createVoiceClient();
  session.network.interceptOnce('POST /assistant/transcribe', async () =>
    Response.json({ text: '' }),
  );

  await recordClip();

  expect(store.getState()).toMatchObject({ status: 'idle', problem: 'no_speech' });
});

it('transcribes a clip that the system ends at 60 s', async () => {
  const { store, microphone, onText } = createVoiceClient();
  const text = new Promise((resolve) => onText.mockImplementation(resolve));
  await store.getState().startClip();

  microphone.finishRecording();

  expect(microphone.prepareRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ maxDurationMs: 60_000 }),
  );
  expect(await text).toBe(RECOGNIZED_TEXT);
});

it('reports a denied permission', async () => {
  const { recordClip, store, microphone } = createVoiceClient();
  microphone.requestPermission.mockResolvedValue(false);

  await recordClip();

  expect(store.getState()).toMatchObject({ status: 'idle', problem: 'permission_denied' });
});

it('reports a microphone that cannot be opened', async () => {
  const { recordClip, store, microphone } = createVoiceClient();
  microphone.prepareRecorder.mockRejectedValue(new Error('The audio session is busy'));

  await recordClip();

  expect(store.getState()).toMatchObject({ status: 'idle', problem: 'unavailable' });
});

it('starts no recorder when the button is released during the permission prompt', async () => {
  const { store, microphone } = createVoiceClient();
  microphone.requestPermission.mockImplementation(async () => {
    await store.getState().stopClip();
    return true;
  });

  await store.getState().startClip();

  expect(microphone.prepareRecorder).not.toHaveBeenCalled();
  expect(store.getState().status).toBe('idle');
});

it('records nothing when the button is released while the recorder is prepared', async () => {
  const { store, microphone } = createVoiceClient();
  microphone.prepareRecorder.mockImplementationOnce(async (options) => {
    await store.getState().stopClip();
    return microphone.prepareRecorder(options);
  });

  await store.getState().startClip();

  expect(microphone.status.isRecording).toBe(false);
  expect(store.getState().status).toBe('idle');
});

it('does not touch the microphone while a meeting is being recorded', async () => {
  const { recordClip, store, microphone, recordingStore } = createVoiceClient();
  recordingStore.setState({
    active: {
      meetingId: 'meeting',
      state: 'running',
      elapsedMs: 0,
      measuredAtMs: 0,
      isNearLimit: false,
    },
  });

  await recordClip();

  expect(store.getState().problem).toBe('meeting_recording');
  expect(microphone.prepareRecorder).not.toHaveBeenCalled();
});

it('releases the microphone when the recording of a meeting starts', async () => {
  const { store, microphone, recordingStore } = createVoiceClient();
  await store.getState().startClip();

  recordingStore.setState({ isStarting: true });

  expect(microphone.status.isRecording).toBe(false);
});

describe('after a failed transcription', () => {
  let client: ReturnType<typeof createVoiceClient>;

  beforeEach(async () => {
    client = createVoiceClient();
    client.session.network.setOnline(false);
    await client.recordClip();
    client.session.network.setOnline(true);
  });

  it('transcribes the kept clip on Retry', async () => {
    await client.store.getState().transcribeClip();

    expect(client.onText.mock.calls).toEqual([[RECOGNIZED_TEXT]]);
  });

  it('offers the clip again after a restart', () => {
    const restartedStore = createVoiceStore(client);

    expect(restartedStore.getState().status).toBe('failed');
  });

  it('deletes the clip when it is discarded', async () => {
    await client.store.getState().discardClip();

    expect(client.files.size).toBe(0);
  });
});
