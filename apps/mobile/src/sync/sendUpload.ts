import type { Session } from './session';
import type { Upload } from './uploads';
import { readResponse, serializeFormData } from '../api/client';
import type { Device } from '../device/Device';

// Every attempt starts with a chunk that the slowest link can send within the timeout.
const FIRST_CHUNK_BYTES = 64 * 1024;
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
const FAST_CHUNK_MS = 3000;

export type UploadContext = {
  session: Session;
  device: Pick<Device, 'audioFiles' | 'network' | 'system'>;
};

export class EmptyFileError extends Error {}

/** Sends the rest of the file, and resolves when the server has stored all of it. */
export async function sendUpload(
  { session, device: { audioFiles, system } }: UploadContext,
  { id, meetingId, path, recordedAt, receivedBytes }: Upload,
  onProgress: (progress: Pick<Upload, 'receivedBytes' | 'percent'>) => void,
): Promise<void> {
  const api = session.createApi(CHUNK_TIMEOUT_MS);
  const totalBytes = await audioFiles.getSize(path);
  if (totalBytes === 0) throw new EmptyFileError(`The file at path=${path} is missing or empty`);
  let offset = receivedBytes;
  let chunkBytes = FIRST_CHUNK_BYTES;

  while (true) {
    const startedAtMs = system.getTimeMs();
    const byteCount = Math.min(chunkBytes, totalBytes - offset);
    const { formPart, sha256 } = await audioFiles.readChunk(path, offset, byteCount);
    const progress = await readResponse(
      api.POST('/meetings/{id}/audio', {
        params: { path: { id: meetingId } },
        body: {
          uploadId: id,
          offset,
          totalBytes,
          recordedAt,
          // The generated types describe a binary field as a string.
          chunk: formPart as unknown as string,
          chunkSha256: sha256,
        },
        bodySerializer: serializeFormData,
      }),
    );
    if (progress.isComplete) return;

    // The server can be ahead after a lost reply, or behind after it discarded a stale upload.
    offset = progress.receivedBytes;
    onProgress({ receivedBytes: offset, percent: Math.floor((100 * offset) / totalBytes) });
    if (system.getTimeMs() - startedAtMs < FAST_CHUNK_MS) {
      chunkBytes = Math.min(chunkBytes * 2, MAX_CHUNK_BYTES);
    }
  }
}
