import type { RecorderOptions } from '../../src/device/microphone';

const MAX_DURATION_MS = 60_000;

/** Loads the adapter, which reads the platform at import, over mocked Expo modules. */
function loadMicrophone(platform: { OS: 'ios' | 'android'; Version?: number }) {
  const nativeRecorder = {
    uri: 'file:///containers/1A2B/Documents/ExpoAudio/recording-1.aac',
    currentTime: 0,
    prepareToRecordAsync: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  const expoAudio = {
    AudioModule: { AudioRecorder: jest.fn(() => nativeRecorder) },
    AudioQuality: { HIGH: 96 },
    IOSOutputFormat: { MPEG4AAC: 'aac ' },
    getRecordingPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
    requestRecordingPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
    setAudioModeAsync: jest.fn(),
  };
  jest.resetModules();
  jest.doMock('expo-audio', () => expoAudio);
  jest.doMock('expo-notifications', () => ({
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted: false }),
  }));
  jest.doMock('react-native', () => ({ Platform: platform }));
  const { nativeMicrophone: microphone } = jest.requireActual<
    typeof import('../../src/device/microphone')
  >('../../src/device/microphone');
  const options: RecorderOptions = {
    maxDurationMs: MAX_DURATION_MS,
    runsInBackground: true,
    onFinish: jest.fn(),
  };
  return { microphone, options, nativeRecorder, expoAudio };
}

it.each([
  ['ios', 'aac '],
  ['android', 'aac_adts'],
] as const)('records ADTS into the document directory on %s', async (OS, outputFormat) => {
  const { microphone, options, expoAudio } = loadMicrophone({ OS });

  await microphone.prepareRecorder(options);

  expect(expoAudio.AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.aac', directory: 'document', outputFormat }),
  );
});

it('requests a missing microphone permission', async () => {
  const { microphone, expoAudio } = loadMicrophone({ OS: 'android' });

  expect(await microphone.requestPermission()).toBe(true);
  expect(expoAudio.requestRecordingPermissionsAsync).toHaveBeenCalled();
});

it('does not request a microphone permission that is granted', async () => {
  const { microphone, expoAudio } = loadMicrophone({ OS: 'android' });
  expoAudio.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await microphone.requestPermission()).toBe(true);
  expect(expoAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('enables background recording', async () => {
  const { microphone, options, expoAudio } = loadMicrophone({ OS: 'ios' });

  await microphone.prepareRecorder(options);

  expect(expoAudio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      allowsRecording: true,
      allowsBackgroundRecording: true,
      playsInSilentMode: true,
    }),
  );
});

it.each([
  [{ OS: 'android', Version: 33 }, false],
  [{ OS: 'android', Version: 32 }, true],
  [{ OS: 'ios' }, true],
] as const)(
  'without notifications on %j, the background permission is %s',
  async (platform, expected) => {
    const { microphone } = loadMicrophone(platform);

    expect(await microphone.requestBackgroundPermission()).toBe(expected);
  },
);

it("gives a path that does not contain the app's container", async () => {
  const { microphone, options } = loadMicrophone({ OS: 'ios' });

  const recorder = await microphone.prepareRecorder(options);

  expect(recorder.path).toBe('ExpoAudio/recording-1.aac');
});

it.each([
  ['android', 40],
  ['ios', 60],
] as const)('resumes on %s with a native limit of %d s', async (OS, expectedSeconds) => {
  const { microphone, options, nativeRecorder } = loadMicrophone({ OS });
  const recorder = await microphone.prepareRecorder(options);
  nativeRecorder.currentTime = 20;

  recorder.record();

  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: expectedSeconds });
});

it.each([0, NaN])('keeps the elapsed time when currentTime becomes %d', async (currentTime) => {
  const { microphone, options, nativeRecorder } = loadMicrophone({ OS: 'ios' });
  const recorder = await microphone.prepareRecorder(options);
  nativeRecorder.currentTime = 20;
  recorder.getStatus();

  nativeRecorder.currentTime = currentTime;

  expect(recorder.getStatus().elapsedMs).toBe(20_000);
});

it("reports the notification's Stop", async () => {
  const { microphone, options, nativeRecorder } = loadMicrophone({ OS: 'android' });
  await microphone.prepareRecorder(options);
  const [, onStatus] = nativeRecorder.addListener.mock.lastCall;

  onStatus({ isFinished: true });

  expect(options.onFinish).toHaveBeenCalled();
});

it('releases a recorder that could not be prepared', async () => {
  const { microphone, options, nativeRecorder } = loadMicrophone({ OS: 'ios' });
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Session is in use'));

  await expect(microphone.prepareRecorder(options)).rejects.toThrow('Session is in use');

  expect(nativeRecorder.release).toHaveBeenCalled();
});
