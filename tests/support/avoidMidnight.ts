import { setTimeout } from 'node:timers/promises';

import { addCalendarDays, getCalendarDate, getStartOfDate } from '@/domain/time';

const MAX_FILE_DURATION_MS = 120_000;

/**
 * Delays a test file that could run across midnight at +05:30, where its records and the app would disagree on the
 * date. Jest awaits a `setupFiles` module only when `module.exports` is the function itself.
 */
module.exports = async function avoidMidnight(): Promise<void> {
  const midnightMs = Date.parse(getStartOfDate(addCalendarDays(getCalendarDate(new Date()), 1)));
  const remainingMs = midnightMs - Date.now();
  if (remainingMs < MAX_FILE_DURATION_MS) await setTimeout(remainingMs);
};
