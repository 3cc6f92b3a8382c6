import { assessEligibility } from '@/domain/schemes/assessEligibility';
import { EMPTY_ELIGIBILITY } from '@/domain/schemes/eligibility';
import { schemeSchema } from '@/domain/schemes/scheme';
import { filterSchemes, NO_SCHEME_FILTERS, searchSchemes, sortSchemes } from '@/domain/schemes/schemeFilters';

import { createStarterSchemes } from './starterSchemes';

const schemes = createStarterSchemes(new Date());
const latrineScheme = schemes.find(({ id }) => id === 'household-latrine');
const UNQUALIFIED_ANSWERS = { householdType: ['other'], category: 'general', incomeBand: 'above15000' };

const listIds = (results) => results.map(({ id }) => id);

describe.each(schemes)('starter scheme $id', (scheme) => {
  it('passes the schema that the app parses it with', () => {
    expect(schemeSchema.parse(scheme)).toEqual(scheme);
  });

  it('states the same figures in Hindi and English', () => {
    const { highlight, summary, benefits, otherConditions, howToApply } = scheme;
    const listFigures = (language) =>
      [highlight, summary, benefits, otherConditions, howToApply].map((text) => text?.[language].match(/\d+/g));

    expect(listFigures('hi')).toEqual(listFigures('en'));
  });
});

describe('the household latrine rule', () => {
  it.each([
    ['bpl', { incomeBand: 'bpl' }],
    ['sc', { category: 'sc' }],
    ['st', { category: 'st' }],
    ['disabledMember', { householdType: ['disabledMember'] }],
    ['landlessLabourer', { householdType: ['landlessLabourer'] }],
    ['smallFarmer', { householdType: ['smallFarmer'] }],
    ['womanHeaded', { householdType: ['otherFarmer', 'womanHeaded'] }],
  ])('matches on "%s" alone', (answer, changes) => {
    const assessment = assessEligibility(latrineScheme, { ...UNQUALIFIED_ANSWERS, ...changes });

    expect(assessment).toEqual({ status: 'matches', matchedAnswers: [answer] });
  });

  it('matches on one answer while the other questions are unanswered', () => {
    expect(assessEligibility(latrineScheme, { ...EMPTY_ELIGIBILITY, category: 'sc' }).status).toBe('matches');
  });

  it.each([{}, { category: 'obc' }, { incomeBand: 'upTo15000' }, { householdType: ['otherFarmer'] }])(
    'does not match a household in none of its groups: %j',
    (changes) => {
      expect(assessEligibility(latrineScheme, { ...UNQUALIFIED_ANSWERS, ...changes }).status).toBe('noMatch');
    },
  );

  it.each(['householdType', 'category', 'incomeBand'])('may apply while %s is unanswered', (field) => {
    const assessment = assessEligibility(latrineScheme, { ...UNQUALIFIED_ANSWERS, [field]: null });

    expect(assessment).toEqual({ status: 'mayApply', unansweredFields: [field] });
  });
});

describe('filterSchemes', () => {
  const eligibleOnly = { ...NO_SCHEME_FILTERS, isEligibleOnly: true };

  it('keeps every scheme for a profile without answers', () => {
    expect(filterSchemes(schemes, eligibleOnly, EMPTY_ELIGIBILITY)).toEqual(schemes);
  });

  it('removes only the schemes that the answers rule out', () => {
    const results = filterSchemes(schemes, eligibleOnly, UNQUALIFIED_ANSWERS);

    const removedSchemes = schemes.filter((scheme) => !results.includes(scheme));
    expect(listIds(removedSchemes)).toEqual(['household-latrine', 'govardhan-jaivik-urvarak', 'pm-awaas-gramin']);
  });

  it('applies the category and eligibility filters together', () => {
    const results = filterSchemes(schemes, { ...eligibleOnly, category: 'organicWaste' }, UNQUALIFIED_ANSWERS);

    expect(listIds(results)).toEqual(['gobardhan']);
  });
});

describe('searchSchemes', () => {
  it.each([
    ['letter case', 'gobarDHAN', 'gobardhan'],
    ['extra spaces', '  gobar   dhan ', 'gobardhan'],
    ['missing spaces', 'जलजीवन', 'jal-jeevan-mission'],
    ['Unicode normalisation', 'गा\u095cियाँ', 'waste-management'],
    ['digit script', '१२०००', 'household-latrine'],
    ['word order', 'mission jeevan', 'jal-jeevan-mission'],
  ])('F24: finds a scheme despite %s', (_difference, searchText, expectedId) => {
    expect(listIds(searchSchemes(schemes, searchText))[0]).toBe(expectedId);
  });

  it.each(['latrine', 'घर में शौचालय'])('finds only the latrine scheme for "%s"', (searchText) => {
    expect(searchSchemes(schemes, searchText)).toEqual([latrineScheme]);
  });

  it('finds nothing when one word is in no scheme', () => {
    expect(searchSchemes(schemes, 'toilet tractor')).toEqual([]);
  });
});

describe('sortSchemes', () => {
  it.each(['hi', 'en'])('lists the latrine scheme first in "%s"', (language) => {
    expect(sortSchemes([...schemes].reverse(), language)[0]).toBe(latrineScheme);
  });
});
