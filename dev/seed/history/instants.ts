import { addCalendarMonths, addDaysToInstant, getCalendarMonth, getLocalDateTime, getStartOfDate } from '@/domain/time';

import type { Random } from './random';

const DAYTIME = { start: '07:00', end: '19:00' };

/** Returns the last `monthCount` yyyy-MM months, the current one last. */
export function listRecentMonths(monthCount: number, now: Date): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addCalendarMonths(getCalendarMonth(now), index + 1 - monthCount),
  );
}

/** Postpones an instant that falls at night by 12 hours. */
export function moveIntoDaytime(instant: string): string {
  const time = getLocalDateTime(instant).slice(11);
  return time >= DAYTIME.start && time < DAYTIME.end ? instant : addDaysToInstant(instant, 0.5);
}

/** Picks an instant of `month` that is not after `now`, in the daytime where possible. */
export function pickInstant(random: Random, month: string, now: Date): string {
  const startMs = Date.parse(getStartOfDate(`${month}-01`));
  const endMs = Math.min(Date.parse(getStartOfDate(`${addCalendarMonths(month, 1)}-01`)), now.getTime());
  const instant = new Date(random.getNumber(startMs, endMs)).toISOString();
  const daytimeInstant = moveIntoDaytime(instant);
  return Date.parse(daytimeInstant) < endMs ? daytimeInstant : instant;
}
