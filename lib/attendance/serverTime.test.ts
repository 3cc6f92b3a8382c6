import { createStore } from 'zustand';

import { isClockSetBack, trackServerTime } from './serverTime';

const TOKEN_TIME = '2026-03-10T03:00:00Z';

let preferences, queueStore;

async function waitForStorage() {
  await new Promise(setImmediate);
}

async function receiveScanResponse(serverTime) {
  const response = { accepted: true, date: '2026-03-10', scannedAt: serverTime, isLate: false, serverTime };
  queueStore.setState({ items: [{ operation: { name: 'recordAttendance' }, delivery: { status: 'sent', response } }] });
  await waitForStorage();
}

beforeEach(async () => {
  preferences = new Map();
  queueStore = createStore(() => ({ items: [] }));
  const user = { getIdTokenResult: async () => ({ claims: { iat: Date.parse(TOKEN_TIME) / 1000 } }) };
  trackServerTime({ onIdTokenChanged: (listener) => listener(user) }, { store: queueStore }, preferences);
  await waitForStorage();
});

it.each([
  ['5 minutes before', '2026-03-10T02:55:00Z', false],
  ['6 minutes before', '2026-03-10T02:54:00Z', true],
  ['a day after', '2026-03-11T03:00:00Z', false],
])('with the clock %s the ID token (%s) reports set back: %p', (_title, clockTime, expected) => {
  expect(isClockSetBack(preferences, new Date(clockTime))).toBe(expected);
});

it("advances to the time of a scan's response", async () => {
  await receiveScanResponse('2026-03-10T03:50:00Z');

  expect(isClockSetBack(preferences, new Date(TOKEN_TIME))).toBe(true);
});

it('does not go back to the time of a replayed response', async () => {
  await receiveScanResponse('2026-03-09T03:00:00Z');

  expect(isClockSetBack(preferences, new Date('2026-03-09T04:00:00Z'))).toBe(true);
});
