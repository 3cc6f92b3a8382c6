import { hash } from 'node:crypto';

import { COMPLAINT_TYPES, type ComplaintType } from '@/domain/complaints/complaint';
import type { ServerContext } from '@/functions/src/core/context';
import { getMediaRef, type MediaRecord } from '@/functions/src/media/mediaRecords';
import { processPhoto } from '@/functions/src/media/processPhoto';

import { renderPicture } from '../pictures/renderPicture';

const PICTURE_STATES = ['dirty', 'clean'] as const;

type PictureName = `${ComplaintType}-${(typeof PICTURE_STATES)[number]}`;
export type PhotoUrls = Record<PictureName, string>;

export interface Picture {
  name: PictureName;
  photo: Buffer;
  thumbnail: Buffer;
}

interface StoredPhotos {
  photoUrls: PhotoUrls;
  uploads: Omit<MediaRecord, 'ownerId' | 'parent' | 'createdAt'>[];
}

export function renderPictures(): Promise<Picture[]> {
  const pictures = COMPLAINT_TYPES.flatMap((type) =>
    PICTURE_STATES.map(async (state): Promise<Picture> => ({
      name: `${type}-${state}`,
      ...(await processPhoto(await renderPicture(type, state))),
    })),
  );
  return Promise.all(pictures);
}

/** Stores one set of photos for all the records of a GP, because an upload for each record would take minutes. */
export async function storeGpPhotos(context: ServerContext, gpId: string, pictures: Picture[]): Promise<StoredPhotos> {
  const photoUrls: Partial<PhotoUrls> = {};
  const uploads: StoredPhotos['uploads'] = [];

  for (const { name, photo, thumbnail } of pictures) {
    const url = await context.mediaStore.put(photo, `history-${gpId}-${name}.jpg`);
    const thumbnailUrl = await context.mediaStore.put(thumbnail, `history-${gpId}-${name}-thumbnail.jpg`);
    photoUrls[name] = url;
    uploads.push({
      id: getMediaRef(context, url).id,
      url,
      thumbnailUrl,
      contentType: 'image/jpeg',
      sha256: hash('sha256', photo),
    });
  }
  return { photoUrls: photoUrls as PhotoUrls, uploads };
}
