import { ZERO_COUNTS } from './areaStats';
import { rankGps } from './rankings';

const DISTRICT_AT_60_PCT = { ...ZERO_COUNTS, resolvedOnTimeCount: 3, overdueCount: 2 };

function createActivity(name, counts = {}, attendanceRate = null) {
  return {
    gp: { id: name, name, nameHi: null, blockId: 'block-1' },
    counts: { ...ZERO_COUNTS, ...counts },
    attendanceRate,
  };
}

function rankOneGp(counts, attendanceRate, districtCounts = DISTRICT_AT_60_PCT) {
  return rankGps([createActivity('Mohi', counts, attendanceRate)], districtCounts)[0];
}

function getRanks(activities) {
  return rankGps(activities, ZERO_COUNTS).map(({ name, rank }) => `${name} ${rank}`);
}

it('weights resolution 0.5, inspection 0.3 and attendance 0.2', () => {
  const counts = {
    resolvedOnTimeCount: 8,
    resolvedLateCount: 1,
    overdueCount: 1,
    inspectionCount: 2,
    inspectionScoreSum: 150,
  };

  // 0.5 × (8 ÷ 10 = 80) + 0.3 × (150 ÷ 2 = 75) + 0.2 × 90 = 40 + 22.5 + 18
  expect(rankOneGp(counts, 90)).toMatchObject({
    score: 80.5,
    resolutionRate: 80,
    inspectionScore: 75,
    attendanceRate: 90,
  });
});

it('scores 0 for a missing inspection and for missing attendance', () => {
  // 0.5 × 100 + 0 + 0
  expect(rankOneGp({ resolvedOnTimeCount: 1 }, null).score).toBe(50);
});

it("uses and labels the district's rate when no complaint is in the denominator", () => {
  // 0.5 × 60 + 0 + 0.2 × 100 = 30 + 20
  expect(rankOneGp({ receivedCount: 1, openCount: 1 }, 100)).toMatchObject({ score: 50, isDistrictRate: true });
});

it('keeps an own rate of 0', () => {
  // 0.5 × (0 ÷ 1) + 0 + 0
  expect(rankOneGp({ overdueCount: 1 }, null)).toMatchObject({ rank: 1, score: 0, isDistrictRate: false });
});

it('F21: uses a rate of 0 when the district also has 0 of 0 resolved', () => {
  // 0 + 0 + 0.2 × 100
  expect(rankOneGp({}, 100, ZERO_COUNTS)).toMatchObject({ score: 20, resolutionRate: 0 });
});

it('gains nothing from rejecting an overdue complaint', () => {
  // 0.5 × (1 ÷ 2 = 50), as with the complaint still overdue
  expect(rankOneGp({ resolvedOnTimeCount: 1, rejectedCount: 1, rejectedLateCount: 1 }, null).score).toBe(25);
});

it('reports prompt rejections beside an unchanged score', () => {
  // 0.5 × (1 ÷ 1 = 100), with 3 of 4 rejected
  expect(rankOneGp({ receivedCount: 4, resolvedOnTimeCount: 1, rejectedCount: 3 }, null)).toMatchObject({
    score: 50,
    rejectionRate: 75,
  });
});

it("leaves a GP without data unranked, without the district's rate", () => {
  expect(rankOneGp({}, null)).toMatchObject({ rank: null, score: null, resolutionRate: null });
});

it('orders by score, with a score of 0 before an unranked GP', () => {
  const activities = [createActivity('Atma'), createActivity('Boraj', {}, 0), createActivity('Emri', {}, 50)];

  expect(getRanks(activities)).toEqual(['Emri 1', 'Boraj 2', 'Atma null']);
});

it('gives tied GPs one rank and skips the next', () => {
  const activities = [
    createActivity('Mohi', {}, 75), // 0.2 × 75 = 15
    createActivity('Emri', { inspectionCount: 1, inspectionScoreSum: 50 }), // 0.3 × 50 = 15
    createActivity('Atma', {}, 50), // 0.2 × 50 = 10
  ];

  expect(getRanks(activities)).toEqual(['Emri 1', 'Mohi 1', 'Atma 3']);
});

it('ties scores that are equal to one decimal place', () => {
  // 0.2 × 50.1 = 10.02 and 0.2 × 50.2 = 10.04
  expect(getRanks([createActivity('Atma', {}, 50.1), createActivity('Emri', {}, 50.2)])).toEqual(['Atma 1', 'Emri 1']);
});
