import { hash } from 'node:crypto';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';
import type { DeferredWrite } from '../core/transaction';

export const MEDIA_TYPES = ['image/jpeg', 'audio/mp4'] as const;
type MediaType = (typeof MEDIA_TYPES)[number];

/** The record that an upload is attached to. Its readers may read the upload. */
export interface MediaParent {
  collection: 'complaints' | 'inspections' | 'feedback';
  id: string;
}

/** Document `media/{SHA-256 of url}`. */
export interface MediaRecord {
  id: string;
  url: string;
  thumbnailUrl: string;
  ownerId: string;
  contentType: MediaType;
  /** Digest of the bytes as they were uploaded. */
  sha256: string;
  parent: MediaParent | null;
  createdAt: string;
}

export function getMediaRef(context: ServerContext, url: string): DocumentReference<MediaRecord> {
  return getCollection(context, 'media').doc(hash('sha256', url));
}

interface Attachment {
  urls: string[];
  ownerId: string;
  parent: MediaParent;
  /** Defaults to photos. */
  contentType?: MediaType;
}

/** Refuses any of `urls` that is not an unattached upload of `ownerId`. The returned write attaches them to `parent`. */
export async function prepareMediaAttachment(
  context: ServerContext,
  transaction: Transaction,
  { urls, ownerId, parent, contentType = 'image/jpeg' }: Attachment,
): Promise<DeferredWrite> {
  async function readUpload(url: string): Promise<MediaRecord> {
    const media = (await transaction.get(getMediaRef(context, url))).data();
    if (media?.ownerId !== ownerId || media.parent !== null) {
      throw createRefusal('unknownMedia', `URL "${url}" is not an unattached upload of uid "${ownerId}"`);
    }
    if (media.contentType !== contentType) {
      throw createRefusal('invalidMedia', `URL "${url}" has type ${media.contentType}; expected ${contentType}`);
    }
    return media;
  }

  const uploads = await Promise.all(urls.map(readUpload));
  return () => {
    for (const { url, sha256 } of uploads) {
      transaction.update(getMediaRef(context, url), { parent });
      transaction.set(getCollection(context, 'mediaDigests').doc(sha256), { id: sha256, parent });
    }
  };
}
