import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type Sharing = {
  /** title becomes the subject when the user shares by e-mail. */
  shareText: (content: { title: string; text: string }) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** shareFile keeps its copy, because the receiving app can read it after the sheet has closed. */
  deleteSharedFiles: () => void;
};

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const nativeSharing: Sharing = {
  async shareText({ title, text }) {
    await Share.share({ title, message: text }, { subject: title });
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
