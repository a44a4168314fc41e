import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '../../device/Device';
import type { Recorder } from '../../device/microphone';
import { createStoredValue } from '../../lib/storedValues';
import type { Session } from '../../sync/session';
import { requestTranscription } from '../../sync/voiceClips';
import { isRecordingMeeting, type RecordingStore } from '../recording/recordingStore';

export const MAX_CLIP_DURATION_MS = 60_000;
const MIN_CLIP_DURATION_MS = 500;

type VoiceProblem =
  'too_short' | 'no_speech' | 'permission_denied' | 'meeting_recording' | 'unavailable';

export type VoiceState = {
  /** "failed" keeps the clip until transcribeClip succeeds or discardClip is called. */
  status: 'idle' | 'starting' | 'recording' | 'stopping' | 'transcribing' | 'failed';
  /** Why the latest attempt gave no text. */
  problem: VoiceProblem | null;
  startClip: () => Promise<void>;
  /** Transcribes the clip that is being recorded, or cancels one that has not started yet. */
  stopClip: () => Promise<void>;
  transcribeClip: () => Promise<void>;
  discardClip: () => Promise<void>;
  clearProblem: () => void;
};

export type VoiceStore = StoreApi<VoiceState>;

type Options = {
  session: Session;
  device: Pick<Device, 'microphone' | 'audioFiles'>;
  recordingStore: RecordingStore;
  onText: (text: string) => void;
};

/** Records one hold-to-talk clip at a time, and passes its transcription to onText. */
export function createVoiceStore({ session, device, recordingStore, onText }: Options): VoiceStore {
  const { microphone, audioFiles } = device;
  const storedPath = createStoredValue<string>(session.storage, 'voiceClipPath');
  let activeRecorder: Recorder | undefined;
  let isStopRequested = false;

  async function deleteClip(problem: VoiceProblem | null): Promise<void> {
    const path = storedPath.read();
    if (path) await audioFiles.deleteFile(path);
    storedPath.remove();
    store.setState({ status: 'idle', problem });
  }

  async function startRecorder(): Promise<void> {
    if (!(await microphone.requestPermission())) return deleteClip('permission_denied');
    // The user releases the button to answer the permission prompt.
    if (isStopRequested) return deleteClip('too_short');

    activeRecorder = await microphone.prepareRecorder({
      maxDurationMs: MAX_CLIP_DURATION_MS,
      runsInBackground: false,
      // The recorder's elapsed time is already reset when the system ends the clip.
      onFinish: () => finishClip({ isTooShort: false }),
    });
    storedPath.write(activeRecorder.path);
    if (isStopRequested) return stopClip();
    activeRecorder.record();
    store.setState({ status: 'recording' });
  }

  async function releaseRecorder(): Promise<void> {
    const recorder = activeRecorder;
    activeRecorder = undefined;
    // A failed stop still releases the microphone, and the file stays decodable.
    await recorder?.stop().catch(() => undefined);
  }

  async function startClip(): Promise<void> {
    if (store.getState().status !== 'idle') return;
    if (isRecordingMeeting(recordingStore.getState())) {
      store.setState({ problem: 'meeting_recording' });
      return;
    }
    isStopRequested = false;
    store.setState({ status: 'starting', problem: null });
    try {
      await startRecorder();
    } catch {
      await releaseRecorder();
      await deleteClip('unavailable');
    }
  }

  async function stopClip(): Promise<void> {
    isStopRequested = true;
    const elapsedMs = activeRecorder?.getStatus().elapsedMs ?? 0;
    await finishClip({ isTooShort: elapsedMs < MIN_CLIP_DURATION_MS });
  }

  async function finishClip({ isTooShort }: { isTooShort: boolean }): Promise<void> {
    if (!activeRecorder) return;
    store.setState({ status: 'stopping' });
    await releaseRecorder();
    await (isTooShort ? deleteClip('too_short') : transcribeClip());
  }

  async function transcribeClip(): Promise<void> {
    const path = storedPath.read();
    if (!path || store.getState().status === 'transcribing') return;
    store.setState({ status: 'transcribing' });
    try {
      const text = await requestTranscription(session, audioFiles, path);
      if (text) onText(text);
      await deleteClip(text ? null : 'no_speech');
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  const store: VoiceStore = createStore<VoiceState>((set) => ({
    status: storedPath.read() ? 'failed' : 'idle',
    problem: null,
    startClip,
    stopClip,
    transcribeClip,
    discardClip: () => deleteClip(null),
    clearProblem: () => set({ problem: null }),
  }));

  // Both recorders share one audio session, and the meeting has priority.
  recordingStore.subscribe((state) => {
    if (isRecordingMeeting(state)) void stopClip();
  });
  session.signal.addEventListener('abort', () => void stopClip());
  return store;
}
