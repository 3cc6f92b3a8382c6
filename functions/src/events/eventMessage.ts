import { isWithinArea, type AreaPath } from '@/domain/areas/area';
import type { LocalEvent } from '@/domain/events/event';
import type { Language, LocalizedText } from '@/domain/language';

import type { Message } from '../notifications/notify';
import type { EventDelivery } from './eventDeliveries';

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

const TITLE_PREFIXES = {
  eventPublished: { en: '', hi: '' },
  eventChanged: { en: 'Changed: ', hi: 'बदलाव: ' },
  eventMoved: { en: 'No longer for your area: ', hi: 'अब आपके क्षेत्र के लिए नहीं: ' },
  eventCancelled: { en: 'Cancelled: ', hi: 'रद्द: ' },
} satisfies Record<string, LocalizedText>;

function getMessageKind(
  event: LocalEvent,
  { earlierAreas }: EventDelivery,
  citizenArea: AreaPath,
): keyof typeof TITLE_PREFIXES {
  if (event.isArchived) return 'eventCancelled';
  if (!isWithinArea(citizenArea, event)) return 'eventMoved';
  return earlierAreas.some((area) => isWithinArea(citizenArea, area)) ? 'eventChanged' : 'eventPublished';
}

export function createEventMessage(event: LocalEvent, delivery: EventDelivery, citizenArea: AreaPath): Message {
  const kind = getMessageKind(event, delivery, citizenArea);
  const prefix = TITLE_PREFIXES[kind];
  const createBody = (language: Language): string =>
    `${START_FORMATS[language].format(new Date(event.startsAt))} · ${event.venue[language]}`;

  return {
    title: { en: prefix.en + event.title.en, hi: prefix.hi + event.title.hi },
    body: { en: createBody('en'), hi: createBody('hi') },
    data: { kind, eventId: event.id, deduplicationKey: delivery.deduplicationKey ?? undefined },
  };
}
