import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

const ANDROID_13_API_LEVEL = 33;

export type RecorderOptions = {
  maxDurationMs: number;
  /** Requires requestBackgroundPermission. */
  runsInBackground: boolean;
  /** Called when the system ends the recording: at maxDurationMs, by a notification or an error. */
  onFinish: () => void;
};

export type Recorder = {
  /** Identifies the file to AudioFiles. */
  path: string;
  /** Starts or resumes. */
  record: () => void;
  pause: () => void;
  /** A phone call raises no event, so only polling isRecording detects it. */
  getStatus: () => { isRecording: boolean; elapsedMs: number };
  /** Returns the current loudness in dBFS. */
  getDecibels: () => number;
  /** Closes the file and releases the microphone. Call it once, also after onFinish. */
  stop: () => Promise<void>;
};

export type Microphone = {
  /** Both ask the user at first need, and resolve to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  requestBackgroundPermission: () => Promise<boolean>;
  /** Only one recorder may exist at a time, because all of them share the audio session. */
  prepareRecorder: (options: RecorderOptions) => Promise<Recorder>;
};

// ADTS stays decodable when a crash truncates the file, which M4A does not. The constructor takes
// the platform's options flattened into the common ones.
const RECORDING_OPTIONS = {
  extension: '.aac',
  directory: 'document',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'android'
    ? { outputFormat: 'aac_adts', audioEncoder: 'aac' }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }),
} as const;

/** expo-audio writes each file into one subdirectory of the document directory. */
function getRelativePath(uri: string | null): string {
  if (!uri) throw new Error('The prepared AudioRecorder has no uri');
  return uri.split('/').slice(-2).join('/');
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

function wrapRecorder(
  recorder: AudioRecorder,
  { maxDurationMs, onFinish }: RecorderOptions,
): Recorder {
  const path = getRelativePath(recorder.uri);
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) onFinish();
  });
  let elapsedMs = 0;

  function measureElapsedMs(): number {
    // currentTime returns to 0 when the recorder stops, and can be NaN on iOS.
    elapsedMs = Math.max(elapsedMs, Math.round(recorder.currentTime * 1000) || 0);
    return elapsedMs;
  }

  return {
    path,
    record() {
      // Android starts a new timer on each call, while iOS limits the recorded audio.
      const consumedMs = Platform.OS === 'android' ? measureElapsedMs() : 0;
      recorder.record({ forDuration: (maxDurationMs - consumedMs) / 1000 });
    },
    pause: () => recorder.pause(),
    getStatus: () => ({ isRecording: recorder.isRecording, elapsedMs: measureElapsedMs() }),
    getDecibels: () => recorder.getStatus().metering ?? -Infinity,
    async stop() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

export const nativeMicrophone: Microphone = {
  async requestPermission() {
    // Android can open its permission activity even for a granted permission, which pauses the app
    // while the user holds the talk button.
    if ((await getRecordingPermissionsAsync()).granted) return true;
    return (await requestRecordingPermissionsAsync()).granted;
  },
  async requestBackgroundPermission() {
    // From Android 13 on, expo-audio refuses to start its service without a visible notification.
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return true;
    return nativeNotifications.requestPermission();
  },
  async prepareRecorder(options) {
    await setAudioModeAsync({
      allowsRecording: true,
      allowsBackgroundRecording: options.runsInBackground,
      playsInSilentMode: true,
      // Otherwise any sound from another app would interrupt the recording.
      interruptionMode: 'mixWithOthers',
    });
    // useAudioRecorder would release the recorder when its component unmounts.
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      return wrapRecorder(recorder, options);
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
  },
};
