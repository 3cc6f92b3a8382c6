import { getComplaintCounts } from './complaintCounts';

const dueAt = '2026-03-08T06:00:00.000Z';
const afterDueAt = '2026-03-08T06:00:00.001Z';
const complaint = {
  type: 'drainage',
  dueAt,
  updatedAt: dueAt,
  resolvedAt: null,
  reopenCount: 0,
  rating: null,
  escalationLevel: 0,
};

it.each([
  [{ status: 'submitted' }, ['openCount']],
  [{ status: 'assigned', escalationLevel: 1 }, ['openCount', 'overdueCount']],
  [{ status: 'resolved', resolvedAt: dueAt }, ['resolvedOnTimeCount']],
  [{ status: 'resolved', resolvedAt: afterDueAt, escalationLevel: 1 }, ['resolvedLateCount']],
  [{ status: 'closed', resolvedAt: dueAt, updatedAt: afterDueAt }, ['resolvedOnTimeCount']],
  [{ status: 'reopened', reopenCount: 2 }, ['openCount', 'reopenedCount']],
  [{ status: 'rejected' }, ['rejectedCount']],
  [{ status: 'rejected', updatedAt: afterDueAt }, ['rejectedCount', 'rejectedLateCount']],
  [{ status: 'withdrawn' }, ['withdrawnCount']],
])('counts %j once as received, by type and in %j', (fields, expectedNames) => {
  const counts = getComplaintCounts({ ...complaint, ...fields });

  expect(Object.entries(counts).filter(([, count]) => count !== 0)).toEqual(
    ['receivedCount', 'drainageCount', ...expectedNames].map((name) => [name, 1]),
  );
});
