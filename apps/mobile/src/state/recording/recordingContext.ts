import type { NotesDraft } from './notesDraft';
import type { RecordingStore } from './recordingStore';
import type { Session } from '../../sync/session';
import type { UploadQueue } from '../../sync/uploadQueue';
import type { AppEnvironment } from '../appEnvironment';

/** What the functions of this directory share. */
export type RecordingContext = {
  session: Session;
  environment: AppEnvironment;
  store: RecordingStore;
  uploadQueue: UploadQueue;
  notesDraft: NotesDraft;
};
