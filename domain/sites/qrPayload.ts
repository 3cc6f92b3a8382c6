import { idSchema } from '../schemas';

const PREFIX = 'UJLA1';
const SEPARATOR = '.';

interface SiteCode {
  siteId: string;
  /** The base64url HMAC-SHA256 of `siteId` under the site's secret. */
  signature: string;
}

export function formatQrPayload({ siteId, signature }: SiteCode): string {
  return [PREFIX, siteId, signature].join(SEPARATOR);
}

/** Returns null for any text that is not a site's code. Only the server can verify `signature`. */
export function parseQrPayload(qrPayload: string): SiteCode | null {
  const [prefix, siteId = '', signature, ...extraParts] = qrPayload.split(SEPARATOR);
  if (prefix !== PREFIX || !idSchema.safeParse(siteId).success || !signature || extraParts.length > 0) return null;
  return { siteId, signature };
}
