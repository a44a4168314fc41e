// Evaluated in the call's tab. Capturing the tab's output, not its WebRTC tracks, also records
// clients that decode audio in WebAssembly and play it through Web Audio.
async () => {
  const CHUNK_DURATION_MS = 250;
  const AUDIO_BITS_PER_SECOND = 48_000;
  // -60 dBFS.
  const MIN_SOUND_AMPLITUDE = 0.001;
  // Longer than a chunk at 48 kHz, so that the analyser misses no sample between two chunks.
  const ANALYSER_SAMPLE_COUNT = 16_384;

  const tabStream = await navigator.mediaDevices.getDisplayMedia({
    preferCurrentTab: true,
    // The API requires a video track. It is not recorded.
    video: { width: 16, height: 16, frameRate: 1 },
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const audioStream = new MediaStream(tabStream.getAudioTracks());

  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: ANALYSER_SAMPLE_COUNT });
  audioContext.createMediaStreamSource(audioStream).connect(analyser);
  const samples = new Float32Array(ANALYSER_SAMPLE_COUNT);

  let pending = { chunks: [], hasSound: false };
  const recorder = new MediaRecorder(audioStream, {
    mimeType: 'audio/webm;codecs=opus',
    audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
  });
  recorder.ondataavailable = (event) => {
    pending.chunks.push(event.data);
    analyser.getFloatTimeDomainData(samples);
    pending.hasSound ||= samples.some((sample) => Math.abs(sample) >= MIN_SOUND_AMPLITUDE);
  };
  recorder.start(CHUNK_DURATION_MS);

  return {
    async readAudio() {
      const { chunks, hasSound } = pending;
      pending = { chunks: [], hasSound: false };
      const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
      const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      return { base64, hasSound };
    },
  };
};
