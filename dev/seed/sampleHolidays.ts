import type { Holiday } from '@/domain/attendance/holiday';
import { addCalendarDays } from '@/domain/time';

import { RAJSAMAND_DISTRICT_ID } from './sampleAreas';

const FIXED_HOLIDAYS = [
  { monthDay: '01-26', name: { en: 'Republic Day', hi: 'गणतंत्र दिवस' } },
  { monthDay: '04-14', name: { en: 'Ambedkar Jayanti', hi: 'अम्बेडकर जयंती' } },
  { monthDay: '08-15', name: { en: 'Independence Day', hi: 'स्वतंत्रता दिवस' } },
  { monthDay: '10-02', name: { en: 'Gandhi Jayanti', hi: 'गांधी जयंती' } },
  { monthDay: '12-25', name: { en: 'Christmas', hi: 'क्रिसमस' } },
];
const DISTRICT_HOLIDAY_AGE_DAYS = 23;

/** Returns the fixed-date holidays of this year and the last, and one invented recent holiday of Rajsamand district. */
export function createSampleHolidays(today: string): Holiday[] {
  const currentYear = Number(today.slice(0, 4));
  const stateHolidays = [currentYear - 1, currentYear].flatMap((year) =>
    FIXED_HOLIDAYS.map(({ monthDay, name }) => ({ date: `${year}-${monthDay}`, name, districtId: null })),
  );
  const districtHoliday = {
    date: addCalendarDays(today, -DISTRICT_HOLIDAY_AGE_DAYS),
    name: { en: 'District fair', hi: 'ज़िला मेला' },
    districtId: RAJSAMAND_DISTRICT_ID,
  };
  return [...stateHolidays, districtHoliday].map((holiday) => ({
    ...holiday,
    id: `${holiday.date}_${holiday.districtId ?? 'state'}`,
    isArchived: false,
  }));
}
