import { matchesSearch } from './search';

it.each([
  ['letter case', 'Rampura', 'RAMPURA'],
  ['spacing', 'Ram Pura', ' rampura '],
  ['punctuation', '2 K.N.J. (Rural)', '2knj rural'],
  ['digit script', 'Chak 12', 'chak १२'],
  ['normalisation form', '\u095bिला', '\u091c\u093cिला'],
  ['an omitted nukta', 'बाड़मेर', 'बाडमेर'],
  ['anusvara for chandrabindu', 'नया गाँव', 'गांव'],
])('F24: matches across %s', (_difference, storedText, searchText) => {
  expect(matchesSearch([storedText], searchText)).toBe(true);
});

it('distinguishes vowel signs', () => {
  expect(matchesSearch(['कोटा'], 'कटा')).toBe(false);
});

it('searches every text and skips null', () => {
  expect(matchesSearch([null, 'Rampura'], 'pur')).toBe(true);
});

it('matches everything with an empty searchText', () => {
  expect(matchesSearch(['Rampura'], ' ')).toBe(true);
});
