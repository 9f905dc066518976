import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const CACHE_DIRECTORY_NAME = 'shared-files';

/**
 * The system share sheet. expo-sharing takes only files, so text goes through React Native.
 * A receiving app can read a file after the sheet has closed, so files are deleted at the next
 * launch, and with the user's data: they can hold the recovery code.
 */
export function createSharing() {
  const cacheDirectory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);

  function deleteSharedFiles() {
    if (cacheDirectory.exists) cacheDirectory.delete();
  }

  async function shareFile({ fileName, content, mimeType, encoding = 'utf8' }) {
    const file = new File(cacheDirectory, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await Sharing.shareAsync(file.uri, { mimeType });
  }

  deleteSharedFiles();

  return {
    shareFile,
    deleteSharedFiles,

    async shareText(text) {
      await Share.share({ message: text });
    },

    async shareView(viewRef, fileName) {
      const content = await captureRef(viewRef, { format: 'png', result: 'base64' });
      await shareFile({ fileName, content, mimeType: 'image/png', encoding: 'base64' });
    },
  };
}
