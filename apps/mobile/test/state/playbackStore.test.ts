import { waitFor } from '@testing-library/react-native';

import type { Player, StreamStatus } from '../../src/device/player';
import { MS_PER_MINUTE } from '../../src/lib/dates';
import { createPlaybackStore } from '../../src/state/playbackStore';
import { createTestSystem } from '../support/device/system';

function createPlayback() {
  const system = createTestSystem();
  const stream = { playFrom: jest.fn(), pause: jest.fn(), setRate: jest.fn() };
  const player: jest.Mocked<Player> = { openStream: jest.fn().mockResolvedValue(stream) };
  const refreshTokens = jest.fn();
  const getTokens = () => ({
    accessToken: `token${refreshTokens.mock.calls.length}`,
    refreshToken: '',
  });
  const onFailure = jest.fn();
  const store = createPlaybackStore({
    session: { apiUrl: '', authentication: { fetch: jest.fn(), getTokens, refreshTokens } },
    device: { player, system },
    meetingId: 'meeting',
    onFailure,
  });
  return {
    ...store.getState(),
    getState: store.getState,
    player,
    stream,
    onFailure,
    reportStatus: (status: StreamStatus) => player.openStream.mock.lastCall?.[1](status),
    getSentToken: () => player.openStream.mock.lastCall?.[0].headers.Authorization,
    expireToken: () => system.setTime(system.getTimeMs() + 15 * MS_PER_MINUTE),
  };
}

it('reuses the stream for another position', async () => {
  const playback = createPlayback();
  await playback.playFrom(0);

  await playback.playFrom(5000);

  expect(playback.player.openStream).toHaveBeenCalledTimes(1);
});

it('sends a new token after a pause that outlasts the old one', async () => {
  const playback = createPlayback();
  await playback.playFrom(0);
  playback.pause();
  playback.expireToken();

  await playback.playFrom(5000);

  expect(playback.getSentToken()).toBe('Bearer token2');
});

it.each(['playing', 'failed'] as const)(
  'resumes when a stream with an expired token reports %s',
  async (state) => {
    const playback = createPlayback();
    await playback.playFrom(0);
    playback.reportStatus({ state: 'playing', positionMs: 9000 });
    playback.expireToken();

    playback.reportStatus({ state, positionMs: 9000 });

    await waitFor(() => expect(playback.stream.playFrom).toHaveBeenLastCalledWith(9000));
    expect(playback.getSentToken()).toBe('Bearer token2');
  },
);

it('reports the failure of a stream with a valid token', async () => {
  const playback = createPlayback();
  await playback.playFrom(0);

  playback.reportStatus({ state: 'failed', positionMs: 0 });

  expect(playback.onFailure).toHaveBeenCalledTimes(1);
});

it('plays only the last position that was requested while loading', async () => {
  const playback = createPlayback();

  await Promise.all([playback.playFrom(1000), playback.playFrom(2000)]);

  expect(playback.stream.playFrom.mock.calls).toEqual([[2000]]);
});

it('opens no stream when closed during the token refresh', async () => {
  const playback = createPlayback();
  const pendingPlay = playback.playFrom(0);

  playback.closeStream();
  await pendingPlay;

  expect(playback.player.openStream).not.toHaveBeenCalled();
});

it('keeps a position that was chosen while paused', async () => {
  const playback = createPlayback();
  await playback.playFrom(0);
  playback.pause();
  playback.seekTo(7000);

  playback.reportStatus({ state: 'paused', positionMs: 300 });

  expect(playback.getState().positionMs).toBe(7000);
});
