import type { Identity, SessionState } from '@/context/session';

export const CITIZEN_OWNER_ID = 'citizen';

export function getIdentity({ official, citizenLocation, citizenUid }: SessionState): Identity | null {
  if (official) {
    const { id, role, districtId, blockId, gpId } = official;
    return { ownerId: id, uid: id, role, area: { districtId, blockId, gpId } };
  }
  if (!citizenLocation) return null;

  const { districtId, blockId, gpId } = citizenLocation.gp;
  return { ownerId: CITIZEN_OWNER_ID, uid: citizenUid, role: 'citizen', area: { districtId, blockId, gpId } };
}
