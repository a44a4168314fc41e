import type { AudioFiles } from '../../src/device/audioFiles';
import { encodeHex } from '../../src/lib/bytes';

// Each file is one cache whose entries are its parts, so appending does not rewrite the file.
const getCacheName = (path: string) => `audio/${path}`;

export async function appendToFile(path: string, part: Blob): Promise<void> {
  const cache = await caches.open(getCacheName(path));
  await cache.put(`/${crypto.randomUUID()}`, new Response(part));
}

async function readFile(path: string): Promise<Blob> {
  const cache = await caches.open(getCacheName(path));
  const responses = await cache.matchAll();
  return new Blob(await Promise.all(responses.map((response) => response.blob())));
}

export const browserAudioFiles: AudioFiles = {
  getSize: async (path) => (await readFile(path)).size,
  async readChunk(path, offset, byteCount) {
    const formPart = (await readFile(path)).slice(offset, offset + byteCount);
    const digest = await crypto.subtle.digest('SHA-256', await formPart.arrayBuffer());
    return { formPart, sha256: encodeHex(digest) };
  },
  deleteFile: async (path) => void (await caches.delete(getCacheName(path))),
  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await appendToFile(path, await response.blob());
  },
  measureDurationMs: (sourceUri) =>
    new Promise((resolve) => {
      const audio = new Audio(sourceUri);
      audio.onloadedmetadata = () =>
        resolve(Number.isFinite(audio.duration) ? audio.duration * 1000 : null);
      audio.onerror = () => resolve(null);
    }),
};
