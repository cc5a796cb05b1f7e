import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../file-sharer';

const DIRECTORY_NAME = 'shared-files';

export const nativeFileSharer: FileSharer = {
  // The file stays after the share sheet closes, because the receiving app may read it later.
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  clearFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
