import { saveAreaSchema, saveChecklistSchema, saveContractorSchema, saveProjectSchema } from './requests';

const text = { en: 'Drain', hi: 'नाली' };

function listInvalidFields(schema, request) {
  return schema.safeParse(request).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('saveContractorSchema', () => {
  const phoneNumberSchema = saveContractorSchema.shape.phoneNumber;

  it.each(['9800004127', '+91 98000 04127', '02952-220000', '919800004127'])(
    'accepts phoneNumber %s',
    (phoneNumber) => {
      expect(phoneNumberSchema.safeParse(phoneNumber).success).toBe(true);
    },
  );

  it.each(['4127', '98000041270', '••••••4127'])('refuses phoneNumber %s', (phoneNumber) => {
    expect(phoneNumberSchema.safeParse(phoneNumber).success).toBe(false);
  });
});

describe('saveProjectSchema', () => {
  const project = {
    id: 'drain',
    contractorId: 'banas',
    gpId: 'gp-1',
    title: text,
    status: 'inProgress',
    progressPct: 40,
    startDate: '2026-03-01',
    dueDate: '2026-03-01',
    isArchived: false,
  };

  it.each([
    [{ dueDate: '2026-02-28' }, 'dueDate'],
    [{ status: 'completed' }, 'progressPct'],
    [{ status: 'notStarted' }, 'progressPct'],
    [{ progressPct: 101 }, 'progressPct'],
  ])('reports %j on %s', (overrides, expectedField) => {
    expect(listInvalidFields(saveProjectSchema, { ...project, ...overrides })).toEqual([expectedField]);
  });
});

describe('saveAreaSchema', () => {
  const area = {
    isNew: true,
    type: 'gp',
    code: '86',
    parentId: 'block-1',
    name: 'Mohi',
    nameHi: '',
    centroidLat: 25,
    centroidLng: 74,
    isArchived: false,
  };

  it('drops the leading zeros of code, as an import does', () => {
    expect(saveAreaSchema.parse({ ...area, code: '0086' }).code).toBe('86');
  });

  it('parses an empty nameHi as null', () => {
    expect(saveAreaSchema.parse(area).nameHi).toBeNull();
  });

  it.each([
    [{ code: '8/6' }, ['code']],
    [{ parentId: null }, ['parentId']],
    [{ type: 'district' }, ['parentId']],
    [{ centroidLat: null }, ['centroidLng']],
    [{ centroidLat: 74, centroidLng: 25 }, ['centroidLat', 'centroidLng']],
  ])('reports %j on %j', (overrides, expectedFields) => {
    expect(listInvalidFields(saveAreaSchema, { ...area, ...overrides })).toEqual(expectedFields);
  });
});

it('refuses a question id that two checklist sections share', () => {
  const sections = ['drains', 'roads'].map((id) => ({ id, title: text, questions: [{ id: 'isClean', text }] }));

  expect(listInvalidFields(saveChecklistSchema, { baseVersion: 1, sections })).toEqual(['sections']);
});
