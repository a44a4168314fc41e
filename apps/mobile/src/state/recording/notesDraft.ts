import { createStoredValue } from '../../lib/storedValues';
import type { Session } from '../../sync/session';

/** Notes typed while recording: stored on every keystroke, but queued as one edit. */
export type NotesDraft = {
  saveNotes: (meetingId: string, notes: string) => void;
  commitNotes: () => void;
};

export function createNotesDraft(session: Session): NotesDraft {
  const storedDraft = createStoredValue<{ meetingId: string; notes: string }>(
    session.storage,
    'recordingNotes',
  );

  return {
    saveNotes: (meetingId, notes) => storedDraft.write({ meetingId, notes }),
    commitNotes() {
      const draft = storedDraft.read();
      if (!draft) return;
      session.updateRecord('meeting', draft.meetingId, { notes: draft.notes });
      storedDraft.remove();
    },
  };
}
