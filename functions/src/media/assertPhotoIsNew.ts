import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';
import { getMediaRef } from './mediaRecords';

/** Refuses an upload whose bytes are those of a photo that is already attached to any record. */
export async function assertPhotoIsNew(context: ServerContext, transaction: Transaction, url: string): Promise<void> {
  const sha256 = (await transaction.get(getMediaRef(context, url))).data()?.sha256;
  if (sha256 && (await transaction.get(getCollection(context, 'mediaDigests').doc(sha256))).exists) {
    throw createRefusal('photoReused', `A file with SHA-256 ${sha256} is already attached to a record`);
  }
}
