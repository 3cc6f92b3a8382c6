import { createEventFormSchema, getEventFormValues } from './eventForm';

const text = { en: 'Camp', hi: 'शिविर' };
const pastEvent = {
  id: 'camp',
  areaId: 'block-1',
  districtId: 'district-1',
  blockId: 'block-1',
  gpId: null,
  kind: 'healthCamp',
  title: text,
  venue: text,
  startsAt: '2020-01-14T19:00:42.000Z',
  isArchived: false,
};
const values = getEventFormValues(pastEvent);

it('shows startsAt at +05:30', () => {
  expect(values).toMatchObject({ date: '2020-01-15', time: '00:30' });
});

it('derives areaType from areaId', () => {
  expect(values.areaType).toBe('block');
});

it('reads date and time at +05:30', () => {
  const request = createEventFormSchema().parse({ ...values, date: '2099-01-15', time: '10:00' });

  expect(request.startsAt).toBe('2099-01-15T04:30:00.000Z');
});

it('keeps the exact startsAt of an event whose date and time are untouched', () => {
  expect(createEventFormSchema(pastEvent).parse(values).startsAt).toBe(pastEvent.startsAt);
});

it('refuses a new start in the past', () => {
  const result = createEventFormSchema(pastEvent).safeParse({ ...values, time: '10:00' });

  expect(result.error.issues).toMatchObject([{ path: ['time'] }]);
});
