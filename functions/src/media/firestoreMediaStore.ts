import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { MediaStore } from '../core/context';

const URL_PREFIX = 'firestore://mediaFiles/';

/** Keeps each file in one document, so a deployment needs no object store. A document holds at most 1 MiB. */
export function createFirestoreMediaStore(firestore: Firestore): MediaStore {
  const files = getCollection({ firestore }, 'mediaFiles');

  return {
    put: async (file, path) => {
      const id = encodeURIComponent(path);
      await files.doc(id).set({ id, content: file });
      return URL_PREFIX + id;
    },
    get: async (url) => (await files.doc(getFileId(url)).get()).data()?.content ?? null,
    delete: async (url) => {
      await files.doc(getFileId(url)).delete();
    },
  };
}

function getFileId(url: string): string {
  if (!url.startsWith(URL_PREFIX)) throw new Error(`url "${url}" does not start with "${URL_PREFIX}"`);
  return url.slice(URL_PREFIX.length);
}
