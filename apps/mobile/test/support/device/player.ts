import type { Player, StreamSource, StreamStatus } from '../../../src/device/player';

type TestStream = {
  source: StreamSource;
  isPlaying: boolean;
  positionMs: number;
  rate: number;
  reportStatus: (status: StreamStatus) => void;
};

export type TestPlayer = Player & {
  /** Every stream that was opened, oldest first. */
  streams: TestStream[];
};

/** Requests the audio as a phone would, so a wrong URL or token fails. */
export function createTestPlayer(): TestPlayer {
  const streams: TestStream[] = [];

  return {
    streams,
    async openStream(source, reportStatus, signal) {
      const response = await fetch(source.uri, { method: 'HEAD', headers: source.headers, signal });
      if (!response.ok) throw new Error(`Loading uri=${source.uri} gave status=${response.status}`);

      const stream = { source, isPlaying: false, positionMs: 0, rate: 1, reportStatus };
      const updateStream = (changes: Partial<TestStream>) => void Object.assign(stream, changes);
      streams.push(stream);
      signal.addEventListener('abort', () => updateStream({ isPlaying: false }));
      return {
        playFrom: async (positionMs) => updateStream({ isPlaying: true, positionMs }),
        pause: () => updateStream({ isPlaying: false }),
        setRate: (rate) => updateStream({ rate }),
      };
    },
  };
}
