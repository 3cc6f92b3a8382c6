import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { formatQrPayload } from '@/domain/sites/qrPayload';

const SECRET_BYTE_COUNT = 32;

/** Document `siteSecrets/{siteId}`. */
interface SiteSecret {
  id: string;
  qrSecret: string;
}

export function createSiteSecret(siteId: string): SiteSecret {
  return { id: siteId, qrSecret: randomBytes(SECRET_BYTE_COUNT).toString('base64url') };
}

export function createQrPayload({ id, qrSecret }: SiteSecret): string {
  return formatQrPayload({ siteId: id, signature: createHmac('sha256', qrSecret).update(id).digest('base64url') });
}

/** Compares in constant time, so that response times reveal nothing about the signature. */
export function verifyQrPayload(qrPayload: string, secret: SiteSecret): boolean {
  const actual = Buffer.from(qrPayload);
  const expected = Buffer.from(createQrPayload(secret));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
