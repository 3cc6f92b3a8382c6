import { getAreaName, isWithinArea } from './area';

const state = { districtId: null, blockId: null, gpId: null };
const district = { ...state, districtId: 'district-1' };
const block = { ...district, blockId: 'block-1' };
const gp = { ...block, gpId: 'gp-1' };

describe('isWithinArea', () => {
  it.each(Object.entries({ gp, block, district, state }))('includes a GP in its own %s', (_name, scope) => {
    expect(isWithinArea(gp, scope)).toBe(true);
  });

  it('excludes a GP from another GP of its block', () => {
    expect(isWithinArea(gp, { ...gp, gpId: 'gp-2' })).toBe(false);
  });

  it('excludes a parent from its child', () => {
    expect(isWithinArea(block, gp)).toBe(false);
  });
});

describe('getAreaName', () => {
  it.each([
    ['hi', 'रामपुरा', 'रामपुरा'],
    ['hi', null, 'Rampura'],
    ['en', 'रामपुरा', 'Rampura'],
  ])('in language %s with nameHi %s returns %s', (language, nameHi, expectedName) => {
    expect(getAreaName({ name: 'Rampura', nameHi }, language)).toBe(expectedName);
  });
});
