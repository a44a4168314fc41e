import { File } from 'node:buffer';

import type { Files, PickedFile } from '../../../src/device/files';

/** The user cancels the picker unless a test mocks a file. */
export function createTestFiles(): jest.Mocked<Files> {
  return { pickFile: jest.fn().mockResolvedValue(null) };
}

export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const file = new File([content], name);
  return {
    uri: `file:///picked/${name}`,
    name,
    size: file.size,
    formPart: file as unknown as Blob,
  };
}
