import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../parts';

const DOWNLOADS = 'downloads';
/** Where expo-document-picker copies what is picked. */
const PICKED = 'DocumentPicker';

export const phoneFiles: Files = {
  save({ bytes, contentType, fileName }) {
    // A folder each, so that two files of one name can both be open, and other apps see the real name.
    const file = new File(Paths.cache, DOWNLOADS, randomUUID(), fileName.replace(/[/\\:%#?]|^\./g, '_'));
    file.create({ intermediates: true });
    file.write(bytes);
    return { uri: file.uri, contentType, fileName };
  },
  share: ({ uri, contentType, fileName }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: fileName }),
  read: (uri) => new File(uri).bytes(),
  removeAll() {
    for (const name of [DOWNLOADS, PICKED]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
