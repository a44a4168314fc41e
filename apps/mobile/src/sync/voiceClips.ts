import type { Session } from './session';
import { readResponse, serializeFormData } from '../api/client';
import type { AudioFiles } from '../device/audioFiles';

// Covers the upload and the recognition of the longest clip.
const TRANSCRIPTION_TIMEOUT_MS = 60_000;

/** Resolves to the words in the clip at path, or to "" when it has none. */
export async function requestTranscription(
  session: Session,
  audioFiles: AudioFiles,
  path: string,
): Promise<string> {
  const byteCount = await audioFiles.getSize(path);
  if (byteCount === 0) return '';

  const { formPart } = await audioFiles.readChunk(path, 0, byteCount);
  const api = session.createApi(TRANSCRIPTION_TIMEOUT_MS);
  const { text } = await readResponse(
    api.POST('/assistant/transcribe', {
      // The generated types describe a binary field as a string.
      body: { audio: formPart as unknown as string },
      bodySerializer: serializeFormData,
    }),
  );
  return text.trim();
}
