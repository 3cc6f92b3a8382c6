import { z } from 'zod';

import { areaNameSchema, type Area } from '../areas/area';
import { idSchema } from '../schemas';

/** What a GP needs, at least one active of each, to handle complaints and attendance. */
export const REQUIREMENTS = ['vdo', 'supervisor', 'site'] as const;
export type Requirement = (typeof REQUIREMENTS)[number];

/** Numbers of GPs: all active ones, those that meet every requirement, and those that meet each. */
const gpCountsSchema = z.object({ total: z.int(), ready: z.int(), vdo: z.int(), supervisor: z.int(), site: z.int() });
export type GpCounts = z.infer<typeof gpCountsSchema>;

const unreadyGpSchema = z.object({
  id: idSchema,
  code: z.string(),
  ...areaNameSchema.shape,
  missingRequirements: z.array(z.enum(REQUIREMENTS)),
});
export type UnreadyGp = z.infer<typeof unreadyGpSchema>;

/** Document `readiness/{areaId}` of a district or block. */
export const readinessSchema = z.object({
  id: idSchema,
  type: z.enum(['district', 'block']),
  districtId: idSchema,
  ...areaNameSchema.shape,
  gpCounts: gpCountsSchema,
  /** Empty on a district, so that the state's summary downloads no GP. */
  unreadyGps: z.array(unreadyGpSchema),
  /** The database time at which the count began, as a sortable string. An earlier count never replaces a later one. */
  readTime: z.string(),
});
export type Readiness = z.infer<typeof readinessSchema>;

export type GpIdsByRequirement = Record<Requirement, ReadonlySet<string>>;

export function assessGps(gps: Area[], gpIds: GpIdsByRequirement): Pick<Readiness, 'gpCounts' | 'unreadyGps'> {
  const activeGps = gps.filter((gp) => !gp.isArchived);
  const countGps = (requirement: Requirement): number =>
    activeGps.filter(({ id }) => gpIds[requirement].has(id)).length;
  const unreadyGps = activeGps
    .map(({ id, code, name, nameHi }) => {
      const missingRequirements = REQUIREMENTS.filter((requirement) => !gpIds[requirement].has(id));
      return { id, code, name, nameHi, missingRequirements };
    })
    .filter((gp) => gp.missingRequirements.length > 0);

  return {
    unreadyGps,
    gpCounts: {
      total: activeGps.length,
      ready: activeGps.length - unreadyGps.length,
      vdo: countGps('vdo'),
      supervisor: countGps('supervisor'),
      site: countGps('site'),
    },
  };
}

/** Returns the sum of the counts of `added`, less that of `subtracted`. */
export function sumGpCounts(added: Readiness[], subtracted: Readiness[] = []): GpCounts {
  const sum: GpCounts = { total: 0, ready: 0, vdo: 0, supervisor: 0, site: 0 };
  for (const name of gpCountsSchema.keyof().options) {
    for (const { gpCounts } of added) sum[name] += gpCounts[name];
    for (const { gpCounts } of subtracted) sum[name] -= gpCounts[name];
  }
  return sum;
}
