import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { MediaStore } from '@/functions/src/core/context';

/** Relative to the repository root. */
export const DEV_MEDIA_DIRECTORY = '.dev-data/media';

/** Keeps files in `directory`, an absolute path, and returns file URLs. */
export function createLocalMediaStore(directory: string): MediaStore {
  const urlPrefix = pathToFileURL(directory + sep).href;

  function getFilePath(url: string): string {
    if (!url.startsWith(urlPrefix)) throw new Error(`url "${url}" does not start with "${urlPrefix}"`);
    return fileURLToPath(url);
  }

  return {
    put: async (file, path) => {
      const filePath = join(directory, encodeURIComponent(path));
      await mkdir(directory, { recursive: true });
      await writeFile(filePath, file);
      return pathToFileURL(filePath).href;
    },
    get: async (url) => {
      const filePath = getFilePath(url);
      return existsSync(filePath) ? readFile(filePath) : null;
    },
    delete: async (url) => rm(getFilePath(url), { force: true }),
  };
}
