import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { getDashboard } from '@/functions/src/oversight/getDashboard';
import { getRankings } from '@/functions/src/oversight/getRankings';
import { getScorecard } from '@/functions/src/oversight/getScorecard';
import { addCounts } from '@/tests/support/areaCounts';
import { createArea, createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { callFunction, signInOfficial } from '@/tests/support/http';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

const month = '2026-03';
// 00:30 on 1 March at +05:30.
const now = new Date('2026-02-28T19:00:00Z');

let areas, actors;

beforeAll(async () => {
  const { district, block, gp } = await createAreas(context);
  areas = {
    'the state': { id: null },
    'their district': district,
    'their block': block,
    'their GP': gp,
    'another district': await createArea(context, 'district', null),
    'another block': await createArea(context, 'block', district),
    'another GP': await createArea(context, 'gp', block),
  };
  actors = {
    citizen: createCitizen(),
    supervisor: await createOfficial(context, 'supervisor', gp),
    vdo: await createOfficial(context, 'vdo', gp),
    bdo: await createOfficial(context, 'bdo', block),
    ceo: await createOfficial(context, 'ceo', district),
  };
  await registerCitizen(context, { actor: actors.citizen, data: { gpId: gp.id, language: 'hi' }, now });
});

function requestArea(handler, role, areaName) {
  return handler(context, { actor: actors[role], data: { areaId: areas[areaName].id, month }, now });
}

describe('getDashboard', () => {
  it.each([
    ['vdo', 'their GP'],
    ['bdo', 'their block'],
    ['ceo', 'their district'],
    ['ceo', 'their GP'],
  ])('answers a %s for %s', async (role, areaName) => {
    expect((await requestArea(getDashboard, role, areaName)).area.districtId).toBe(actors[role].districtId);
  });

  it.each([
    ['citizen', 'their GP', 'notAllowed'],
    ['supervisor', 'their GP', 'notAllowed'],
    ['vdo', 'another GP', 'outsideArea'],
    ['vdo', 'their block', 'outsideArea'],
    ['bdo', 'another block', 'outsideArea'],
    ['bdo', 'their district', 'outsideArea'],
    ['ceo', 'another district', 'outsideArea'],
    ['ceo', 'the state', 'outsideArea'],
  ])('refuses a %s %s', async (role, areaName, reason) => {
    await expectRefusal(requestArea(getDashboard, role, areaName), reason);
  });

  it('returns HTTP 403 for another block', async () => {
    const request = { areaId: areas['another block'].id, month };

    expect((await callFunction('getDashboard', await signInOfficial(actors.bdo), request)).httpStatus).toBe(403);
  });
});

describe('getRankings', () => {
  it.each([
    ['bdo', 'their block'],
    ['ceo', 'their district'],
  ])('answers a %s for %s', async (role, areaName) => {
    expect((await requestArea(getRankings, role, areaName)).rankings).toHaveLength(2);
  });

  it.each([
    ['citizen', 'their block', 'notAllowed'],
    ['supervisor', 'their block', 'notAllowed'],
    ['vdo', 'their block', 'notAllowed'],
    ['bdo', 'another block', 'outsideArea'],
    ['bdo', 'their district', 'outsideArea'],
    ['ceo', 'another district', 'outsideArea'],
  ])('refuses a %s %s', async (role, areaName, reason) => {
    await expectRefusal(requestArea(getRankings, role, areaName), reason);
  });
});

describe('getScorecard', () => {
  function requestScorecard(actor, areaName) {
    return getScorecard(context, { actor, data: { gpId: areas[areaName].id }, now });
  }

  it("gives a citizen their GP's complaint figures and no staff figures", async () => {
    const gp = areas['their GP'];
    await addCounts(context, gp, '2026-02', { receivedCount: 3, resolvedLateCount: 3, inspectionCount: 1 });
    await addCounts(context, gp, month, { receivedCount: 2, resolvedOnTimeCount: 1, ratingCount: 1, ratingSum: 4 });

    const commonFigures = { resolvedOnTimeCount: 1, ratingCount: 1, averageRating: 4 };
    expect(await requestScorecard(actors.citizen, 'their GP')).toEqual({
      month,
      monthly: { ...commonFigures, receivedCount: 2, resolvedCount: 1, resolutionRate: 100 },
      allTime: { ...commonFigures, receivedCount: 5, resolvedCount: 4, resolutionRate: 25 },
    });
  });

  it('refuses a citizen another GP', async () => {
    await expectRefusal(requestScorecard(actors.citizen, 'another GP'), 'outsideArea');
  });

  it('refuses an unregistered citizen', async () => {
    await expectRefusal(requestScorecard(createCitizen(), 'their GP'), 'outsideArea');
  });
});
