import type { Eligibility, EligibilityAnswer, EligibilityField, EligibilityRule } from './eligibility';
import type { Scheme } from './scheme';

export interface RuleAssessment {
  status: 'met' | 'unanswered' | 'unmet';
  acceptedAnswers: EligibilityAnswer[];
  matchedAnswers: EligibilityAnswer[];
  unansweredFields: EligibilityField[];
}

/** A scheme's result for one profile, with the reason for it. */
export type EligibilityAssessment =
  | { status: 'everyone' }
  | { status: 'matches'; matchedAnswers: EligibilityAnswer[] }
  /** With no `unansweredFields`, the scheme depends only on conditions that the profile does not ask about. */
  | { status: 'mayApply'; unansweredFields: EligibilityField[] }
  | { status: 'noMatch'; acceptedAnswers: EligibilityAnswer[] };

export function assessRule({ anyOf }: EligibilityRule, eligibility: Eligibility): RuleAssessment {
  const details = {
    acceptedAnswers: anyOf.flatMap(({ values }): EligibilityAnswer[] => values),
    matchedAnswers: anyOf.flatMap(({ field, values }): EligibilityAnswer[] =>
      values.filter((value) => [eligibility[field]].flat().includes(value)),
    ),
    unansweredFields: anyOf.map(({ field }) => field).filter((field) => eligibility[field] === null),
  };
  if (details.matchedAnswers.length > 0) return { ...details, status: 'met' };
  return { ...details, status: details.unansweredFields.length > 0 ? 'unanswered' : 'unmet' };
}

export function assessEligibility(
  { eligibilityRules, otherConditions }: Pick<Scheme, 'eligibilityRules' | 'otherConditions'>,
  eligibility: Eligibility,
): EligibilityAssessment {
  const rules = eligibilityRules.map((rule) => assessRule(rule, eligibility));
  if (rules.length === 0)
    return otherConditions ? { status: 'mayApply', unansweredFields: [] } : { status: 'everyone' };

  const unmetRule = rules.find((rule) => rule.status === 'unmet');
  if (unmetRule) return { status: 'noMatch', acceptedAnswers: unmetRule.acceptedAnswers };

  const unansweredFields = rules.flatMap((rule) => (rule.status === 'unanswered' ? rule.unansweredFields : []));
  if (unansweredFields.length > 0) return { status: 'mayApply', unansweredFields: [...new Set(unansweredFields)] };

  return { status: 'matches', matchedAnswers: [...new Set(rules.flatMap((rule) => rule.matchedAnswers))] };
}
