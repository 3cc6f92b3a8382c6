import { canHaveLaterDuplicate, isDuplicate } from './duplicates';

const first = { type: 'drainage', lat: 26.9, lng: 75.8, accuracyM: 10, capturedAt: '2026-03-01T06:00:00.000Z' };

it.each([
  ['50 m away', { lat: 26.90045 }],
  ['captured just under 24 hours later', { capturedAt: '2026-03-02T05:59:59.999Z' }],
  ['captured an hour earlier', { capturedAt: '2026-03-01T05:00:00.000Z' }],
  ['accurate to 100 m', { accuracyM: 100 }],
])('treats a complaint %s as a duplicate', (_title, fields) => {
  expect(isDuplicate(first, { ...first, ...fields })).toBe(true);
});

it.each([
  ['51 m away', { lat: 26.90046 }],
  ['captured 24 hours earlier', { capturedAt: '2026-02-28T06:00:00.000Z' }],
  ['accurate to 101 m', { accuracyM: 101 }],
  ['without a position', { lat: null, lng: null, accuracyM: null }],
  ['of another type', { type: 'sweeping' }],
])('treats a complaint %s as distinct', (_title, fields) => {
  expect(isDuplicate(first, { ...first, ...fields })).toBe(false);
});

it('expects later duplicates for 61 days: 60 in a queue plus the 24-hour window', () => {
  expect(canHaveLaterDuplicate(first, new Date('2026-05-01T05:59:59Z'))).toBe(true);
  expect(canHaveLaterDuplicate(first, new Date('2026-05-01T06:00:00Z'))).toBe(false);
});
