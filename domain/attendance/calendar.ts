import type { Posting } from '../accounts/posting';
import { addCalendarDays, addCalendarMonths, countCalendarDays } from '../time';
import type { Holiday } from './holiday';

const SUNDAY_INDEX = 0;

/** Returns every yyyy-MM-dd date of a yyyy-MM month. */
export function listMonthDates(month: string): string[] {
  const dayCount = countCalendarDays(`${month}-01`, `${addCalendarMonths(month, 1)}-01`);
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(`${month}-01`, index));
}

export function isPostedOn({ startDate, endDate }: Pick<Posting, 'startDate' | 'endDate'>, date: string): boolean {
  return startDate <= date && (endDate === null || date <= endDate);
}

/** `holidays` may include archived ones and those of other districts. */
export function findHoliday(holidays: Holiday[], districtId: string, date: string): Holiday | undefined {
  return holidays.find(
    (holiday) => holiday.date === date && !holiday.isArchived && [null, districtId].includes(holiday.districtId),
  );
}

export function isWorkingDate(holidays: Holiday[], districtId: string, date: string): boolean {
  return new Date(date).getUTCDay() !== SUNDAY_INDEX && !findHoliday(holidays, districtId, date);
}
