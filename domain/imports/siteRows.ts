import { z } from 'zod';

import { MAX_SITE_RADIUS_M, MIN_SITE_RADIUS_M, type Site } from '../sites/site';
import {
  allowMissingColumn,
  codeCellSchema,
  createIssueParams,
  latitudeCellSchema,
  longitudeCellSchema,
  nameCellSchema,
} from './cells';
import type { Cells } from './plannedRecords';

const radiusCellSchema = z
  .string()
  .transform((text) => Number(codeCellSchema.safeParse(text).data))
  .refine(
    (radiusM) => radiusM >= MIN_SITE_RADIUS_M && radiusM <= MAX_SITE_RADIUS_M,
    createIssueParams('invalidRadius'),
  );

export const siteRowSchema = z.object({
  gp_code: codeCellSchema,
  name: nameCellSchema,
  latitude: latitudeCellSchema,
  longitude: longitudeCellSchema,
  radius_m: allowMissingColumn(radiusCellSchema),
});
export type SiteRow = z.output<typeof siteRowSchema>;

export function getSiteCells({ lat, lng, radiusM }: Site): Cells {
  return { latitude: lat, longitude: lng, radius_m: radiusM };
}
