import type { OfficialUser, StoredAccount } from './user';

function getVdoGpId({ role, isActive, gpId }: OfficialUser): string | null {
  return role === 'vdo' && isActive ? gpId : null;
}

/** Returns the account's `vdoEndedAtByGpId` after a change at `now`. */
export function updateVdoHistory(
  before: StoredAccount,
  after: OfficialUser,
  now: Date,
): StoredAccount['vdoEndedAtByGpId'] {
  const gpId = getVdoGpId(before);
  if (gpId === null || gpId === getVdoGpId(after)) return before.vdoEndedAtByGpId;
  return { ...before.vdoEndedAtByGpId, [gpId]: now.toISOString() };
}

/** Returns whether `account` is the VDO of `gpId`, or still was at `capturedAt`, which is null when implausible. */
export function canInspectGp(account: StoredAccount, gpId: string, capturedAt: Date | null): boolean {
  if (getVdoGpId(account) === gpId) return true;
  const endedAt = account.vdoEndedAtByGpId[gpId];
  return endedAt !== undefined && capturedAt !== null && capturedAt.toISOString() < endedAt;
}
