import { checklistSchema, listQuestions, listSiteSections } from './checklist';
import { createDefaultChecklist } from './defaultChecklist';

const checklist = createDefaultChecklist(new Date());
const questions = listQuestions(checklist.sections);

describe('the default checklist', () => {
  it('passes the schema', () => {
    expect(checklistSchema.parse(checklist)).toEqual(checklist);
  });

  it('has 18 distinct question ids', () => {
    expect(new Set(questions.map((question) => question.id)).size).toBe(18);
  });

  it('asks every question in Hindi', () => {
    expect(questions.filter(({ text }) => !/^क्या [^a-z]+\?$/i.test(text.hi))).toEqual([]);
  });
});

describe('listSiteSections', () => {
  it('returns the listed sections in checklist order', () => {
    const sections = listSiteSections(checklist, { sectionIds: ['toilets', 'drains'] });

    expect(sections.map((section) => section.id)).toEqual(['drains', 'toilets']);
  });

  it.each([[null], [['deletedSection']]])('returns every section for sectionIds %j', (sectionIds) => {
    expect(listSiteSections(checklist, { sectionIds })).toEqual(checklist.sections);
  });
});
