import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The system share sheet. expo-sharing takes only files, so text goes through React Native. */
export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, content, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  async shareView(viewRef, fileName) {
    const uri = await captureRef(viewRef, {
      format: 'png',
      fileName: fileName.replace(/\.png$/, ''),
    });
    const fileUri = uri.startsWith('file://') ? uri : `file://${uri}`;
    await Sharing.shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
