import { siteCodesSchema } from '@/domain/sites/site';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import { useAdminCall } from './useAdminCall';

interface SiteCode {
  /** Has data only once the server confirms it, because a stored code may have been rotated since. */
  qrPayload: CachedQuery<string>;
  rotateCode(): Promise<void>;
}

export function useSiteCode(siteId: string): SiteCode {
  const callFunction = useAdminCall();
  const codes = useCachedCall({ name: 'getSiteCodes', request: { siteId }, schema: siteCodesSchema });

  return {
    qrPayload: { ...codes, data: codes.status === 'live' ? codes.data?.sites[0]?.qrPayload : undefined },
    async rotateCode() {
      // A call whose response is lost can still have rotated the code.
      await callFunction('rotateSiteSecret', { siteId }).finally(codes.refresh);
    },
  };
}
