import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { MediaSize } from '@/context/backend';
import { useServices, type Services } from '@/context/services';
import { useIdentity } from '@/lib/session/useIdentity';

import { isLocalUrl } from './localMedia';

interface MediaFile {
  uri: string | null;
  hasFailed: boolean;
}

/** Resolves a local or uploaded media URL to a file on the phone. */
export function getMediaUri(
  { localMedia, mediaCache }: Services,
  ownerId: string,
  url: string,
  size: MediaSize,
): Promise<string | null> {
  return isLocalUrl(url) ? localMedia.getUri(url) : mediaCache.getUri(ownerId, url, size);
}

/** A failed download is repeated on reconnect. */
export function useMediaUri(url: string | null, size: MediaSize): MediaFile {
  const services = useServices();
  const { ownerId } = useIdentity();
  const restartCount = useStore(services.connection.store, (state) => state.restartCount);
  const [result, setResult] = useState<{ url: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!url) return;
    let isCurrent = true;
    getMediaUri(services, ownerId, url, size)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResult({ url, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [services, ownerId, url, size, restartCount]);

  if (result?.url !== url) return { uri: null, hasFailed: false };
  return { uri: result.uri, hasFailed: result.uri === null };
}
