import { buildInspection } from '@/tests/support/inspectionRecords';

import { groupItemsBySection, listMostFailedQuestions } from './summary';

describe('groupItemsBySection', () => {
  it('restores the sections of the checklist', () => {
    const sections = groupItemsBySection(buildInspection({}, ['sweeping', 'drains']).items);

    expect(sections.map(({ title, items }) => [title.en, items.length])).toEqual([
      ['Road sweeping', 2],
      ['Drains', 3],
    ]);
  });
});

describe('listMostFailedQuestions', () => {
  it('lists only failed questions, the most failed first', () => {
    const inspections = [buildInspection({ roadsSwept: 'a', lanesDry: 'b' }), buildInspection({ lanesDry: 'c' })];

    expect(listMostFailedQuestions(inspections)).toMatchObject([
      { questionId: 'lanesDry', failedCount: 2, askedCount: 2 },
      { questionId: 'roadsSwept', failedCount: 1, askedCount: 2 },
    ]);
  });

  it('breaks a tie by the share of inspections that failed', () => {
    const inspections = [buildInspection({ roadsSwept: 'a', lanesDry: 'b' }), buildInspection({}, ['sweeping'])];

    expect(listMostFailedQuestions(inspections)).toMatchObject([
      { questionId: 'lanesDry', askedCount: 1 },
      { questionId: 'roadsSwept', askedCount: 2 },
    ]);
  });

  it('takes the photo of the latest no', () => {
    const newestFirst = [{}, { lanesDry: 'latest' }, { lanesDry: 'oldest' }].map((photos) => buildInspection(photos));

    expect(listMostFailedQuestions(newestFirst)).toMatchObject([{ photoUrl: 'latest' }]);
  });

  it('returns at most five', () => {
    const items = buildInspection().items.map((item) => ({ ...item, answer: false }));

    expect(listMostFailedQuestions([{ items }])).toHaveLength(5);
  });
});
