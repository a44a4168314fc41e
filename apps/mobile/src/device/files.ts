import { File } from 'expo-file-system';

export type PickedFile = {
  uri: string;
  /** On Android this can be a document id without an extension, such as "msf:42". */
  name: string;
  /** In bytes. */
  size: number;
  /** The value for a file field of a multipart request. */
  formPart: Blob;
};

export type Files = {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
};

export const nativeFiles: Files = {
  async pickFile(mimeTypes) {
    const { result: file } = await File.pickFileAsync({ mimeTypes });
    return file && { uri: file.uri, name: file.name, size: file.size, formPart: file };
  },
};
