import {
  createRecordedMeeting,
  markMeetingRecording,
  resetMeetingStatus,
} from './recordedMeetings';
import { startRecorderMonitor } from './recorderMonitor';
import type { RecordingContext } from './recordingContext';
import { getElapsedMs } from './recordingStore';
import { MAX_RECORDING_MS } from '../../lib/recordingLimits';
import { formatRecordedAt, getMeetingDurationMin } from '../../lib/recordingTimes';
import { ignoreStorageError } from '../../lib/storedValues';

// The native timer and the phone's clock do not start at exactly the same instant.
const LIMIT_TOLERANCE_MS = 5000;

/** One use of the microphone for a meeting. After stop or discard, its functions do nothing. */
export type Capture = {
  setPaused: (isPaused: boolean) => void;
  getDecibels: () => number;
  stop: () => Promise<void>;
  discard: () => Promise<void>;
};

/** Starts recording for existingMeetingId, or for a new meeting without it. */
export async function startCapture(
  context: RecordingContext,
  existingMeetingId: string | undefined,
): Promise<Capture> {
  const { session, environment, store, uploadQueue, notesDraft } = context;
  const { device, i18n, localeStore, toastStore } = environment;
  const recorder = await device.microphone.prepareRecorder({
    maxDurationMs: MAX_RECORDING_MS,
    runsInBackground: true,
    onFinish: stopAutomatically,
  });
  const meetingId = existingMeetingId ?? device.system.generateId();
  const startTime = new Date(device.system.getTimeMs()).toISOString();
  const source = {
    id: device.system.generateId(),
    meetingId,
    path: recorder.path,
    recordedAt: formatRecordedAt(startTime, localeStore.getState().clock.timeZone),
  };
  const findMeeting = () => session.store.getState().records.meeting.get(meetingId);
  let isOpen = true;
  let pendingStop: Promise<void> | undefined;

  try {
    uploadQueue.registerUpload(source);
    recorder.record();
  } catch (error) {
    await Promise.all([recorder.stop(), uploadQueue.removeUpload(source)]);
    throw error;
  }
  if (existingMeetingId) markMeetingRecording(session, meetingId);
  else createRecordedMeeting(context, meetingId, startTime);
  const monitor = startRecorderMonitor(context, {
    recorder,
    meetingId,
    onLimit: stopAutomatically,
  });

  /** elapsedMs is stale when the system stopped the recorder while timers were suspended. */
  function measureDurationMs(): number {
    const { active } = store.getState();
    const estimatedMs = active ? getElapsedMs(active, device.system.getTimeMs()) : 0;
    return Math.max(recorder.getStatus().elapsedMs, estimatedMs);
  }

  async function closeRecorder(): Promise<void> {
    isOpen = false;
    monitor.stopMonitoring();
    // Stop must work with full storage. The draft then stays stored for the next launch.
    ignoreStorageError(notesDraft.commitNotes);
    // The audio that was written so far is valid even when closing the file fails.
    await recorder.stop().catch(() => undefined);
  }

  /** A repeated call waits for the first one, so the upload is queued when either resolves. */
  async function stop(): Promise<void> {
    if (isOpen) pendingStop = saveRecording();
    await pendingStop;
  }

  async function saveRecording(): Promise<void> {
    const durationMin = getMeetingDurationMin(measureDurationMs());
    await closeRecorder();
    if (!existingMeetingId && findMeeting()) {
      ignoreStorageError(() => session.updateRecord('meeting', meetingId, { durationMin }));
    }
    uploadQueue.enqueueUpload(source);
    store.setState({ active: null });
  }

  function stopAutomatically(): void {
    const isAtLimit = measureDurationMs() >= MAX_RECORDING_MS - LIMIT_TOLERANCE_MS;
    const message = i18n.t(isAtLimit ? 'recorder.stoppedAtLimit' : 'recorder.stoppedBySystem');
    toastStore.getState().showToast({ message });
    void stop();
  }

  async function discard(): Promise<void> {
    if (!isOpen) return;
    await closeRecorder();
    store.setState({ active: null });
    const isUnusedMeeting = !existingMeetingId && findMeeting()?.notes === '';
    if (isUnusedMeeting) session.deleteRecord('meeting', meetingId);
    else resetMeetingStatus(context, meetingId);
    await uploadQueue.removeUpload(source);
  }

  return {
    setPaused(isPaused) {
      if (isOpen) monitor.setPaused(isPaused);
    },
    getDecibels: () => (isOpen ? recorder.getDecibels() : -Infinity),
    stop,
    discard,
  };
}
