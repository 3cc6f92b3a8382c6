import { z } from 'zod';

export const HOUSEHOLD_TYPES = [
  'smallFarmer',
  'otherFarmer',
  'landlessLabourer',
  'womanHeaded',
  'disabledMember',
  'other',
] as const;
export const SOCIAL_CATEGORIES = ['sc', 'st', 'obc', 'general'] as const;
/** Monthly household income in rupees; `bpl` is below the poverty line. */
export const INCOME_BANDS = ['bpl', 'upTo15000', 'above15000'] as const;

/** A citizen's profile answers. Null is an unanswered question. */
export const eligibilitySchema = z.object({
  /** A household can be of several types at once. */
  householdType: z.array(z.enum(HOUSEHOLD_TYPES)).min(1).max(HOUSEHOLD_TYPES.length).nullable(),
  category: z.enum(SOCIAL_CATEGORIES).nullable(),
  incomeBand: z.enum(INCOME_BANDS).nullable(),
});
export type Eligibility = z.infer<typeof eligibilitySchema>;
export type EligibilityField = keyof Eligibility;

export const EMPTY_ELIGIBILITY: Eligibility = { householdType: null, category: null, incomeBand: null };
export const QUESTION_COUNT = Object.keys(EMPTY_ELIGIBILITY).length;

export function countAnswers(eligibility: Eligibility): number {
  return Object.values(eligibility).filter((answer) => answer !== null).length;
}

/** Holds when the answer to `field` is, or includes, one of `values`. */
const conditionSchema = z.discriminatedUnion('field', [
  z.object({
    field: z.literal('householdType'),
    values: z.array(z.enum(HOUSEHOLD_TYPES)).min(1).max(HOUSEHOLD_TYPES.length),
  }),
  z.object({
    field: z.literal('category'),
    values: z.array(z.enum(SOCIAL_CATEGORIES)).min(1).max(SOCIAL_CATEGORIES.length),
  }),
  z.object({ field: z.literal('incomeBand'), values: z.array(z.enum(INCOME_BANDS)).min(1).max(INCOME_BANDS.length) }),
]);
export type EligibilityCondition = z.infer<typeof conditionSchema>;
export type EligibilityAnswer = EligibilityCondition['values'][number];

/** Holds when any of its conditions does. A plain rule has one condition. */
export const eligibilityRuleSchema = z.object({
  anyOf: z.array(conditionSchema).min(1).max(conditionSchema.options.length),
});
export type EligibilityRule = z.infer<typeof eligibilityRuleSchema>;
