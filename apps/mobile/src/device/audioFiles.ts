import { createAudioPlayer } from 'expo-audio';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import { encodeHex } from '../lib/bytes';

const METADATA_TIMEOUT_MS = 3000;

export type AudioChunk = {
  /** The value for a file field of a multipart request. */
  formPart: Blob;
  sha256: string;
};

/** A path is relative to the app's document directory, which iOS moves when the app is updated. */
export type AudioFiles = {
  /** Resolves to 0 for a missing file. */
  getSize: (path: string) => Promise<number>;
  readChunk: (path: string, offset: number, byteCount: number) => Promise<AudioChunk>;
  /** Does nothing for a missing file. */
  deleteFile: (path: string) => Promise<void>;
  /** Copies a picked file, whose sourceUri does not stay readable, to path. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /** Resolves to null for a format that the phone cannot play. The server may still decode it. */
  measureDurationMs: (sourceUri: string) => Promise<number | null>;
};

const getFile = (path: string) => new File(Paths.document, path);

function readBytes(file: File, offset: number, byteCount: number): Uint8Array<ArrayBuffer> {
  // File.slice would load the whole file into memory.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const nativeAudioFiles: AudioFiles = {
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  async readChunk(path, offset, byteCount) {
    const file = getFile(path);
    const bytes = readBytes(file, offset, byteCount);
    // React Native cannot build a Blob from bytes. Expo's fetch accepts any part with bytes().
    const formPart = { name: file.name, bytes: async () => bytes } as unknown as Blob;
    return { formPart, sha256: encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)) };
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  importFile: (sourceUri, path) => new File(sourceUri).copy(getFile(path)),
  measureDurationMs: (sourceUri) =>
    new Promise((resolve) => {
      // Deactivating the audio session would end a recording that is running.
      const player = createAudioPlayer(sourceUri, { keepAudioSessionActive: true });
      const timer = setTimeout(() => reportDuration(null), METADATA_TIMEOUT_MS);
      const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, duration }) => {
        if (isLoaded) reportDuration(duration * 1000);
      });

      function reportDuration(durationMs: number | null): void {
        clearTimeout(timer);
        subscription.remove();
        player.remove();
        player.release();
        resolve(durationMs);
      }
    }),
};
