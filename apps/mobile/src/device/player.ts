import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

export type StreamSource = { uri: string; headers: Record<string, string> };

export type StreamStatus = {
  state: 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
};

export type AudioStream = {
  playFrom: (positionMs: number) => Promise<void>;
  pause: () => void;
  setRate: (rate: number) => void;
};

export type Player = {
  /**
   * Resolves once source is loaded, and closes the stream when signal aborts. It sets the audio
   * mode, which ends a running recording on iOS, so never call it during one.
   */
  openStream: (
    source: StreamSource,
    onStatus: (status: StreamStatus) => void,
    signal: AbortSignal,
  ) => Promise<AudioStream>;
};

function getStreamState(status: AudioStatus): StreamStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  // iOS reports playing=false while it waits for data.
  return status.playing || status.timeControlStatus !== 'paused' ? 'playing' : 'paused';
}

export const nativePlayer: Player = {
  async openStream(source, onStatus, signal) {
    // By default a pause deactivates the audio session 100 ms later, even if a recording has begun.
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    const loading = new Promise<void>((resolve, reject) => {
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) reject(new Error(`Loading uri=${source.uri} failed: ${status.error}`));
        else if (status.isLoaded) resolve();
        const state = getStreamState(status);
        // Android reports a pause while it buffers the position at which play() is to start.
        if (state === 'paused' && status.isBuffering) return;
        onStatus({ state, positionMs: status.currentTime * 1000 });
      });
      signal.addEventListener('abort', () => {
        subscription.remove();
        player.remove();
        player.release();
        reject(new Error(`Loading uri=${source.uri} was aborted`));
      });
    });
    await Promise.all([
      loading,
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
    ]);

    return {
      async playFrom(positionMs) {
        // The default tolerance on iOS is unlimited.
        await player.seekTo(positionMs / 1000, 0, 0);
        if (!signal.aborted) player.play();
      },
      pause: () => player.pause(),
      setRate: (rate) => player.setPlaybackRate(rate),
    };
  },
};
