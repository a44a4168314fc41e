import { createComposerStore, type ComposerStore } from './composerStore';
import { createVoiceStore, type VoiceStore } from './voiceStore';
import type { Device } from '../../device/Device';
import type { Session } from '../../sync/session';
import type { RecordingStore } from '../recording/recordingStore';

/** The assistant's unsent input. Its drafts are synced records. */
export type Assistant = { composerStore: ComposerStore; voiceStore: VoiceStore };

export function createAssistant(
  session: Session,
  device: Device,
  recordingStore: RecordingStore,
): Assistant {
  const composerStore = createComposerStore(session, device.system.generateId);
  const onText = composerStore.getState().appendText;
  const voiceStore = createVoiceStore({ session, device, recordingStore, onText });
  // A hint about the microphone is obsolete once the user types or sends instead.
  composerStore.subscribe(voiceStore.getState().clearProblem);
  return { composerStore, voiceStore };
}
