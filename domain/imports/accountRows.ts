import { z } from 'zod';

import { officialIdSchema } from '../accounts/officialId';
import { canManageAccount, getManageableRoles, isStateAdministrator, type RoleAndArea } from '../accounts/permissions';
import { ADMIN_ROLES, AREA_TYPE_BY_ROLE, OFFICIAL_ROLES, type OfficialRole } from '../accounts/roles';
import type { OfficialUser } from '../accounts/user';
import { AREA_TYPES, createAreaId, STATE_PATH, type AreaPath } from '../areas/area';
import type { Contractor } from '../contractors/contractor';
import { normalizeSearchText } from '../search';
import {
  allowMissingColumn,
  codeCellSchema,
  createIssueParams,
  nameCellSchema,
  requiredCellSchema,
  yesNoCellSchema,
} from './cells';
import type { Cells } from './plannedRecords';
import { CellError, getAreaCode, resolveArea, type AreaLookup } from './rows';

const TITLES_BY_ROLE: Record<OfficialRole, string[]> = {
  supervisor: ['सुपरवाइज़र', 'पर्यवेक्षक'],
  vdo: ['Village Development Officer', 'ग्राम विकास अधिकारी'],
  bdo: ['Block Development Officer', 'खंड विकास अधिकारी'],
  ceo: ['Chief Executive Officer', 'मुख्य कार्यकारी अधिकारी'],
  smd: ['State Mission Director', 'राज्य मिशन निदेशक'],
};

const ROLE_BY_SPELLING = new Map(
  OFFICIAL_ROLES.flatMap((role) => [role, ...TITLES_BY_ROLE[role]].map((title) => [normalizeSearchText(title), role])),
);

export const accountRowSchema = z.object({
  official_id: requiredCellSchema
    .toLowerCase()
    .refine((text) => officialIdSchema.safeParse(text).success, createIssueParams('invalidOfficialId')),
  name: nameCellSchema,
  role: requiredCellSchema
    .transform((text) => ROLE_BY_SPELLING.get(normalizeSearchText(text)))
    .pipe(z.enum(OFFICIAL_ROLES, createIssueParams('invalidRole'))),
  district_code: allowMissingColumn(codeCellSchema),
  block_code: allowMissingColumn(codeCellSchema),
  gp_code: allowMissingColumn(codeCellSchema),
  admin: allowMissingColumn(yesNoCellSchema),
  contractor_registration_no: allowMissingColumn(nameCellSchema),
});
type AccountRow = z.output<typeof accountRowSchema>;

/** What a row says about an account. A field that is undefined keeps its stored value. */
export interface AccountValues extends Pick<OfficialUser, 'officialId' | 'name' | 'role'> {
  area: AreaPath;
  isAdmin?: boolean;
  contractorId?: string;
}

interface AccountLookup extends AreaLookup {
  scope: RoleAndArea;
  contractors: Contractor[];
}

/** Returns the id of the area at the level of the row's role; none for an SMD or an empty cell. */
export function listRowAreaIds(row: AccountRow): string[] {
  const type = AREA_TYPE_BY_ROLE[row.role];
  const code = type && row[`${type}_code`];
  return type && code ? [createAreaId(type, code)] : [];
}

function resolveAccountArea(row: AccountRow, lookup: AreaLookup): AreaPath {
  const roleType = AREA_TYPE_BY_ROLE[row.role];
  const area = roleType ? resolveArea(lookup, roleType, row[`${roleType}_code`]) : STATE_PATH;

  // The other codes are a cross-check, because a mistyped code is usually that of another area.
  for (const type of AREA_TYPES) {
    const column = `${type}_code` as const;
    const expected = getAreaCode(area, type);
    if (row[column] !== null && row[column] !== expected)
      throw new CellError({ column, cause: 'areaMismatch', expected });
  }
  return area;
}

function resolveContractorId(row: AccountRow, area: AreaPath, contractors: Contractor[]): string | undefined {
  const column = 'contractor_registration_no';
  const registrationNo = row[column]?.toLowerCase();
  if (!registrationNo) return undefined;
  if (row.role !== 'supervisor') throw new CellError({ column, cause: 'notForRole' });

  const matches = contractors.filter(
    (contractor) =>
      contractor.districtId === area.districtId && contractor.registrationNo.toLowerCase() === registrationNo,
  );
  const match = matches.find((contractor) => !contractor.isArchived) ?? matches[0];
  if (!match) throw new CellError({ column, cause: 'unknownContractor' });
  return match.id;
}

function assertCanChange(row: AccountRow, stored: OfficialUser, scope: RoleAndArea): void {
  if (!canManageAccount(scope, stored)) throw new CellError({ column: 'official_id', cause: 'accountNotAllowed' });
  // Otherwise a file could pass its check and then stop halfway, at the last state administrator.
  if (isStateAdministrator(stored) && (row.role !== 'smd' || row.admin === false)) {
    throw new CellError({ column: row.role === 'smd' ? 'admin' : 'role', cause: 'stateAdministrator' });
  }
}

/** Checks a row against its stored account, if any, and the administrator's authority. Throws a CellError. */
export function resolveAccountRow(
  row: AccountRow,
  stored: OfficialUser | undefined,
  lookup: AccountLookup,
): AccountValues {
  if (stored) assertCanChange(row, stored, lookup.scope);
  if (!getManageableRoles(lookup.scope).includes(row.role))
    throw new CellError({ column: 'role', cause: 'roleNotAllowed' });
  if (row.admin && !ADMIN_ROLES.includes(row.role)) throw new CellError({ column: 'admin', cause: 'notForRole' });

  const area = resolveAccountArea(row, lookup);
  return {
    officialId: row.official_id,
    name: row.name,
    role: row.role,
    area,
    isAdmin: row.admin ?? undefined,
    contractorId: resolveContractorId(row, area, lookup.contractors),
  };
}

export function getAccountCells(account: OfficialUser, contractors: Contractor[]): Cells {
  return {
    name: account.name,
    role: account.role,
    district_code: getAreaCode(account, 'district'),
    block_code: getAreaCode(account, 'block'),
    gp_code: getAreaCode(account, 'gp'),
    admin: account.isAdmin ? 'yes' : 'no',
    contractor_registration_no: contractors.find(({ id }) => id === account.contractorId)?.registrationNo ?? null,
  };
}
