import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredValue, ignoreStorageError } from '../../lib/storedValues';
import { requestDrafts } from '../../sync/draftRequests';
import type { Session } from '../../sync/session';

/** requestId changes only with text, so sending it again after a lost reply doubles no draft. */
type Message = { text: string; requestId: string };

export type ComposerState = Message & {
  /** The text of the request that is in flight. */
  pendingText: string | null;
  /** Whether the latest request gave no draft. */
  isNotUnderstood: boolean;
  setText: (text: string) => void;
  appendText: (text: string) => void;
  /** Clears text only when the request gave a draft. */
  sendText: () => Promise<void>;
};

export type ComposerStore = StoreApi<ComposerState>;

/** Holds the assistant's unsent message, which survives a restart. */
export function createComposerStore(session: Session, generateId: () => string): ComposerStore {
  const storedMessage = createStoredValue<Message>(session.storage, 'assistantMessage');

  return createStore<ComposerState>((set, get) => ({
    ...(storedMessage.read() ?? { text: '', requestId: generateId() }),
    pendingText: null,
    isNotUnderstood: false,
    setText(text) {
      const message = { text, requestId: generateId() };
      ignoreStorageError(() => storedMessage.write(message));
      set({ ...message, isNotUnderstood: get().isNotUnderstood && text !== '' });
    },
    appendText(text) {
      get().setText(`${get().text.trimEnd()} ${text}`.trimStart());
    },
    async sendText() {
      const { text, requestId, setText } = get();
      set({ pendingText: text, isNotUnderstood: false });
      try {
        const drafts = await requestDrafts(session, { text, requestId });
        if (drafts.length === 0) set({ isNotUnderstood: true });
        // The user can keep typing while the request is in flight.
        else if (get().requestId === requestId) setText('');
      } finally {
        set({ pendingText: null });
      }
    },
  }));
}
