import { randomUUID } from 'node:crypto';

import { SPEECH_BYTES, type TestAudioFiles } from './audioFiles';
import type { Microphone, Recorder, RecorderOptions } from '../../../src/device/microphone';

export type TestMicrophone = jest.Mocked<Microphone> & {
  /** The latest recorder's state. A test changes it to advance time or simulate a phone call. */
  status: { isRecording: boolean; elapsedMs: number };
  /** Ends the recording from outside the app, as the Stop of Android's notification does. */
  finishRecording: () => void;
  /** Makes stop() hang, so that an app that is shut down gets no further than a killed one. */
  simulateCrash: () => void;
};

/** Grants every permission unless a test mocks another answer, and records SPEECH_BYTES. */
export function createTestMicrophone(audioFiles: TestAudioFiles): TestMicrophone {
  const status = { isRecording: false, elapsedMs: 0 };
  let latestOptions: RecorderOptions | undefined;
  let hasCrashed = false;

  async function prepareRecorder(options: RecorderOptions): Promise<Recorder> {
    const path = `${randomUUID()}.aac`;
    latestOptions = options;
    hasCrashed = false;
    status.elapsedMs = 0;
    return {
      path,
      record() {
        status.isRecording = true;
        audioFiles.contentsByPath.set(path, SPEECH_BYTES);
      },
      pause() {
        status.isRecording = false;
      },
      getStatus: () => ({ ...status }),
      getDecibels: () => -20,
      async stop() {
        status.isRecording = false;
        if (hasCrashed) await new Promise(() => {});
      },
    };
  }

  return {
    status,
    requestPermission: jest.fn().mockResolvedValue(true),
    requestBackgroundPermission: jest.fn().mockResolvedValue(true),
    prepareRecorder: jest.fn(prepareRecorder),
    finishRecording() {
      status.isRecording = false;
      latestOptions?.onFinish();
    },
    simulateCrash() {
      hasCrashed = true;
    },
  };
}
