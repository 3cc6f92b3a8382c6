import { getDistanceM, positionSchema } from './position';

const position = { lat: 26.9, lng: 75.8, accuracyM: 10, isMocked: false };

it('parses 0,0 as no position', () => {
  expect(positionSchema.parse({ ...position, lat: 0, lng: 0 })).toBeNull();
});

it('keeps a position with only one zero coordinate', () => {
  expect(positionSchema.parse({ ...position, lat: 0 })).toEqual({ ...position, lat: 0 });
});

it.each([{ lat: 91 }, { lng: -181 }, { accuracyM: -1 }])('refuses a position with %j', (fields) => {
  expect(positionSchema.safeParse({ ...position, ...fields }).success).toBe(false);
});

it('measures 0.001 degrees of latitude as 111 m', () => {
  expect(getDistanceM(position, { ...position, lat: 26.901 })).toBe(111);
});
