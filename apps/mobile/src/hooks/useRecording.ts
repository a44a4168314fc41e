import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import type { Recording } from '../state/recording/recording';
import type { RecordingState } from '../state/recording/recordingStore';

export function useRecording(): Recording {
  return useAccount().recording;
}

/** selector must return a value from the state or a primitive, never a new object. */
export function useRecordingState<Value>(selector: (state: RecordingState) => Value): Value {
  return useStore(useRecording().store, selector);
}
