import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '../types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: FileAccess = {
  openFile: async (uri) => new File(uri),

  deleteFile: (uri) => deleteIfExists(new File(uri)),

  // The file outlives the share sheet, because Android apps read it after the sheet closes.
  async shareFile({ name, mimeType, content }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles: () => deleteIfExists(getSharedDirectory())
};
