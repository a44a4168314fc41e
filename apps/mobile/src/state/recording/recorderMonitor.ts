import type { RecordingContext } from './recordingContext';
import type { ActiveRecording } from './recordingStore';
import type { Recorder } from '../../device/microphone';
import { MAX_RECORDING_MS, RECORDING_WARNING_MS } from '../../lib/recordingLimits';

const POLL_INTERVAL_MS = 500;
const SUSPENSION_THRESHOLD_MS = 10_000;

type Options = { recorder: Recorder; meetingId: string; onLimit: () => void };

export type RecorderMonitor = {
  setPaused: (isPaused: boolean) => void;
  stopMonitoring: () => void;
};

/** Keeps the store's active recording equal to the state of a recorder that has started. */
export function startRecorderMonitor(
  { store, environment: { device, i18n, toastStore } }: RecordingContext,
  { recorder, meetingId, onLimit }: Options,
): RecorderMonitor {
  let isPausedByUser = false;
  let lastMeasuredAtMs = device.system.getTimeMs();

  function pollRecorder(): void {
    // After a phone call iOS resumes every recorder, including one that the user had paused.
    if (isPausedByUser && recorder.getStatus().isRecording) recorder.pause();

    const { isRecording, elapsedMs } = recorder.getStatus();
    const pauseState = isPausedByUser ? 'paused' : 'interrupted';
    publishState(isRecording ? 'running' : pauseState, elapsedMs);
    if (elapsedMs >= MAX_RECORDING_MS) onLimit();
  }

  function publishState(state: ActiveRecording['state'], elapsedMs: number): void {
    const { active } = store.getState();
    const isNearLimit = elapsedMs >= RECORDING_WARNING_MS;
    const measuredAtMs = device.system.getTimeMs();
    // While the app is suspended, a phone call can pause and resume the recorder between two polls.
    const wasSuspended = Math.abs(measuredAtMs - lastMeasuredAtMs) > SUSPENSION_THRESHOLD_MS;
    lastMeasuredAtMs = measuredAtMs;
    if (!wasSuspended && active?.state === state && active.isNearLimit === isNearLimit) return;

    store.setState({ active: { meetingId, state, elapsedMs, measuredAtMs, isNearLimit } });
    if (isNearLimit && !active?.isNearLimit) {
      toastStore.getState().showToast({ message: i18n.t('recorder.nearLimit') });
    }
  }

  const pollTimer = setInterval(pollRecorder, POLL_INTERVAL_MS);
  publishState('running', 0);

  return {
    setPaused(isPaused) {
      isPausedByUser = isPaused;
      // Android throws when record() is called on a recorder that is running.
      if (!isPaused && !recorder.getStatus().isRecording) recorder.record();
      pollRecorder();
    },
    stopMonitoring: () => clearInterval(pollTimer),
  };
}
