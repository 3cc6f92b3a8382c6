import { calculateScore, getScoreBand } from './score';

describe('calculateScore', () => {
  it.each([
    [18, 18, 100],
    [0, 18, 0],
    [17, 18, 94],
    [2, 3, 67],
    [1, 8, 13],
  ])('scores %i yes of %i as %i', (yesCount, totalCount, expectedScore) => {
    const items = Array.from({ length: totalCount }, (_, index) => ({ answer: index < yesCount }));

    expect(calculateScore(items)).toBe(expectedScore);
  });
});

describe('getScoreBand', () => {
  it.each([
    [100, 'good'],
    [80, 'good'],
    [79, 'fair'],
    [50, 'fair'],
    [49, 'poor'],
    [0, 'poor'],
  ])('puts %i in band %s', (score, expectedBand) => {
    expect(getScoreBand(score)).toBe(expectedBand);
  });
});
