import { getDueEscalationSteps } from './escalation';

const complaint = { status: 'assigned', createdAt: '2026-03-01T06:00:00.000Z', escalationLevel: 0 };

function getDueRoles(fields, now) {
  return getDueEscalationSteps({ ...complaint, ...fields }, new Date(now)).map((step) => step.role);
}

it.each([
  ['2026-03-08T05:59:59.999Z', []],
  ['2026-03-08T06:00:00.000Z', ['vdo']],
  ['2026-03-16T05:59:59.999Z', ['vdo']],
  ['2026-03-16T06:00:00.000Z', ['vdo', 'bdo']],
  ['2026-03-31T05:59:59.999Z', ['vdo', 'bdo']],
  ['2026-03-31T06:00:00.000Z', ['vdo', 'bdo', 'ceo']],
])('at %s escalates a complaint of 1 March to %j', (now, expectedRoles) => {
  expect(getDueRoles({}, now)).toEqual(expectedRoles);
});

it('omits the steps already taken', () => {
  expect(getDueRoles({ escalationLevel: 2 }, '2026-05-01')).toEqual(['ceo']);
});

it.each(['resolved', 'closed', 'rejected', 'withdrawn'])('never escalates a %s complaint', (status) => {
  expect(getDueRoles({ status }, '2026-05-01')).toEqual([]);
});
