import { appendToFile } from './audioFiles';
import type { Microphone, Recorder, RecorderOptions } from '../../src/device/microphone';

const PART_DURATION_MS = 1000;

// The browser's processing is meant for calls. A phone's recorder applies none.
const openStream = () =>
  navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });

const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function createRecorder(stream: MediaStream, options: RecorderOptions): Recorder {
  const path = `${crypto.randomUUID()}.webm`;
  const mediaRecorder = new MediaRecorder(stream);
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  let lastWrite = Promise.resolve();
  let elapsedAtPauseMs = 0;
  let resumedAtMs = 0;
  let limitTimer: ReturnType<typeof setTimeout> | undefined;
  mediaRecorder.ondataavailable = ({ data }) => {
    lastWrite = lastWrite.then(() => appendToFile(path, data));
  };

  const isRecording = () => mediaRecorder.state === 'recording';
  const getElapsedMs = () => elapsedAtPauseMs + (isRecording() ? Date.now() - resumedAtMs : 0);

  return {
    path,
    record() {
      resumedAtMs = Date.now();
      limitTimer = setTimeout(options.onFinish, options.maxDurationMs - elapsedAtPauseMs);
      if (mediaRecorder.state === 'paused') mediaRecorder.resume();
      else mediaRecorder.start(PART_DURATION_MS);
    },
    pause() {
      clearTimeout(limitTimer);
      elapsedAtPauseMs = getElapsedMs();
      mediaRecorder.pause();
    },
    getStatus: () => ({ isRecording: isRecording(), elapsedMs: getElapsedMs() }),
    getDecibels() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    },
    async stop() {
      clearTimeout(limitTimer);
      if (mediaRecorder.state !== 'inactive') {
        await new Promise((resolve) => {
          mediaRecorder.onstop = resolve;
          mediaRecorder.stop();
        });
      }
      closeStream(stream);
      await Promise.all([lastWrite, audioContext.close()]);
    },
  };
}

export const browserMicrophone: Microphone = {
  async requestPermission() {
    try {
      closeStream(await openStream());
      return true;
    } catch {
      return false;
    }
  },
  requestBackgroundPermission: async () => true,
  prepareRecorder: async (options) => createRecorder(await openStream(), options),
};
