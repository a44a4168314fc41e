import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Upload } from '../../sync/uploads';

/** Replaced when the recording pauses, resumes or nears its limit, and not as time passes. */
export type ActiveRecording = {
  meetingId: string;
  /** "interrupted" is a pause that the system caused, as for a phone call. */
  state: 'running' | 'paused' | 'interrupted';
  /** The recorded duration at measuredAtMs. */
  elapsedMs: number;
  measuredAtMs: number;
  isNearLimit: boolean;
};

export type StartFailure = 'microphone_denied' | 'notifications_denied' | 'unavailable';

export type RecordingState = {
  active: ActiveRecording | null;
  isStarting: boolean;
  startFailure: StartFailure | null;
  /** Oldest first, without the active recording. */
  uploads: readonly Upload[];
};

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({
    active: null,
    isStarting: false,
    startFailure: null,
    uploads: [],
  }));
}

export function isRecordingMeeting({ active, isStarting }: RecordingState): boolean {
  return active !== null || isStarting;
}

export function getElapsedMs(active: ActiveRecording, nowMs: number): number {
  const { state, elapsedMs, measuredAtMs } = active;
  return state === 'running' ? elapsedMs + Math.max(nowMs - measuredAtMs, 0) : elapsedMs;
}
