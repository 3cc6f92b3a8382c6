import { t } from 'i18next';

import { isEventOver, type LocalEvent } from '@/domain/events/event';
import { countCalendarDays } from '@/domain/time';
import type { Formatter } from '@/lib/i18n/formatter';

/** "Today", "Tomorrow" or the weekday. */
export function describeEventDay({ startsAt }: LocalEvent, { formatPattern }: Formatter): string {
  const dayCount = countCalendarDays(new Date(), startsAt);
  if (dayCount === 0) return t('events.today');
  return dayCount === 1 ? t('events.tomorrow') : formatPattern(startsAt, 'EEEE');
}

/** Says why nobody can attend the event, or returns null for one that is still to come. */
export function describeUnavailability(event: LocalEvent): string | null {
  if (isEventOver(event, new Date())) return t('events.over');
  return event.isArchived ? t('events.cancelled') : null;
}

/** Text to read aloud or share. It names the weekday, since a shared "Tomorrow" would soon be wrong. */
export function describeEvent(event: LocalEvent, formatter: Formatter): string {
  const { title, venue, startsAt } = event;
  const { language, formatPattern, formatDateTime } = formatter;
  const lines = [
    title[language],
    describeUnavailability(event),
    `${formatPattern(startsAt, 'EEEE')}, ${formatDateTime(startsAt)}`,
    `${t('events.venue')}: ${venue[language]}`,
  ];
  return lines.filter(Boolean).join('\n');
}
