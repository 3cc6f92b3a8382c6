import { hash } from 'node:crypto';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';
import type { DeferredWrite } from '../core/transaction';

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
  contentType: string;
  /** Digest of the bytes as they were uploaded. */
  sha256: string;
  parent: MediaParent | null;
  createdAt: string;
}

export function getMediaRef(context: ServerContext, url: string): DocumentReference<MediaRecord> {
  return getCollection(context, 'media').doc(hash('sha256', url));
}

/** Refuses any of `urls` that is not an unattached upload of `ownerId`. The returned write attaches them to `parent`. */
export async function prepareMediaAttachment(
  context: ServerContext,
  transaction: Transaction,
  { urls, ownerId, parent }: { urls: string[]; ownerId: string; parent: MediaParent },
): Promise<DeferredWrite> {
  const snapshots = await Promise.all(urls.map((url) => transaction.get(getMediaRef(context, url))));

  snapshots.forEach((snapshot, index) => {
    const media = snapshot.data();
    if (media?.ownerId !== ownerId || media.parent !== null) {
      throw createRefusal('unknownMedia', `URL "${urls[index]}" is not an unattached upload of uid "${ownerId}"`);
    }
  });
  return () => snapshots.forEach(({ ref }) => transaction.update(ref, { parent }));
}
