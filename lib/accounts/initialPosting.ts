import { getManageableRoles, type RoleAndArea } from '@/domain/accounts/permissions';
import { AREA_TYPE_BY_ROLE, type OfficialRole } from '@/domain/accounts/roles';
import { idSchema } from '@/domain/schemas';

/** The route parameters with which another screen opens the form for a new account. */
export type PostingSuggestion = { role?: string; areaId?: string };

/** Keeps the parts of `suggestion` that suit the administrator and each other. */
export function getInitialPosting(
  administrator: RoleAndArea,
  suggestion: PostingSuggestion,
): { role: OfficialRole; areaId: string | null } {
  const areaId = idSchema.safeParse(suggestion.areaId).data ?? null;
  const matchesAreaType = (role: OfficialRole): boolean => areaId?.startsWith(`${AREA_TYPE_BY_ROLE[role]}-`) ?? false;

  const roles = getManageableRoles(administrator);
  const role = roles.find((candidate) => candidate === suggestion.role) ?? roles.find(matchesAreaType) ?? 'supervisor';
  return { role, areaId: matchesAreaType(role) ? areaId : null };
}
