import { t } from 'i18next';

import type { Language } from '@/domain/language';
import { assessRule, type EligibilityAssessment } from '@/domain/schemes/assessEligibility';
import { EMPTY_ELIGIBILITY, type EligibilityAnswer } from '@/domain/schemes/eligibility';
import type { Scheme } from '@/domain/schemes/scheme';

export function describeAnswer(answer: EligibilityAnswer): string {
  return t(`eligibilityAnswers.${answer}`);
}

/** "Central · Sanitation" */
export function describeSchemeKind({ level, category }: Scheme): string {
  return `${t(`schemeLevels.${level}`)} · ${t(`schemeCategories.${category}`)}`;
}

export function describeReason(assessment: EligibilityAssessment): string {
  switch (assessment.status) {
    case 'everyone':
      return t('eligibility.reasons.everyone');
    case 'matches':
      return t('eligibility.reasons.matches', { answers: assessment.matchedAnswers.map(describeAnswer).join(', ') });
    case 'noMatch':
      return t('eligibility.reasons.noMatch', { answers: assessment.acceptedAnswers.map(describeAnswer).join(', ') });
    case 'mayApply': {
      const fields = assessment.unansweredFields.map((field) => t(`eligibilityFields.${field}`)).join(', ');
      return fields ? t('eligibility.reasons.unanswered', { fields }) : t('eligibility.reasons.otherConditions');
    }
  }
}

/** The detail screen as text to read aloud. It leaves out the citizen's answers, which bystanders would hear. */
export function createSpokenSchemeText(scheme: Scheme, language: Language): string {
  const conditions = scheme.eligibilityRules.map((rule) => {
    const answers = assessRule(rule, EMPTY_ELIGIBILITY).acceptedAnswers.map(describeAnswer);
    return `${describeRuleKind(answers.length)}: ${answers.join(', ')}`;
  });
  if (scheme.otherConditions) conditions.push(scheme.otherConditions[language]);
  if (conditions.length === 0) conditions.push(t('eligibility.reasons.everyone'));

  return [
    scheme.title[language],
    scheme.summary[language],
    `${t('schemes.benefits')}: ${scheme.benefits[language]}`,
    `${t('schemes.whoCanApply')}: ${conditions.join('\n')}`,
    `${t('schemes.howToApply')}: ${scheme.howToApply[language]}`,
    t('schemes.disclaimer'),
  ].join('\n');
}

export function describeRuleKind(acceptedAnswerCount: number): string {
  return acceptedAnswerCount > 1 ? t('eligibility.anyOf') : t('eligibility.required');
}

export function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}
