import type { Posting } from '@/domain/accounts/posting';
import type { OfficialActor } from '@/domain/accounts/roles';
import type { Area, GpPath } from '@/domain/areas/area';
import { coordinatesSchema } from '@/domain/position';
import type { Site } from '@/domain/sites/site';
import { createOfficialUid } from '@/functions/src/accounts/authAccounts';
import { provisionAccount } from '@/functions/src/accounts/provisionAccount';
import { readGp } from '@/functions/src/areas/readArea';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { readResults } from '@/functions/src/core/readResults';
import { saveSite } from '@/functions/src/sites/saveSite';

import { TEST_LOGINS } from '../../testLogins';
import type { GpProfile } from './gpProfiles';

type Staff = Record<'vdo' | 'supervisor', { id: string; name: string }>;

/** A GP with all that its generated records refer to. */
export interface HistoryGp extends GpProfile, Staff {
  gp: Area & GpPath;
  sites: Site[];
  /** The postings for which to generate attendance. */
  postings: Posting[];
}

const MOHI_STAFF: Staff = {
  vdo: { id: createOfficialUid(TEST_LOGINS.vdo.officialId), name: TEST_LOGINS.vdo.name },
  supervisor: { id: createOfficialUid(TEST_LOGINS.supervisor.officialId), name: TEST_LOGINS.supervisor.name },
};

/** The accounts get no password, so they are not test logins. */
async function createStaff(
  context: ServerContext,
  gp: Area,
  names: Record<keyof Staff, string>,
  now: Date,
): Promise<Staff> {
  const contractors = await readResults(getCollection(context, 'contractors').where('districtId', '==', gp.districtId));
  // One index is past the end, which leaves some supervisors employed by the GP itself.
  const contractor = contractors[Number(gp.code) % (contractors.length + 1)];

  function createMember(role: keyof Staff, contractorId?: string): Promise<Staff[keyof Staff]> {
    const officialId = `${role}.${gp.name.toLowerCase()}`;
    const request = { officialId, name: names[role], role, areaId: gp.id, isAdmin: false, contractorId };
    return provisionAccount(context, request, { actorId: null, now });
  }
  return { vdo: await createMember('vdo'), supervisor: await createMember('supervisor', contractor?.id) };
}

/** Gives a GP its staff and a site as of `now`. Mohi has its staff, sites and attendance from the other seeds. */
export async function setUpGp(
  context: ServerContext,
  profile: GpProfile,
  { actor, now }: { actor: OfficialActor; now: Date },
): Promise<HistoryGp> {
  const gp = await readGp(context, profile.gpId);
  const sitesQuery = getCollection(context, 'sites').where('gpId', '==', gp.id);
  if (!profile.staffNames) return { ...profile, ...MOHI_STAFF, gp, sites: await readResults(sitesQuery), postings: [] };

  const staff = await createStaff(context, gp, profile.staffNames, now);
  const postings = await readResults(getCollection(context, 'postings').where('userId', '==', staff.supervisor.id));
  const coordinates = coordinatesSchema.parse({ lat: gp.centroidLat, lng: gp.centroidLng });
  const data = { id: `site-${gp.code}-office`, gpId: gp.id, name: 'Panchayat bhawan', ...coordinates };
  await saveSite(context, { actor, data, now });
  return { ...profile, ...staff, gp, sites: await readResults(sitesQuery), postings };
}
