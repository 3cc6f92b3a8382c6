import { z } from 'zod';

import type { Language } from '../language';
import { idSchema } from '../schemas';

export const AREA_TYPES = ['district', 'block', 'gp'] as const;
export type AreaType = (typeof AREA_TYPES)[number];

/** The ancestry of an area, itself included. Levels below the area are null; all three are null for the state. */
export const areaPathSchema = z.object({
  districtId: idSchema.nullable(),
  blockId: idSchema.nullable(),
  gpId: idSchema.nullable(),
});
export type AreaPath = z.infer<typeof areaPathSchema>;

export const STATE_PATH: AreaPath = { districtId: null, blockId: null, gpId: null };

export const gpPathSchema = z.object({ districtId: idSchema, blockId: idSchema, gpId: idSchema });
export type GpPath = z.infer<typeof gpPathSchema>;

export const areaNameSchema = z.object({ name: z.string(), nameHi: z.string().nullable() });
export type AreaName = z.infer<typeof areaNameSchema>;

/** Document `areas/{id}`. */
export const areaSchema = z.object({
  id: idSchema,
  type: z.enum(AREA_TYPES),
  /** Local Government Directory code, unique within one `type`. */
  code: z.string(),
  ...areaNameSchema.shape,
  parentId: idSchema.nullable(),
  ...areaPathSchema.shape,
  centroidLat: z.number().nullable(),
  centroidLng: z.number().nullable(),
  /** Set only on GPs that have a centroid and are not archived. */
  geohash: z.string().nullable(),
  isArchived: z.boolean(),
});
export type Area = z.infer<typeof areaSchema>;

export function createAreaId(type: AreaType, code: string): string {
  return `${type}-${code}`;
}

export function getAreaName(area: AreaName, language: Language): string {
  return language === 'hi' ? (area.nameHi ?? area.name) : area.name;
}

/** Returns the id of the lowest level in `path`, or null for the state. */
export function getAreaId(path: AreaPath): string | null {
  return path.gpId ?? path.blockId ?? path.districtId;
}

/** Returns whether `path` is `scope` or lies inside it. */
export function isWithinArea(path: AreaPath, scope: AreaPath): boolean {
  const scopeId = getAreaId(scope);
  return scopeId === null || [path.gpId, path.blockId, path.districtId].includes(scopeId);
}

/** Returns the type of the areas directly under the state, a district or a block. */
export function getChildAreaType({ districtId, blockId }: AreaPath): AreaType {
  if (blockId) return 'gp';
  return districtId ? 'block' : 'district';
}
