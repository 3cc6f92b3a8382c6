import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { getFixedT } from 'i18next';

import { getAreaName, type AreaName, type AreaType } from '@/domain/areas/area';
import type { Language } from '@/domain/language';
import { countCalendarDays, getLocalDateTime } from '@/domain/time';

const HINDI_NIGHT_START_HOUR = 20;

const METRES_PER_KM = 1000;

/** Each `instant` may also be a yyyy-MM-dd date. Times are at +05:30. */
export interface Formatter {
  language: Language;
  /** Any date-fns pattern. */
  formatPattern(instant: Date | string, pattern: string): string;
  /** "14 January", with the year when it is not the current one. */
  formatDate(instant: string): string;
  /** "14 January 2027" */
  formatFullDate(instant: string): string;
  /** "January 2027", from yyyy-MM. */
  formatMonth(month: string): string;
  /** "9:40 am" */
  formatTime(instant: string): string;
  /** "14 January, 9:40 am" */
  formatDateTime(instant: string): string;
  /** The time alone for today; otherwise the date and time. */
  formatRecentTime(instant: string): string;
  /** "Just now", "2 hours ago", "Yesterday" or the date. */
  formatAge(instant: string): string;
  /** "1,20,000" */
  formatNumber(value: number): string;
  /** "350 m" or "1.2 km" */
  formatDistance(distanceM: number): string;
  formatAreaName(area: AreaName): string;
  /** "Rajsamand block" */
  formatAreaLabel(type: AreaType, area: AreaName): string;
}

export function createFormatter(language: Language): Formatter {
  const t = getFixedT(language);
  const locale = language === 'hi' ? hi : enIN;
  const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 1 });

  const formatPattern: Formatter['formatPattern'] = (instant, pattern) =>
    format(parseISO(getLocalDateTime(instant)), pattern, { locale });
  const formatFullDate: Formatter['formatFullDate'] = (instant) => formatPattern(instant, 'd MMMM yyyy');
  const formatDateTime: Formatter['formatDateTime'] = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`;

  function formatTime(instant: string): string {
    if (language !== 'hi') return formatPattern(instant, 'h:mm aaa');
    // date-fns calls every hour from 17:00 to midnight evening.
    const isNight = Number(formatPattern(instant, 'H')) >= HINDI_NIGHT_START_HOUR;
    return formatPattern(instant, isNight ? "'रात' h:mm" : 'BBBB h:mm');
  }

  function formatDate(instant: string): string {
    const isCurrentYear = formatPattern(instant, 'yyyy') === formatPattern(new Date(), 'yyyy');
    return isCurrentYear ? formatPattern(instant, 'd MMMM') : formatFullDate(instant);
  }

  function formatAge(instant: string): string {
    const minuteCount = Math.floor((Date.now() - Date.parse(instant)) / millisecondsInMinute);
    const dayCount = countCalendarDays(instant, new Date());
    if (minuteCount < 1) return t('time.justNow');
    if (minuteCount < minutesInHour) return t('time.minutesAgo', { count: minuteCount });
    if (dayCount === 0) return t('time.hoursAgo', { count: Math.floor(minuteCount / minutesInHour) });
    return dayCount === 1 ? t('time.yesterday') : formatDate(instant);
  }

  return {
    language,
    formatPattern,
    formatDate,
    formatFullDate,
    formatTime,
    formatDateTime,
    formatAge,
    formatMonth: (month) => formatPattern(`${month}-01`, 'MMMM yyyy'),
    formatRecentTime: (instant) =>
      countCalendarDays(instant, new Date()) === 0 ? formatTime(instant) : formatDateTime(instant),
    formatNumber: (value) => numberFormat.format(value),
    formatDistance: (distanceM) =>
      distanceM < METRES_PER_KM
        ? t('units.metres', { value: Math.round(distanceM) })
        : t('units.kilometres', { value: numberFormat.format(distanceM / METRES_PER_KM) }),
    formatAreaName: (area) => getAreaName(area, language),
    formatAreaLabel: (type, area) => t(`areaLabels.${type}`, { name: getAreaName(area, language) }),
  };
}
