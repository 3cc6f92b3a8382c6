import { accountRowSchema, resolveAccountRow } from './accountRows';
import { mapRows } from './rows';
import { parseTable } from './table';

const STATE = { districtId: null, blockId: null, gpId: null };
const GP = { districtId: 'district-1', blockId: 'block-2', gpId: 'gp-3' };
const OTHER_GP = { districtId: 'district-9', blockId: 'block-9', gpId: 'gp-9' };
const SMD = { ...STATE, role: 'smd', isAdmin: true, isActive: true };
const CEO = { ...STATE, role: 'ceo', districtId: 'district-1' };

const areas = new Map(Object.entries({ 'gp-3': GP, 'gp-4': { ...GP, isArchived: true }, 'gp-9': OTHER_GP }));
const contractors = [
  { id: 'distant', registrationNo: 'RJ-9', districtId: 'district-9' },
  { id: 'local', registrationNo: 'RJ-1', districtId: 'district-1' },
];

function resolveCells(overrides, { scope = SMD, stored } = {}) {
  const cells = { official_id: 'kamla.mohi', name: 'Kamla', role: 'supervisor', gp_code: '3', ...overrides };
  const table = parseTable([Object.keys(cells), Object.values(cells)], accountRowSchema);
  return mapRows(table, (row) => resolveAccountRow(row, stored, { areas, contractors, scope }));
}

it.each(['VDO', 'V.D.O.', 'village development officer', 'ग्राम विकास अधिकारी'])('reads the role "%s"', (role) => {
  expect(resolveCells({ role }).rows[0].values).toMatchObject({ role: 'vdo', area: GP });
});

it.each([
  ['Yes', true],
  ['TRUE', true],
  ['हाँ', true],
  ['no', false],
  ['', undefined],
])('reads admin "%s" as %s', (admin, expected) => {
  expect(resolveCells({ role: 'smd', gp_code: '', admin }).rows[0].values.isAdmin).toBe(expected);
});

it("finds a supervisor's contractor by registration number", () => {
  expect(resolveCells({ contractor_registration_no: 'rj-1' }).rows[0].values.contractorId).toBe('local');
});

it.each([
  [{ official_id: 'kamla mohi' }, 'official_id', 'invalidOfficialId'],
  [{ role: 'sarpanch' }, 'role', 'invalidRole'],
  [{ gp_code: '' }, 'gp_code', 'missingValue'],
  [{ role: 'bdo' }, 'block_code', 'missingValue'],
  [{ gp_code: '5' }, 'gp_code', 'unknownArea'],
  [{ gp_code: '4' }, 'gp_code', 'unknownArea'],
  [{ block_code: '9' }, 'block_code', 'areaMismatch'],
  [{ role: 'smd' }, 'gp_code', 'areaMismatch'],
  [{ admin: 'maybe' }, 'admin', 'invalidYesNo'],
  [{ admin: 'yes' }, 'admin', 'notForRole'],
  [{ role: 'vdo', contractor_registration_no: 'RJ-1' }, 'contractor_registration_no', 'notForRole'],
  [{ contractor_registration_no: 'RJ-9' }, 'contractor_registration_no', 'unknownContractor'],
])('refuses %j in column %s as %s', (cells, column, cause) => {
  expect(resolveCells(cells).problems).toMatchObject([{ row: 2, column, cause }]);
});

it.each([{ role: 'vdo' }, { role: 'smd', gp_code: '', admin: 'no' }])(
  'refuses %j for a state administrator',
  (cells) => {
    expect(resolveCells(cells, { stored: SMD }).problems).toMatchObject([{ cause: 'stateAdministrator' }]);
  },
);

describe('a district administrator', () => {
  it.each([
    ['a GP of another district', { gp_code: '9' }, undefined, 'outsideArea'],
    ['the role CEO', { role: 'ceo', gp_code: '', district_code: '1' }, undefined, 'roleNotAllowed'],
    ['the role SMD', { role: 'smd', gp_code: '' }, undefined, 'roleNotAllowed'],
    ["the ID of another district's VDO", {}, { ...OTHER_GP, role: 'vdo' }, 'accountNotAllowed'],
    ['the ID of a CEO', {}, CEO, 'accountNotAllowed'],
  ])('cannot import %s', (_title, cells, stored, cause) => {
    expect(resolveCells(cells, { scope: CEO, stored }).problems).toMatchObject([{ cause }]);
  });
});
