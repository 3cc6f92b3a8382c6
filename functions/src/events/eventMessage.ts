import type { LocalEvent } from '@/domain/events/event';
import type { Language } from '@/domain/language';

import type { Message } from '../notifications/notify';

const START_OPTIONS: Intl.DateTimeFormatOptions = {
  timeZone: 'Asia/Kolkata',
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  hour: 'numeric',
  minute: '2-digit',
};

const START_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-IN', START_OPTIONS),
  hi: new Intl.DateTimeFormat('hi-IN', { ...START_OPTIONS, dayPeriod: 'long' }),
};

export function createEventMessage({ id, title, venue, startsAt }: LocalEvent, deduplicationKey: string): Message {
  const createBody = (language: Language): string =>
    `${START_FORMATS[language].format(new Date(startsAt))} · ${venue[language]}`;

  return {
    title,
    body: { en: createBody('en'), hi: createBody('hi') },
    data: { kind: 'eventPublished', eventId: id, deduplicationKey },
  };
}
