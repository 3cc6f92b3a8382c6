import { applyAccountChange } from './accountChange';

const GP = { districtId: 'district-1', blockId: 'block-1', gpId: 'gp-1' };
const SUPERVISOR = {
  ...GP,
  name: 'Kamla',
  role: 'supervisor',
  isActive: true,
  isAdmin: false,
  contractorId: 'firm',
  accessVersion: 1,
};

it.each([
  ['a transfer', {}, { ...GP, gpId: 'gp-2' }],
  ['another role', { role: 'vdo' }, GP],
  ['a deactivation', { isActive: false }, GP],
])('increases accessVersion for %s', (_title, request, area) => {
  expect(applyAccountChange(SUPERVISOR, request, area).accessVersion).toBe(2);
});

it('keeps accessVersion when only the name and contractor change', () => {
  expect(applyAccountChange(SUPERVISOR, { name: 'Kamla Devi', contractorId: null }, GP).accessVersion).toBe(1);
});

it('keeps the contractor in a transfer within the district', () => {
  expect(applyAccountChange(SUPERVISOR, {}, { ...GP, gpId: 'gp-2' }).contractorId).toBe('firm');
});

it.each([
  ['a transfer to another district', {}, { ...GP, districtId: 'district-2' }],
  ['a promotion', { role: 'vdo' }, GP],
])('drops the contractor in %s', (_title, request, area) => {
  expect(applyAccountChange(SUPERVISOR, request, area).contractorId).toBeNull();
});

it('drops isAdmin with the role that allowed it', () => {
  expect(applyAccountChange({ ...SUPERVISOR, role: 'ceo', isAdmin: true }, { role: 'vdo' }, GP).isAdmin).toBe(false);
});
