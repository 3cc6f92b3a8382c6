import { ZERO_COUNTS } from './areaStats';
import { getTotals, getTrend, monthSchema } from './dashboard';

function getMonthlyTotals(counts) {
  return getTotals({ monthly: { ...ZERO_COUNTS, ...counts }, allTime: ZERO_COUNTS });
}

it('divides on-time resolutions by resolved, overdue and late-rejected complaints', () => {
  const counts = { resolvedOnTimeCount: 6, resolvedLateCount: 2, overdueCount: 1, rejectedLateCount: 1 };

  expect(getMonthlyTotals(counts).resolutionRate).toBe(60);
});

it('omits withdrawn, promptly rejected and not-yet-due complaints from the resolution rate', () => {
  const counts = { receivedCount: 4, resolvedOnTimeCount: 1, withdrawnCount: 1, rejectedCount: 1, openCount: 1 };

  expect(getMonthlyTotals(counts).resolutionRate).toBe(100);
});

it('divides rejections and reopenings by received complaints', () => {
  const totals = getMonthlyTotals({ receivedCount: 20, rejectedCount: 1, reopenedCount: 3 });

  expect(totals).toMatchObject({ rejectionRate: 5, reopeningRate: 15 });
});

it('averages the rating over rated complaints only', () => {
  expect(getMonthlyTotals({ receivedCount: 10, ratingCount: 2, ratingSum: 9 }).averageRating).toBe(4.5);
});

it('F21: gives null, not NaN, for 0 of 0', () => {
  expect(getMonthlyTotals({})).toMatchObject({
    resolutionRate: null,
    rejectionRate: null,
    reopeningRate: null,
    averageRating: null,
  });
});

it('lists 12 trend months across a year boundary', () => {
  const months = getTrend([], '2026-03').map((point) => point.month);

  expect([months.length, months[0], months.at(-1)]).toEqual([12, '2025-04', '2026-03']);
});

it.each(['2026-13', '2026-00', '2026-3', '2026-03-01', 'allTime'])('refuses the month "%s"', (month) => {
  expect(monthSchema.safeParse(month).success).toBe(false);
});
