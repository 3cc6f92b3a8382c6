import { addCalendarDays, addCalendarMonths, countCalendarDays, getCalendarDate, getCalendarMonth } from '../time';

/** The number of months by which India's financial year starts after the calendar year. */
const FINANCIAL_YEAR_OFFSET_MONTHS = 3;

/** Two yyyy-MM-dd dates, both inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export const RANGE_PRESETS = ['lastMonth', 'thisMonth', 'lastThreeMonths', 'financialYear'] as const;
type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, now: Date): DateRange {
  const today = getCalendarDate(now);
  const getMonthStart = (monthOffset: number): string => `${addCalendarMonths(getCalendarMonth(now), monthOffset)}-01`;
  const lastMonthEnd = addCalendarDays(getMonthStart(0), -1);

  switch (preset) {
    case 'lastMonth':
      return { fromDate: getMonthStart(-1), toDate: lastMonthEnd };
    case 'thisMonth':
      return { fromDate: getMonthStart(0), toDate: today };
    case 'lastThreeMonths':
      return { fromDate: getMonthStart(-3), toDate: lastMonthEnd };
    case 'financialYear':
      return { fromDate: `${getMonthStart(-FINANCIAL_YEAR_OFFSET_MONTHS).slice(0, 4)}-04-01`, toDate: today };
  }
}

/** Returns 0 or less when `toDate` is before `fromDate`. */
export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return countCalendarDays(fromDate, toDate) + 1;
}
