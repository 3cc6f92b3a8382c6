import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

import { createIssueParams, requiredCellSchema } from './cells';

// No pattern has a numeric month before the day, so 02/03/2026 is 2 March and 03/26/2026 is refused.
const DATE_PATTERNS = ['yyyy M d', 'd M yyyy', 'd M yy', 'd MMMM yyyy', 'd MMMM yy', 'MMMM d yyyy'];
const CENTURY_MIDPOINT = new Date(2050, 0);

function parseDate(text: string): string | undefined {
  const dateText = text.replace(/[ T]0?0:00(:00)?$/, '').replace(/[\s/.,-]+/g, ' ');
  const date = DATE_PATTERNS.map((pattern) => parse(dateText, pattern, CENTURY_MIDPOINT)).find(
    // "yyyy" also reads "26" as the year 26.
    (candidate) => candidate.getFullYear() >= 2000 && candidate.getFullYear() < 2100,
  );
  return date && format(date, 'yyyy-MM-dd');
}

/** Parses to yyyy-MM-dd. */
export const dateCellSchema = requiredCellSchema.transform(parseDate).pipe(z.string(createIssueParams('invalidDate')));
