import { assessEligibility } from './assessEligibility';
import { EMPTY_ELIGIBILITY } from './eligibility';

describe('assessEligibility with two rules', () => {
  const scheme = {
    eligibilityRules: [
      { anyOf: [{ field: 'category', values: ['sc', 'st'] }] },
      { anyOf: [{ field: 'incomeBand', values: ['bpl'] }] },
    ],
    otherConditions: null,
  };
  const assessAnswers = (answers) => assessEligibility(scheme, { ...EMPTY_ELIGIBILITY, ...answers });

  it('matches when both hold', () => {
    expect(assessAnswers({ category: 'st', incomeBand: 'bpl' })).toEqual({
      status: 'matches',
      matchedAnswers: ['st', 'bpl'],
    });
  });

  it('names what the failed rule accepts', () => {
    expect(assessAnswers({ category: 'st', incomeBand: 'above15000' })).toEqual({
      status: 'noMatch',
      acceptedAnswers: ['bpl'],
    });
  });

  it('may apply when one holds and the other is unanswered', () => {
    expect(assessAnswers({ category: 'st' })).toEqual({ status: 'mayApply', unansweredFields: ['incomeBand'] });
  });

  it('does not match when one fails, although the other is unanswered', () => {
    expect(assessAnswers({ category: 'general' }).status).toBe('noMatch');
  });
});

describe('assessEligibility without rules', () => {
  it('is for everyone when the scheme has no other conditions', () => {
    const scheme = { eligibilityRules: [], otherConditions: null };

    expect(assessEligibility(scheme, EMPTY_ELIGIBILITY)).toEqual({ status: 'everyone' });
  });

  it('may apply when the scheme has conditions that the profile does not ask about', () => {
    const scheme = { eligibilityRules: [], otherConditions: { en: '3 cattle', hi: '3 पशु' } };

    expect(assessEligibility(scheme, EMPTY_ELIGIBILITY)).toEqual({ status: 'mayApply', unansweredFields: [] });
  });
});
