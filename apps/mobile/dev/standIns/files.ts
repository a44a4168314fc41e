import type { Files } from '../../src/device/files';

function openFileDialog(mimeTypes: string[]): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserFiles: Files = {
  async pickFile(mimeTypes) {
    const file = await openFileDialog(mimeTypes);
    if (!file) return null;
    return { uri: URL.createObjectURL(file), name: file.name, size: file.size, formPart: file };
  },
};
