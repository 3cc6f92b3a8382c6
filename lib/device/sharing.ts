import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { Share } from 'react-native';

import type { Sharing } from '@/context/device';

import { consumeFile } from './fileStore';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS ignores the 14 mm @page margin of lib/pdf and takes this option instead, which Android ignores.
const IOS_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** A share sheet that cannot open fails within this time. */
const SHEET_OPEN_TIMEOUT_MS = 2000;

function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, 'shared', fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** On iOS `shareAsync` never settles once the user picks an app and cancels there, leaving the button busy. */
function openShareSheet(file: File, mimeType: string): Promise<void> {
  return pTimeout(shareAsync(file.uri, { mimeType }), { milliseconds: SHEET_OPEN_TIMEOUT_MS, fallback: () => {} });
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ fileName, mimeType, content, encoding }) {
    const file = createCacheFile(fileName);
    file.write(content, { encoding });
    await openShareSheet(file, mimeType);
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
    const file = createCacheFile(fileName);
    file.write(await consumeFile(uri));
    await openShareSheet(file, 'application/pdf');
  },
};
