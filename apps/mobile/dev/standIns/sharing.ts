import type { Sharing } from '../../src/device/sharing';

function downloadBlob(name: string, blob: Blob): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** Downloads what a phone would hand to the share sheet. */
export const browserSharing: Sharing = {
  shareText: async ({ title, text }) => downloadBlob(`${title}.txt`, new Blob([text])),
  shareFile: async ({ name, mimeType, bytes }) =>
    downloadBlob(name, new Blob([bytes], { type: mimeType })),
  deleteSharedFiles: () => {},
};
