import { startCapture, type Capture } from './capture';
import { importAudio, type ImportedFile, type ImportRefusal } from './importAudio';
import { createNotesDraft, type NotesDraft } from './notesDraft';
import { resetMeetingStatus } from './recordedMeetings';
import type { RecordingContext } from './recordingContext';
import {
  createRecordingStore,
  isRecordingMeeting,
  type RecordingStore,
  type StartFailure,
} from './recordingStore';
import { ignoreStorageError } from '../../lib/storedValues';
import type { Session } from '../../sync/session';
import { startUploadQueue } from '../../sync/uploadQueue';
import type { Upload } from '../../sync/uploads';
import type { AppEnvironment } from '../appEnvironment';

/** The account's recorder and its audio that the server has not acknowledged. */
export type Recording = NotesDraft & {
  store: RecordingStore;
  /** Creates a meeting when there is no meetingId. Does nothing during another recording. */
  startRecording: (meetingId?: string) => Promise<void>;
  /** Repeats the startRecording call that set startFailure. */
  retryStart: () => Promise<void>;
  clearStartFailure: () => void;
  setPaused: (isPaused: boolean) => void;
  getDecibels: () => number;
  stopRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
  importAudio: (meetingId: string, file: ImportedFile) => Promise<ImportRefusal | null>;
  /** Queues a recovered or refused upload. */
  retryUpload: (upload: Upload) => void;
  discardUpload: (upload: Upload) => Promise<void>;
  /** Erases all of the account's audio from the phone. */
  deleteAll: () => Promise<void>;
};

export function createRecording(session: Session, environment: AppEnvironment): Recording {
  const { device, i18n } = environment;
  const store = createRecordingStore();
  const notesDraft = createNotesDraft(session);
  const uploadQueue = startUploadQueue({
    session,
    device,
    getFallbackTitle: () => i18n.t('recorder.recoveredTitle'),
    onChange: (uploads) => store.setState({ uploads }),
  });
  const context: RecordingContext = { session, environment, store, uploadQueue, notesDraft };
  let capture: Capture | undefined;
  let requestedMeetingId: string | undefined;

  async function openMicrophone(meetingId: string | undefined): Promise<StartFailure | null> {
    try {
      if (!(await device.microphone.requestPermission())) return 'microphone_denied';
      if (!(await device.microphone.requestBackgroundPermission())) return 'notifications_denied';
      capture = await startCapture(context, meetingId);
      // The login can expire while a permission dialog is open.
      if (session.signal.aborted) await capture.discard();
      return null;
    } catch {
      return 'unavailable';
    }
  }

  async function startRecording(meetingId?: string): Promise<void> {
    if (isRecordingMeeting(store.getState())) return;
    requestedMeetingId = meetingId;
    store.setState({ isStarting: true, startFailure: null });
    const startFailure = await openMicrophone(meetingId);
    store.setState({ isStarting: false, startFailure });
  }

  // Queues what was typed before the app was killed.
  ignoreStorageError(notesDraft.commitNotes);
  session.signal.addEventListener('abort', () => void capture?.stop());

  return {
    ...notesDraft,
    store,
    startRecording,
    retryStart: () => startRecording(requestedMeetingId),
    clearStartFailure: () => store.setState({ startFailure: null }),
    setPaused: (isPaused) => capture?.setPaused(isPaused),
    getDecibels: () => capture?.getDecibels() ?? -Infinity,
    stopRecording: async () => capture?.stop(),
    discardRecording: async () => capture?.discard(),
    importAudio: (meetingId, file) => importAudio(context, meetingId, file),
    retryUpload: uploadQueue.enqueueUpload,
    async discardUpload(upload) {
      await uploadQueue.removeUpload(upload);
      resetMeetingStatus(context, upload.meetingId);
    },
    async deleteAll() {
      await capture?.stop();
      await Promise.all(store.getState().uploads.map(uploadQueue.removeUpload));
    },
  };
}
