import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/context/device';

import { consumeFile } from './fileStore';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS ignores the 14 mm @page margin of lib/pdf and takes this option instead, which Android ignores.
const IOS_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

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
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
    const file = createCacheFile(fileName);
    file.write(await consumeFile(uri));
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
