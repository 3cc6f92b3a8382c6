import { readdirSync } from 'node:fs';
import path from 'node:path';

import { strings } from '.';

function flattenStrings(value, keyPath = ''): [string, string][] {
  if (typeof value === 'string') return [[keyPath, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${keyPath}.${key}`));
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenStrings(strings[language]).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

it('gives each Hindi string the placeholders of its English one', () => {
  expect(getPlaceholdersByKey('hi')).toEqual(getPlaceholdersByKey('en'));
});

it('leaves no Hindi string in English', () => {
  const untranslatedStrings = flattenStrings(strings.hi).filter(([, text]) => {
    const words = text.replace(/{{.+?}}/g, '');
    return /[a-z]{3}/.test(words) && !/\p{Script=Devanagari}/u.test(words);
  });

  expect(untranslatedStrings).toEqual([]);
});

it('merges every file without one overwriting the keys of another', () => {
  const moduleNames = readdirSync(__dirname)
    .map((fileName) => path.basename(fileName, '.ts'))
    .filter((name) => !['index', 'strings.test'].includes(name));

  const mergedTexts = new Set(flattenStrings(strings.en).map(([, text]) => text));

  const definedStrings = moduleNames.flatMap((name) => flattenStrings(jest.requireActual(`./${name}`)[name].en));

  expect(definedStrings.filter(([, text]) => !mergedTexts.has(text))).toEqual([]);
});
