import { isOverdue } from './deadlines';

const dueAt = '2026-03-08T06:00:00.000Z';
const afterDueAt = new Date('2026-03-08T06:00:00.001Z');

it('treats an open complaint as overdue after dueAt', () => {
  expect(isOverdue({ status: 'reopened', dueAt }, afterDueAt)).toBe(true);
});

it('does not treat it as overdue at dueAt', () => {
  expect(isOverdue({ status: 'reopened', dueAt }, new Date(dueAt))).toBe(false);
});

it.each(['resolved', 'closed', 'rejected', 'withdrawn'])('never treats a %s complaint as overdue', (status) => {
  expect(isOverdue({ status, dueAt }, afterDueAt)).toBe(false);
});
