import { z } from 'zod';

import { localizedNameSchema, localizedTextSchema } from '../language';
import { idSchema, instantSchema } from '../schemas';
import { eligibilityRuleSchema } from './eligibility';

const MAX_RULE_COUNT = 10;

export const SCHEME_LEVELS = ['central', 'state'] as const;
export const SCHEME_CATEGORIES = ['sanitation', 'organicWaste', 'water', 'housing', 'fuel', 'health', 'other'] as const;

/** Document `schemes/{id}`. */
export const schemeSchema = z.object({
  id: idSchema,
  level: z.enum(SCHEME_LEVELS),
  category: z.enum(SCHEME_CATEGORIES),
  title: localizedNameSchema,
  /** The benefit in a few words, such as "₹12,000". */
  highlight: localizedNameSchema,
  summary: localizedTextSchema,
  benefits: localizedTextSchema,
  /** Every rule must hold. */
  eligibilityRules: z.array(eligibilityRuleSchema).max(MAX_RULE_COUNT),
  /** Conditions that the profile does not ask about, one to a line. */
  otherConditions: localizedTextSchema.nullable(),
  howToApply: localizedTextSchema,
  informationDate: z.iso.date(),
  isArchived: z.boolean(),
  updatedAt: instantSchema,
});
export type Scheme = z.infer<typeof schemeSchema>;

/** Writes or deletes document `savedSchemes/{userId}_{schemeId}`. */
export const setSchemeSavedOperationSchema = z.object({
  name: z.literal('setSchemeSaved'),
  payload: z.object({ schemeId: idSchema, isSaved: z.boolean() }),
});
