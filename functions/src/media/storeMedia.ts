import type { MediaStore } from '../core/context';
import type { MediaRecord } from './mediaRecords';
import { processPhoto } from './processPhoto';
import { validateVoiceNote } from './validateVoiceNote';

type StoredUrls = Pick<MediaRecord, 'url' | 'thumbnailUrl'>;

export async function storePhoto(mediaStore: MediaStore, content: Buffer, baseName: string): Promise<StoredUrls> {
  const { photo, thumbnail } = await processPhoto(content);
  const [url, thumbnailUrl] = await Promise.all([
    mediaStore.put(photo, `${baseName}.jpg`),
    mediaStore.put(thumbnail, `${baseName}-thumbnail.jpg`),
  ]);
  return { url, thumbnailUrl };
}

export async function storeVoiceNote(mediaStore: MediaStore, content: Buffer, baseName: string): Promise<StoredUrls> {
  validateVoiceNote(content);
  const url = await mediaStore.put(content, `${baseName}.m4a`);
  // Audio has one size.
  return { url, thumbnailUrl: url };
}
