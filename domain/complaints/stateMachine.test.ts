import { getAllowedStatuses } from './stateMachine';

// tests/functions/complaints/stateMachine.test.ts covers every status and role through the server.

const complaint = { status: 'reopened', isFlagged: false, escalationLevel: 0 };

it.each([{ isFlagged: true }, { escalationLevel: 2 }, { escalationLevel: 3 }])(
  "gives the BDO the VDO's transitions with %j",
  (fields) => {
    expect(getAllowedStatuses({ ...complaint, ...fields }, 'bdo')).toEqual(['assigned']);
  },
);

it('gives the BDO no transition at escalationLevel 1', () => {
  expect(getAllowedStatuses({ ...complaint, escalationLevel: 1 }, 'bdo')).toEqual([]);
});

it("keeps the VDO's transitions on a flagged complaint", () => {
  expect(getAllowedStatuses({ ...complaint, isFlagged: true }, 'vdo')).toEqual(['assigned']);
});

it('lists the main action last', () => {
  expect(getAllowedStatuses({ ...complaint, status: 'submitted' }, 'vdo')).toEqual(['rejected', 'verified']);
});
