import type { FileStore } from '@/context/device';
import type { LocalMedia, RecordStore } from '@/context/offline';

const LOCAL_URL_PREFIX = 'local:';

export function isLocalUrl(url: string): boolean {
  return url.startsWith(LOCAL_URL_PREFIX);
}

export function isLocalPhotoUrl(url: string): boolean {
  return isLocalUrl(url) && url.endsWith('.jpg');
}

function getFileName(url: string): string {
  return url.slice(LOCAL_URL_PREFIX.length);
}

export function createLocalMedia(files: FileStore, createUuid: () => string): LocalMedia {
  return {
    async save(bytes, extension) {
      const fileName = `${createUuid()}.${extension}`;
      await files.write(fileName, bytes);
      return LOCAL_URL_PREFIX + fileName;
    },

    async read(url) {
      const bytes = await files.read(getFileName(url));
      if (!bytes) return null;
      // The file's UUID is the upload's idempotency key, so a repeated upload stores nothing new.
      const [requestId = ''] = getFileName(url).split('.');
      return { requestId, contentType: isLocalPhotoUrl(url) ? 'image/jpeg' : 'audio/mp4', bytes };
    },

    getUri: (url) => files.getUri(getFileName(url)),

    async remove(urls) {
      await Promise.all(urls.map((url) => files.remove(getFileName(url))));
    },
  };
}

/** Deletes the files that a kill left behind between a file operation and the matching storage write. */
export async function removeUnreferencedFiles(files: FileStore, recordStores: RecordStore[]): Promise<void> {
  const storedText = recordStores.flatMap((records) => records.listKeys().map(records.getText)).join();
  const unreferencedNames = (await files.list()).filter((fileName) => !storedText.includes(fileName));
  await Promise.all(unreferencedNames.map(files.remove));
}
