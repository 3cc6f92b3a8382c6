import { File, type Directory } from 'expo-file-system';

import type { Bytes, FileStore } from '@/context/device';

export function createFileStore(directory: Directory): FileStore {
  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  return {
    async write(fileName, bytes) {
      // The operating system can delete a cache directory while the app runs.
      directory.create({ idempotent: true, intermediates: true });
      // Renaming is atomic, so a kill or a full disk never leaves a truncated file under `fileName`.
      const partialFile = new File(directory, `${fileName}.partial`);
      partialFile.create({ overwrite: true });
      partialFile.write(bytes);
      partialFile.rename(fileName);
    },
    read: async (fileName) => findFile(fileName)?.bytes() ?? null,
    getUri: async (fileName) => findFile(fileName)?.uri ?? null,
    remove: async (fileName) => findFile(fileName)?.delete(),
    async list() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, modifiedAtMs: file.modificationTime ?? 0 }))
        .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
        .map((file) => file.name);
    },
  };
}

/** Reads a temporary file that a native module wrote, and deletes it. */
export async function consumeFile(uri: string): Promise<Bytes> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
