import { File } from 'node:buffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AudioFiles } from '../../../src/device/audioFiles';

/** ADTS AAC of "I will send the revised proposal on Friday". */
export const SPEECH_BYTES = readFileSync(
  join(__dirname, '../../../../api/tests/fixtures/proposal.aac'),
);

export type TestAudioFiles = AudioFiles & {
  contentsByPath: Map<string, Buffer>;
  measureDurationMs: jest.MockedFunction<AudioFiles['measureDurationMs']>;
};

/** Every imported file contains SPEECH_BYTES. */
export function createTestAudioFiles(): TestAudioFiles {
  const contentsByPath = new Map<string, Buffer>();

  return {
    contentsByPath,
    getSize: async (path) => contentsByPath.get(path)?.length ?? 0,
    async readChunk(path, offset, byteCount) {
      const bytes = contentsByPath.get(path)?.subarray(offset, offset + byteCount);
      if (!bytes) throw new Error(`No audio file exists at path=${path}`);
      return {
        formPart: new File([bytes], path) as unknown as Blob,
        sha256: createHash('sha256').update(bytes).digest('hex'),
      };
    },
    deleteFile: async (path) => void contentsByPath.delete(path),
    importFile: async (_sourceUri, path) => void contentsByPath.set(path, SPEECH_BYTES),
    measureDurationMs: jest.fn().mockResolvedValue(null),
  };
}
