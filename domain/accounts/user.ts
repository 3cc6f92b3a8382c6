import { z } from 'zod';

import { gpPathSchema } from '../areas/area';
import { languageSchema } from '../language';
import { idSchema, instantSchema, nameSchema } from '../schemas';
import { eligibilitySchema } from '../schemes/eligibility';
import { officialIdSchema } from './officialId';
import { officialClaimsSchema, officialRoleSchema } from './roles';

const preferencesSchema = z.object({ language: languageSchema, pushEnabled: z.boolean() });

/** The fields of `users/{uid}` that its owner may write. */
export const profileUpdateSchema = preferencesSchema.extend({ eligibility: eligibilitySchema }).partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** Document `users/{uid}` of a citizen. */
export const citizenUserSchema = z.object({
  id: idSchema,
  role: z.literal('citizen'),
  isAdmin: z.literal(false),
  ...gpPathSchema.shape,
  eligibility: eligibilitySchema.optional(),
  ...preferencesSchema.shape,
  createdAt: instantSchema,
});
export type CitizenUser = z.infer<typeof citizenUserSchema>;

/** Document `users/{uid}` of an official. */
export const officialUserSchema = z.object({
  id: idSchema,
  officialId: z.string(),
  name: z.string(),
  isActive: z.boolean(),
  ...officialClaimsSchema.shape,
  ...preferencesSchema.shape,
  /** Complaints assigned to this supervisor and not yet resolved. */
  openComplaintCount: z.number(),
  /** The contractor who employs this supervisor, if any. */
  contractorId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type OfficialUser = z.infer<typeof officialUserSchema>;

export const registerCitizenSchema = z.object({ gpId: idSchema, language: languageSchema });
export type RegisterCitizenRequest = z.infer<typeof registerCitizenSchema>;

export const createAccountSchema = z.object({
  officialId: officialIdSchema,
  name: nameSchema,
  role: officialRoleSchema,
  areaId: idSchema.nullish(),
  isAdmin: z.boolean(),
});
export type CreateAccountRequest = z.infer<typeof createAccountSchema>;
