import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import type { ComposerState } from '../state/assistant/composerStore';
import type { VoiceState } from '../state/assistant/voiceStore';

/** selector must return a value from the state or a primitive, never a new object. */
export function useComposer<Value>(selector: (state: ComposerState) => Value): Value {
  return useStore(useAccount().assistant.composerStore, selector);
}

export function useVoice(): VoiceState {
  return useStore(useAccount().assistant.voiceStore);
}
