import { z } from 'zod';

import { areaPathSchema, type AreaType } from '../areas/area';

export const OFFICIAL_ROLES = ['supervisor', 'vdo', 'bdo', 'ceo', 'smd'] as const;
export const officialRoleSchema = z.enum(OFFICIAL_ROLES);
export type OfficialRole = z.infer<typeof officialRoleSchema>;

export const ROLES = ['citizen', ...OFFICIAL_ROLES] as const;
export type Role = (typeof ROLES)[number];

/** The roles that can hold `isAdmin`. */
export const ADMIN_ROLES: readonly OfficialRole[] = ['ceo', 'smd'];

/** The type of area that each role is posted to; null is the whole state. */
export const AREA_TYPE_BY_ROLE: Record<OfficialRole, AreaType | null> = {
  supervisor: 'gp',
  vdo: 'gp',
  bdo: 'block',
  ceo: 'district',
  smd: null,
};

/** Custom claims on an official's ID token. */
export const officialClaimsSchema = z.object({
  role: officialRoleSchema,
  isAdmin: z.boolean(),
  ...areaPathSchema.shape,
  /** Compared with `users/{uid}` on every request, so that an account change takes effect before the token expires. */
  accessVersion: z.number(),
});
export type OfficialClaims = z.infer<typeof officialClaimsSchema>;

export type OfficialActor = OfficialClaims & { uid: string };
export type Actor = { role: 'citizen'; uid: string } | OfficialActor;
