import { doc, onSnapshot } from 'firebase/firestore';
import type { ZodType } from 'zod';

import { useCachedQuery, type CachedQuery } from './useCachedQuery';

interface DocumentSource<T> {
  path: string;
  schema: ZodType<T>;
  isPublic?: boolean;
}

/** `data` is null when the server reports that the document does not exist. */
export function useCachedDocument<T>(source: DocumentSource<T> | null): CachedQuery<T | null> {
  return useCachedQuery<T | null>(
    source && {
      key: `document/${source.path}`,
      schema: source.schema.nullable(),
      isPublic: source.isPublic,
      subscribe: ({ firestore }, observer) =>
        onSnapshot(
          doc(firestore, source.path),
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
