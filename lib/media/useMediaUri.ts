import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { MediaSize } from '@/context/backend';
import { useServices } from '@/context/services';
import { useIdentity } from '@/lib/session/useIdentity';

import { isLocalUrl } from './localMedia';

interface MediaFile {
  uri: string | null;
  hasFailed: boolean;
}

/** Resolves a local or uploaded media URL to a file on the phone. A failed download is repeated on reconnect. */
export function useMediaUri(url: string | null, size: MediaSize): MediaFile {
  const { connection, localMedia, mediaCache } = useServices();
  const { ownerId } = useIdentity();
  const restartCount = useStore(connection.store, (state) => state.restartCount);
  const [result, setResult] = useState<{ url: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!url) return;
    let isCurrent = true;
    const pendingUri = isLocalUrl(url) ? localMedia.getUri(url) : mediaCache.getUri(ownerId, url, size);
    pendingUri
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResult({ url, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [localMedia, mediaCache, ownerId, url, size, restartCount]);

  if (result?.url !== url) return { uri: null, hasFailed: false };
  return { uri: result.uri, hasFailed: result.uri === null };
}
