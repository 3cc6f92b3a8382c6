import { assessGps, sumGpCounts } from './readiness';

const createGp = (id: string, isArchived = false) => ({ id, code: id, name: id, nameHi: null, isArchived });
const gpIds = {
  vdo: new Set(['ready', 'partial']),
  supervisor: new Set(['ready']),
  site: new Set(['ready', 'archived']),
};
const gps = [createGp('ready'), createGp('partial'), createGp('archived', true)];

it('counts the active GPs that meet each requirement', () => {
  expect(assessGps(gps, gpIds).gpCounts).toEqual({ total: 2, ready: 1, vdo: 2, supervisor: 1, site: 1 });
});

it('lists what each unready GP lacks', () => {
  expect(assessGps(gps, gpIds).unreadyGps).toMatchObject([
    { id: 'partial', missingRequirements: ['supervisor', 'site'] },
  ]);
});

it('subtracts replaced counts from a sum', () => {
  const kept = assessGps(gps, gpIds);
  const replaced = assessGps([createGp('ready')], gpIds);

  expect(sumGpCounts([kept, replaced], [replaced])).toEqual(kept.gpCounts);
});
