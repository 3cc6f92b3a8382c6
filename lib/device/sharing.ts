import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/context/device';

import { consumeFile } from './fileStore';

const A4_SIZE_POINTS = { width: 595, height: 842 };

function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, 'shared', fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ fileName, mimeType, content, encoding }) {
    const file = createCacheFile(fileName);
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    const file = createCacheFile(fileName);
    file.write(await consumeFile(uri));
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
