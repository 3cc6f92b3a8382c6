import { selectRankingRows } from './rankingRows';

const response = {
  rankings: [
    { name: 'Emri', nameHi: 'एमड़ी', blockId: 'block-1', rank: 1 },
    { name: 'Sindesar Kalan', nameHi: 'सिंदेसर कलाँ', blockId: 'block-2', rank: 2 },
    { name: 'Kuraj', nameHi: null, blockId: 'block-2', rank: null },
  ],
  blocks: [
    { id: 'block-1', name: 'Rajsamand', nameHi: null },
    { id: 'block-2', name: 'Railmagra', nameHi: null },
  ],
};

function getNames(tab, searchText) {
  return selectRankingRows(response, tab, searchText).map((row) => row.name);
}

it.each([
  ['highest', ['Emri', 'Sindesar Kalan']],
  ['lowest', ['Sindesar Kalan', 'Emri']],
  ['unranked', ['Kuraj']],
])('lists the %s GPs', (tab, expectedNames) => {
  expect(getNames(tab, '')).toEqual(expectedNames);
});

it.each([' SINDESARKALAN', 'सिंदेसर कलां'])('F24: finds a GP typed as "%s"', (searchText) => {
  expect(getNames('highest', searchText)).toEqual(['Sindesar Kalan']);
});

it('finds the ranked and unranked GPs of a block', () => {
  expect(getNames('highest', 'railmagra')).toEqual(['Sindesar Kalan', 'Kuraj']);
});
