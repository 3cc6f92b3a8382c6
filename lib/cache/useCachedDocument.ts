import { doc, onSnapshot } from 'firebase/firestore';
import type { ZodType } from 'zod';

import { useCachedQuery, type CachedQuery } from './useCachedQuery';

interface DocumentSource<T> {
  collectionName: string;
  id: string;
  schema: ZodType<T>;
  isPublic?: boolean;
}

/** An `id` can come from a link, and an unescaped slash in it would make `doc` throw. */
function getPath({ collectionName, id }: DocumentSource<unknown>): string {
  return `${collectionName}/${encodeURIComponent(id)}`;
}

/** `data` is null when the server reports that the document does not exist. */
export function useCachedDocument<T>(source: DocumentSource<T> | null): CachedQuery<T | null> {
  return useCachedQuery<T | null>(
    source && {
      key: `document/${getPath(source)}`,
      schema: source.schema.nullable(),
      isPublic: source.isPublic,
      subscribe: ({ firestore }, observer) =>
        onSnapshot(
          doc(firestore, getPath(source)),
          { includeMetadataChanges: true },
          (snapshot) => {
            if (snapshot.metadata.fromCache) observer.onDisconnect();
            else observer.onData(snapshot.data() ?? null);
          },
          observer.onError,
        ),
    },
  );
}
