import type { OfficialActor } from '@/domain/accounts/roles';
import { siteSchema, type Site } from '@/domain/sites/site';
import { readSite } from '@/functions/src/sites/readSite';
import { saveSite } from '@/functions/src/sites/saveSite';

import { createUniqueId } from './context';
import { createPosition } from './requests';
import type { StaffedGp } from './staffedGp';

export type TestSite = Site & { qrPayload: string };

/** An actor for direct handler calls. It has no account. */
export const STATE_ADMINISTRATOR: OfficialActor = {
  uid: 'state-administrator',
  role: 'smd',
  isAdmin: true,
  districtId: null,
  blockId: null,
  gpId: null,
  accessVersion: 1,
};

/** Saves a site at the origin of `createPosition`, so `createPosition({ distanceM })` is that far from it. */
export async function createSite(
  { context, gp }: Pick<StaffedGp, 'context' | 'gp'>,
  overrides: Partial<Site> = {},
): Promise<TestSite> {
  const { lat, lng } = createPosition();
  const data = { id: `site-${createUniqueId()}`, gpId: gp.id, name: 'Bus stand toilet', lat, lng, ...overrides };
  const { qrPayload } = await saveSite(context, { actor: STATE_ADMINISTRATOR, data, now: new Date() });
  return { ...siteSchema.parse(await readSite(context, STATE_ADMINISTRATOR, data.id)), qrPayload };
}
