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
  /** True from a change of access until the Auth account and the assigned complaints agree with this document. */
  isChangePending: z.boolean().default(false),
  createdAt: instantSchema,
});
export type OfficialUser = z.infer<typeof officialUserSchema>;

/** The same document with the fields that only the server and queries use. */
export const storedAccountSchema = officialUserSchema.extend({
  searchKeys: z.array(z.string()),
  /** The open posting of an active supervisor. */
  postingId: idSchema.nullable(),
  /** When the official last stopped being the VDO of each GP. It authorises inspections that were queued by then. */
  vdoEndedAtByGpId: z.record(idSchema, instantSchema).default({}),
});
export type StoredAccount = z.infer<typeof storedAccountSchema>;

export const registerCitizenSchema = z.object({ gpId: idSchema, language: languageSchema });

export const createAccountSchema = z.object({
  officialId: officialIdSchema,
  name: nameSchema,
  role: officialRoleSchema,
  areaId: idSchema.nullish(),
  isAdmin: z.boolean(),
  contractorId: idSchema.nullish(),
});
export type CreateAccountRequest = z.infer<typeof createAccountSchema>;

/** A field that is left out keeps its value, if that value suits the account's role and area. */
export const updateAccountSchema = createAccountSchema
  .omit({ officialId: true })
  .partial()
  .extend({ uid: idSchema, isActive: z.boolean().optional() });
export type UpdateAccountRequest = z.infer<typeof updateAccountSchema>;
