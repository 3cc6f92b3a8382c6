import { z } from 'zod';

import { AREA_TYPES } from '../areas/area';
import type { LocalEvent } from '../events/event';
import { getLocalDateTime, getStartOfDate } from '../time';
import { saveEventSchema } from './requests';

const fieldsSchema = saveEventSchema.omit({ startsAt: true }).extend({
  areaType: z.enum(AREA_TYPES),
  date: z.iso.date(),
  /** HH:mm at +05:30. */
  time: z.iso.time({ precision: -1 }),
});
type EventFormValues = z.input<typeof fieldsSchema>;

/** Returns the stored (UTC) instant of a yyyy-MM-dd date and an HH:mm time at +05:30. */
export function combineDateAndTime(date: string, time: string): string {
  return new Date(Date.parse(getStartOfDate(date)) + Date.parse(`1970-01-01T${time}:00Z`)).toISOString();
}

function splitInstant(instant: string): Pick<EventFormValues, 'date' | 'time'> {
  const dateTime = getLocalDateTime(instant);
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

export function getEventFormValues(event: LocalEvent): EventFormValues {
  const areaType = AREA_TYPES.find((type) => event[`${type}Id`] === event.areaId) ?? 'gp';
  return { ...event, ...splitInstant(event.startsAt), areaType };
}

/** Parses the form into a `saveEvent` request. Only a start that the form changes must lie in the future. */
export function createEventFormSchema(
  storedEvent?: Pick<LocalEvent, 'startsAt'>,
): z.ZodType<z.input<typeof saveEventSchema>, EventFormValues> {
  const storedStart = storedEvent && splitInstant(storedEvent.startsAt);

  return fieldsSchema
    .transform(({ areaType, date, time, ...event }) => {
      // Rebuilding an untouched start would drop its seconds, and citizens would be notified of that as a change.
      const isUntouched = storedEvent && date === storedStart?.date && time === storedStart.time;
      return { ...event, startsAt: isUntouched ? storedEvent.startsAt : combineDateAndTime(date, time) };
    })
    .refine(({ startsAt }) => startsAt === storedEvent?.startsAt || Date.parse(startsAt) > Date.now(), {
      path: ['time'],
      params: { messageKey: 'admin.errors.pastStart' },
    });
}
