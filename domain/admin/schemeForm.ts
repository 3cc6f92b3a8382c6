import { z } from 'zod';

import {
  eligibilityRuleSchema,
  HOUSEHOLD_TYPES,
  INCOME_BANDS,
  SOCIAL_CATEGORIES,
  type EligibilityAnswer,
  type EligibilityRule,
} from '../schemes/eligibility';
import { saveSchemeSchema } from './requests';

/** Parses the form into a `saveScheme` request. Other conditions are given in both languages or in neither. */
export const schemeFormSchema = saveSchemeSchema.extend({
  otherConditions: z
    .object({ hi: z.string().trim(), en: z.string().trim() })
    .transform((text) => (text.hi || text.en ? text : null))
    .pipe(saveSchemeSchema.shape.otherConditions),
});

export const RULE_QUESTIONS = [
  { field: 'householdType', answers: HOUSEHOLD_TYPES },
  { field: 'category', answers: SOCIAL_CATEGORIES },
  { field: 'incomeBand', answers: INCOME_BANDS },
] as const;

/** No two questions share an answer, so a rule is fully described by the answers that satisfy it. */
export function listRuleAnswers(rule: EligibilityRule): EligibilityAnswer[] {
  return rule.anyOf.flatMap((condition): EligibilityAnswer[] => condition.values);
}

/** Returns the rule that any one of `selectedAnswers` satisfies. There must be at least one. */
export function createRule(selectedAnswers: EligibilityAnswer[]): EligibilityRule {
  const conditions = RULE_QUESTIONS.map(({ field, answers }) => ({
    field,
    values: answers.filter((answer) => selectedAnswers.includes(answer)),
  }));
  return eligibilityRuleSchema.parse({ anyOf: conditions.filter(({ values }) => values.length > 0) });
}
