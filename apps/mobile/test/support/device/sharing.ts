import type { SharedFile, Sharing } from '../../../src/device/sharing';

export type TestSharing = Sharing & {
  sharedTexts: { title: string; text: string }[];
  /** The shared files whose copies are still on the phone. */
  sharedFiles: SharedFile[];
};

export function createTestSharing(): TestSharing {
  const sharedTexts: TestSharing['sharedTexts'] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (content) => void sharedTexts.push(content),
    shareFile: async (file) => void sharedFiles.push(file),
    deleteSharedFiles: () => void sharedFiles.splice(0),
  };
}
