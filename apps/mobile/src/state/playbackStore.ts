import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildBearerHeader } from '../api/client';
import type { Device } from '../device/Device';
import type { AudioStream, StreamStatus } from '../device/player';
import { MS_PER_MINUTE } from '../lib/dates';
import type { Session } from '../sync/session';

// A stream sends the access token that it was opened with, which expires after 15 minutes.
const MAX_STREAM_AGE_MS = 14 * MS_PER_MINUTE;

type PlaybackState = {
  status: 'paused' | 'loading' | 'playing';
  /** Null until the user plays or seeks, and again after the end. */
  positionMs: number | null;
  rate: number;
  playFrom: (positionMs: number) => Promise<void>;
  seekTo: (positionMs: number) => void;
  setRate: (rate: number) => void;
  pause: () => void;
  /** Frees the stream and keeps positionMs. */
  closeStream: () => void;
};

export type PlaybackStore = StoreApi<PlaybackState>;

type Options = {
  session: Pick<Session, 'apiUrl' | 'authentication'>;
  device: Pick<Device, 'player' | 'system'>;
  meetingId: string;
  initialPositionMs?: number;
  onFailure: () => void;
};

/** Streams the audio of meetingId. It requests nothing before the first playFrom. */
export function createPlaybackStore(options: Options): PlaybackStore {
  const { session, device, meetingId, onFailure } = options;
  let abortController = new AbortController();
  let stream: AudioStream | undefined;
  let openedAtMs = 0;

  const isStreamExpired = () => device.system.getTimeMs() - openedAtMs > MAX_STREAM_AGE_MS;

  return createStore((set, get) => {
    function closeStream(): void {
      abortController.abort();
      abortController = new AbortController();
      stream = undefined;
      set({ status: 'paused' });
    }

    async function openStream(signal: AbortSignal): Promise<void> {
      openedAtMs = device.system.getTimeMs();
      await session.authentication.refreshTokens();
      if (signal.aborted) return;
      const source = {
        uri: `${session.apiUrl}/meetings/${meetingId}/audio?playback=true`,
        headers: buildBearerHeader(session.authentication.getTokens().accessToken),
      };
      const newStream = await device.player.openStream(source, handleStatus, signal);
      if (!signal.aborted) stream = newStream;
    }

    async function playFrom(positionMs: number): Promise<void> {
      // Without a stream, this cancels an earlier call that is still opening one.
      if (!stream || isStreamExpired()) closeStream();
      const { signal } = abortController;
      set({ status: 'loading', positionMs });
      try {
        if (!stream) await openStream(signal);
        if (signal.aborted) return;
        stream?.setRate(get().rate);
        await stream?.playFrom(positionMs);
        if (!signal.aborted) set({ status: 'playing' });
      } catch {
        if (!signal.aborted) handleFailure();
      }
    }

    function handleFailure(): void {
      const wasPaused = get().status === 'paused';
      closeStream();
      if (!wasPaused) onFailure();
    }

    function handleStatus({ state, positionMs }: StreamStatus): void {
      const { status } = get();
      if (state === 'ended') {
        closeStream();
        set({ positionMs: null });
      } else if (status === 'playing' && state !== 'paused' && isStreamExpired()) {
        void playFrom(get().positionMs ?? 0);
      } else if (state === 'failed') {
        handleFailure();
      } else if (status === 'playing' || (status === 'paused' && state === 'playing')) {
        // The system also pauses and resumes, as around a phone call. In the other cases
        // positionMs predates the user's last seek.
        set({ status: state, positionMs });
      }
    }

    return {
      status: 'paused',
      positionMs: options.initialPositionMs ?? null,
      rate: 1,
      playFrom,
      closeStream,
      seekTo(positionMs) {
        if (get().status === 'paused') set({ positionMs });
        else void playFrom(positionMs);
      },
      setRate(rate) {
        stream?.setRate(rate);
        set({ rate });
      },
      pause() {
        if (get().status === 'loading') closeStream();
        stream?.pause();
        set({ status: 'paused' });
      },
    };
  });
}
