import type { OfficialClaims, OfficialRole } from '@/domain/accounts/roles';
import type { AreaPath } from '@/domain/areas/area';

const STATE_PATH = { districtId: null, blockId: null, gpId: null };
export const DISTRICT_PATH = { ...STATE_PATH, districtId: 'district-1' };
export const BLOCK_PATH = { ...DISTRICT_PATH, blockId: 'block-1' };
export const GP_PATH = { ...BLOCK_PATH, gpId: 'gp-1' };

const PREFERENCES = { language: 'hi', pushEnabled: true };

interface Caller {
  provider?: 'anonymous' | 'password';
  claims?: OfficialClaims;
  user?: object;
}

function defineCitizen(): Caller {
  return { provider: 'anonymous', user: { role: 'citizen', isAdmin: false, ...GP_PATH, ...PREFERENCES } };
}

function defineOfficial(role: OfficialRole, path: AreaPath, { isAdmin = false, ...userChanges } = {}): Caller {
  const claims = { role, isAdmin, ...path, accessVersion: 1 };
  return { provider: 'password', claims, user: { ...claims, isActive: true, ...PREFERENCES, ...userChanges } };
}

/** Each key is also the caller's uid. An "other" officer is posted to the area next to the one above. */
export const CALLERS = {
  signedOut: {} as Caller,
  emailUserWithoutClaims: { provider: 'password' } as Caller,
  citizen: defineCitizen(),
  otherCitizen: defineCitizen(),
  supervisor: defineOfficial('supervisor', GP_PATH),
  otherSupervisor: defineOfficial('supervisor', GP_PATH),
  staleSupervisor: defineOfficial('supervisor', GP_PATH, { accessVersion: 2 }),
  inactiveSupervisor: defineOfficial('supervisor', GP_PATH, { isActive: false }),
  vdo: defineOfficial('vdo', GP_PATH),
  otherVdo: defineOfficial('vdo', { ...GP_PATH, gpId: 'gp-2' }),
  staleVdo: defineOfficial('vdo', GP_PATH, { accessVersion: 2 }),
  inactiveVdo: defineOfficial('vdo', GP_PATH, { isActive: false }),
  bdo: defineOfficial('bdo', BLOCK_PATH),
  otherBdo: defineOfficial('bdo', { ...BLOCK_PATH, blockId: 'block-2' }),
  ceo: defineOfficial('ceo', DISTRICT_PATH),
  otherCeo: defineOfficial('ceo', { ...DISTRICT_PATH, districtId: 'district-2' }, { isAdmin: true }),
  ceoAdmin: defineOfficial('ceo', DISTRICT_PATH, { isAdmin: true }),
  smd: defineOfficial('smd', STATE_PATH),
  smdAdmin: defineOfficial('smd', STATE_PATH, { isAdmin: true }),
};
export type CallerName = keyof typeof CALLERS;

export const ALL_CALLERS = Object.keys(CALLERS) as CallerName[];
export const STATE_OFFICERS: CallerName[] = ['smd', 'smdAdmin'];
export const OFFICERS_OF_DISTRICT: CallerName[] = ['ceo', 'ceoAdmin', ...STATE_OFFICERS];
export const OFFICERS_OF_BLOCK: CallerName[] = ['bdo', ...OFFICERS_OF_DISTRICT];
export const OFFICERS_OF_GP: CallerName[] = ['vdo', ...OFFICERS_OF_BLOCK];
