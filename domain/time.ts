import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { QueuedRequest } from './schemas';

const STATE_UTC_OFFSET_MS = 330 * millisecondsInMinute;
export const MAX_CAPTURE_AGE_MS = 60 * millisecondsInDay;

/** Returns `instant` at +05:30 as yyyy-MM-ddTHH:mm:ss, whatever the time zone of the process. */
export function getLocalDateTime(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + STATE_UTC_OFFSET_MS).toISOString().slice(0, 19);
}

/** Returns the yyyy-MM-dd date of `instant` at +05:30. */
export function getCalendarDate(instant: Date | string): string {
  return getLocalDateTime(instant).slice(0, 10);
}

/** Returns the yyyy-MM month of `instant` at +05:30. */
export function getCalendarMonth(instant: Date | string): string {
  return getCalendarDate(instant).slice(0, 7);
}

/** Returns the number of calendar dates at +05:30 from `start` to `end`; negative when `end` is earlier. */
export function countCalendarDays(start: Date | string, end: Date | string): number {
  return (Date.parse(getCalendarDate(end)) - Date.parse(getCalendarDate(start))) / millisecondsInDay;
}

/** Adds `dayCount` periods of 24 hours to `instant` and returns a stored (UTC) instant. */
export function addDaysToInstant(instant: Date | string, dayCount: number): string {
  return new Date(new Date(instant).getTime() + dayCount * millisecondsInDay).toISOString();
}

/**
 * Converts `capturedAt` from the device clock to the server clock.
 * Returns null when the result is in the future or more than 60 days old.
 */
export function correctCaptureTime(request: Pick<QueuedRequest, 'capturedAt' | 'sentAt'>, now: Date): Date | null {
  const ageMs = Date.parse(request.sentAt) - Date.parse(request.capturedAt);
  if (ageMs < 0 || ageMs > MAX_CAPTURE_AGE_MS) return null;
  return new Date(now.getTime() - ageMs);
}

/** Adds `monthCount` months to a yyyy-MM month. */
export function addCalendarMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Adds `dayCount` days to a yyyy-MM-dd date. */
export function addCalendarDays(date: string, dayCount: number): string {
  return addDaysToInstant(date, dayCount).slice(0, 10);
}

/** Returns the stored (UTC) instant at which a yyyy-MM-dd date begins at +05:30. */
export function getStartOfDate(date: string): string {
  return new Date(Date.parse(date) - STATE_UTC_OFFSET_MS).toISOString();
}
