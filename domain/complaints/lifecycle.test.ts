import { applyTransition } from './lifecycle';

const complaint = {
  status: 'inProgress',
  assigneeId: 'supervisor-1',
  assigneeName: 'Mohan',
  reopenCount: 0,
  dueAt: '2026-03-08T06:00:00.000Z',
};
const context = { at: '2026-03-05T06:00:00.000Z', assigneeName: null };
const resolution = { toStatus: 'resolved', note: 'Cleared', photoUrl: 'after.jpg' };
const reopening = { toStatus: 'reopened', note: 'Still blocked' };

const resolvedComplaint = applyTransition(complaint, resolution, context);

it('sets autoCloseAt 7 days after a resolution', () => {
  expect(resolvedComplaint).toMatchObject({ resolvedAt: context.at, autoCloseAt: '2026-03-12T06:00:00.000Z' });
});

it('cancels the resolution on reopening', () => {
  expect(applyTransition(resolvedComplaint, reopening, context)).toMatchObject({
    concernReason: 'Still blocked',
    reopenCount: 1,
    resolvedAt: null,
    autoCloseAt: null,
  });
});

it('keeps dueAt on reopening', () => {
  expect(applyTransition(resolvedComplaint, reopening, context).dueAt).toBe('2026-03-08T06:00:00.000Z');
});

it('keeps resolvedAt on closing', () => {
  expect(applyTransition(resolvedComplaint, { toStatus: 'closed' }, context).resolvedAt).toBe(context.at);
});

it('removes the assignee when the work returns to verified', () => {
  expect(applyTransition(complaint, { toStatus: 'verified' }, context)).toMatchObject({
    assigneeId: null,
    assigneeName: null,
  });
});
