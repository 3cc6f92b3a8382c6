import { normalizeSearchText } from '../search';
import type { OfficialUser } from './user';

/** The length of the longest official ID. */
const MAX_KEY_LENGTH = 40;
const WORD_SEPARATOR = /[\s._(-]+/;

/** Returns the key under which `searchText` finds accounts; an empty string when it has nothing to search for. */
export function createSearchKey(searchText: string): string {
  return [...normalizeSearchText(searchText).replace(/_/g, '')].slice(0, MAX_KEY_LENGTH).join('');
}

function listPrefixes(key: string): string[] {
  const characters = [...key];
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

/** Firestore has no text search, so an account stores the key of each search text that starts at one of its words. */
export function createSearchKeys({ name, officialId }: Pick<OfficialUser, 'name' | 'officialId'>): string[] {
  const keys = [name, officialId].flatMap((text) => {
    const words = text.split(WORD_SEPARATOR);
    return words.flatMap((_word, index) => listPrefixes(createSearchKey(words.slice(index).join(''))));
  });
  return [...new Set(keys)];
}
