import { getInitialPosting } from './initialPosting';

const DISTRICT_ADMINISTRATOR = { role: 'ceo', districtId: 'district-1', blockId: null, gpId: null };

it.each([
  ['keeps a role with its area', { role: 'vdo', areaId: 'gp-1' }, { role: 'vdo', areaId: 'gp-1' }],
  ['takes the role from the area', { areaId: 'block-1' }, { role: 'bdo', areaId: 'block-1' }],
  ['drops an area of another level', { role: 'vdo', areaId: 'block-1' }, { role: 'vdo', areaId: null }],
  ['drops a role that the administrator cannot give', { role: 'smd' }, { role: 'supervisor', areaId: null }],
])('%s', (_title, suggestion, expected) => {
  expect(getInitialPosting(DISTRICT_ADMINISTRATOR, suggestion)).toEqual(expected);
});
