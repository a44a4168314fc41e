import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { nativePlayer } from '../../src/device/player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const SOURCE = { uri: '/audio', headers: { Authorization: 'Bearer token' } };
const LOADED_STATUS = {
  isLoaded: true,
  playing: false,
  timeControlStatus: 'paused',
  currentTime: 0,
};

function startOpeningStream() {
  const player = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    seekTo: jest.fn(),
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  const abortController = new AbortController();
  const onStatus = jest.fn();
  const pendingStream = nativePlayer.openStream(SOURCE, onStatus, abortController.signal);
  const emitStatus = (status: Partial<AudioStatus>) =>
    player.addListener.mock.lastCall[1]({ ...LOADED_STATUS, ...status });
  return { player, abortController, onStatus, pendingStream, emitStatus };
}

async function openStream() {
  const context = startOpeningStream();
  context.emitStatus(LOADED_STATUS);
  return { ...context, stream: await context.pendingStream };
}

it('leaves the audio session active for a recording that follows', async () => {
  await openStream();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(SOURCE, { keepAudioSessionActive: true });
});

it('rejects when the source fails to load', async () => {
  const { pendingStream, emitStatus } = startOpeningStream();

  emitStatus({ isLoaded: false, error: 'Source error' });

  await expect(pendingStream).rejects.toThrow('Source error');
});

it('seeks in seconds and without tolerance', async () => {
  const { player, stream } = await openStream();

  await stream.playFrom(1500);

  expect(player.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

it('does not play a player that was released during the seek', async () => {
  const { player, stream, abortController } = await openStream();
  const pendingPlay = stream.playFrom(0);

  abortController.abort();
  await pendingPlay;

  expect(player.release).toHaveBeenCalled();
  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  [{ playing: true, timeControlStatus: 'playing' }, 'playing'],
  [{ timeControlStatus: 'waitingToPlayAtSpecifiedRate' }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'ended'],
  [{ error: 'Source error' }, 'failed'],
])('reports %j as %s', async (status, expectedState) => {
  const { onStatus, emitStatus } = await openStream();

  emitStatus({ ...status, currentTime: 2 });

  expect(onStatus).toHaveBeenLastCalledWith({ state: expectedState, positionMs: 2000 });
});

it('does not report the buffering before playback as a pause', async () => {
  const { stream, onStatus, emitStatus } = await openStream();
  await stream.playFrom(1_800_000);
  onStatus.mockClear();

  emitStatus({ isLoaded: false, isBuffering: true });

  expect(onStatus).not.toHaveBeenCalled();
});
