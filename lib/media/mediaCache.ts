import type { Api, MediaSize } from '@/context/backend';
import type { FileStore } from '@/context/device';
import type { MediaCache } from '@/context/offline';

const MAX_CACHED_FILE_COUNT = 500;
// File names hold 255 bytes. The end of a media URL is what distinguishes it.
const URL_SUFFIX_LENGTH = 150;

function getFileName(ownerId: string, url: string, size: MediaSize): string {
  return `${ownerId}_${size}_${url.replace(/[^\w.-]/g, '_').slice(-URL_SUFFIX_LENGTH)}`;
}

export function createMediaCache(files: FileStore, downloadMedia: Api['downloadMedia']): MediaCache {
  const pendingUris = new Map<string, Promise<string | null>>();

  async function loadUri(fileName: string, ownerId: string, url: string, size: MediaSize): Promise<string | null> {
    const storedUri = await files.getUri(fileName);
    if (storedUri) return storedUri;
    const bytes = await downloadMedia(ownerId, url, size);
    // `clear` drops the pending entry, so a download that outlasts a sign-out is not kept.
    if (pendingUris.has(fileName)) await files.write(fileName, bytes);
    return files.getUri(fileName);
  }

  function getUri(ownerId: string, url: string, size: MediaSize): Promise<string | null> {
    const fileName = getFileName(ownerId, url, size);
    const pendingUri =
      pendingUris.get(fileName) ?? loadUri(fileName, ownerId, url, size).finally(() => pendingUris.delete(fileName));
    pendingUris.set(fileName, pendingUri);
    return pendingUri;
  }

  return {
    getUri,

    async read(ownerId, url, size) {
      await getUri(ownerId, url, size);
      return files.read(getFileName(ownerId, url, size));
    },

    async clear(ownerId) {
      const isOwned = (fileName: string): boolean => fileName.startsWith(`${ownerId}_`);
      for (const fileName of [...pendingUris.keys()].filter(isOwned)) pendingUris.delete(fileName);
      await Promise.all((await files.list()).filter(isOwned).map(files.remove));
    },
  };
}

export async function trimMediaCache(files: FileStore): Promise<void> {
  const oldestNames = (await files.list()).slice(0, -MAX_CACHED_FILE_COUNT);
  await Promise.all(oldestNames.map(files.remove));
}
