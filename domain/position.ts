import { getDistance } from 'geolib';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const fixSchema = coordinatesSchema.extend({ accuracyM: z.number().min(0), isMocked: z.boolean() });
export type Position = z.infer<typeof fixSchema>;

/** Receivers without a fix report 0,0, which parses as no position. */
export const positionSchema = fixSchema
  .nullable()
  .transform((position) => (position?.lat === 0 && position.lng === 0 ? null : position));

/** The worst accuracy at which a position can be compared with a distance limit. */
export const PRECISE_ACCURACY_M = 100;

/** Returns the great-circle distance, rounded to whole metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}
