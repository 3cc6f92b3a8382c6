import { z } from 'zod';

import { areaNameSchema, gpPathSchema } from '../areas/area';
import { coordinatesSchema } from '../position';
import { idSchema, nameSchema } from '../schemas';

export const DEFAULT_SITE_RADIUS_M = 100;
export const MIN_SITE_RADIUS_M = 10;
export const MAX_SITE_RADIUS_M = 2000;
const MAX_SECTION_COUNT = 50;

export const saveSiteSchema = z.object({
  id: idSchema,
  gpId: idSchema,
  name: nameSchema,
  ...coordinatesSchema.shape,
  radiusM: z.int().min(MIN_SITE_RADIUS_M).max(MAX_SITE_RADIUS_M).default(DEFAULT_SITE_RADIUS_M),
  /** The checklist sections that apply to the site; null for all of them. */
  sectionIds: z.array(idSchema).min(1).max(MAX_SECTION_COUNT).nullable().default(null),
  isArchived: z.boolean().default(false),
});

/** Document `sites/{id}`. Its QR secret is in `siteSecrets/{id}`, which no client reads. */
export const siteSchema = saveSiteSchema.extend(gpPathSchema.shape);
export type Site = z.infer<typeof siteSchema>;

/** The response of `getSiteCodes`. */
export const siteCodesSchema = z.object({
  sites: z.array(z.object({ id: idSchema, name: z.string(), gpName: areaNameSchema, qrPayload: z.string() })),
});
export type SiteCodes = z.infer<typeof siteCodesSchema>;
