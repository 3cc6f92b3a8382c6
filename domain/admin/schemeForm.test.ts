import { createRule, listRuleAnswers, RULE_QUESTIONS, schemeFormSchema } from './schemeForm';

const anyOfRule = {
  anyOf: [
    { field: 'category', values: ['sc', 'st'] },
    { field: 'incomeBand', values: ['bpl'] },
  ],
};

it('groups answers into one condition for each question', () => {
  expect(createRule(['bpl', 'st', 'sc'])).toEqual(anyOfRule);
});

it('lists the answers of every condition', () => {
  expect(listRuleAnswers(anyOfRule)).toEqual(['sc', 'st', 'bpl']);
});

it('has no answer that two questions share', () => {
  const answers = RULE_QUESTIONS.flatMap((question) => question.answers);

  expect(new Set(answers).size).toBe(answers.length);
});

it('parses blank otherConditions as null', () => {
  expect(schemeFormSchema.shape.otherConditions.parse({ hi: ' ', en: '' })).toBeNull();
});

it('reports the missing language of otherConditions', () => {
  const result = schemeFormSchema.shape.otherConditions.safeParse({ hi: '', en: 'No toilet at home' });

  expect(result.error.issues).toMatchObject([{ path: ['hi'] }]);
});
