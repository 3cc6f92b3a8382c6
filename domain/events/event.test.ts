import { isEventOver } from './event';

describe('isEventOver', () => {
  const event = { startsAt: new Date('2026-03-10T09:00:00+05:30').toISOString() };

  it('is false for the rest of the date on which the event starts', () => {
    expect(isEventOver(event, new Date('2026-03-10T23:59:00+05:30'))).toBe(false);
  });

  it('is true from midnight at +05:30', () => {
    expect(isEventOver(event, new Date('2026-03-11T00:00:00+05:30'))).toBe(true);
  });
});
