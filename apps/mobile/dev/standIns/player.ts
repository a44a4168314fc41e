import type { Player, StreamStatus } from '../../src/device/player';

function getStreamState(audio: HTMLAudioElement): StreamStatus['state'] {
  if (audio.error) return 'failed';
  if (audio.ended) return 'ended';
  return audio.paused ? 'paused' : 'playing';
}

export const browserPlayer: Player = {
  async openStream({ uri, headers }, onStatus, signal) {
    // An audio element cannot send headers, so the whole file is downloaded first.
    const response = await fetch(uri, { headers, signal });
    if (!response.ok) throw new Error(`Loading uri=${uri} gave status=${response.status}`);
    const audio = new Audio(URL.createObjectURL(await response.blob()));

    const reportStatus = () =>
      onStatus({ state: getStreamState(audio), positionMs: audio.currentTime * 1000 });
    for (const eventName of ['timeupdate', 'pause', 'ended', 'error']) {
      audio.addEventListener(eventName, reportStatus, { signal });
    }
    signal.addEventListener('abort', () => {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    });

    return {
      playFrom(positionMs) {
        audio.currentTime = positionMs / 1000;
        return audio.play();
      },
      pause: () => audio.pause(),
      setRate(rate) {
        audio.playbackRate = rate;
      },
    };
  },
};
