import { LANGUAGES, type Language } from '../language';
import { matchesSearch } from '../search';
import { assessEligibility } from './assessEligibility';
import type { Eligibility } from './eligibility';
import { SCHEME_CATEGORIES, type Scheme } from './scheme';

export interface SchemeFilters {
  category: Scheme['category'] | null;
  isEligibleOnly: boolean;
}

export const NO_SCHEME_FILTERS: SchemeFilters = { category: null, isEligibleOnly: false };

/** `isEligibleOnly` removes only the schemes that an answer rules out, so an empty profile keeps them all. */
export function filterSchemes(schemes: Scheme[], filters: SchemeFilters, eligibility: Eligibility): Scheme[] {
  return schemes
    .filter((scheme) => filters.category === null || scheme.category === filters.category)
    .filter((scheme) => !filters.isEligibleOnly || assessEligibility(scheme, eligibility).status !== 'noMatch');
}

/** Keeps the schemes whose Hindi or English text contains every word of `searchText`, in any order. */
export function searchSchemes(schemes: Scheme[], searchText: string): Scheme[] {
  const words = searchText.split(/\s+/);
  return schemes.filter(({ title, highlight, summary, benefits }) => {
    const texts = LANGUAGES.flatMap((language) => [title, highlight, summary, benefits].map((text) => text[language]));
    return words.every((word) => matchesSearch(texts, word));
  });
}

/** Sorts by category, then with schemes that a household applies for (those with rules) first, then by title. */
export function sortSchemes(schemes: Scheme[], language: Language): Scheme[] {
  const hasRules = (scheme: Scheme): boolean => scheme.eligibilityRules.length > 0;
  return [...schemes].sort(
    (first, second) =>
      SCHEME_CATEGORIES.indexOf(first.category) - SCHEME_CATEGORIES.indexOf(second.category) ||
      Number(hasRules(second)) - Number(hasRules(first)) ||
      first.title[language].localeCompare(second.title[language], language),
  );
}
