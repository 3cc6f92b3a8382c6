import { createAuditItem } from './auditLog';

function createItem(overrides, record = undefined) {
  const entry = { id: 'entry', action: 'saveProject', documentPath: 'projects/drain', changes: {}, ...overrides };
  return createAuditItem(entry, 'Anjali Meena', record);
}

it.each([
  ['saveProject', { id: 'drain', isArchived: false }, 'created'],
  ['saveProject', { progressPct: 40 }, 'edited'],
  ['saveProject', { isArchived: true }, 'archived'],
  ['saveProject', { isArchived: false }, 'restored'],
  ['updateAccount', { isActive: false }, 'deactivated'],
  ['updateAccount', { isActive: true }, 'reactivated'],
  ['rotateSiteSecret', {}, 'rotated'],
])('describes %s of %j as %s', (action, changes, expectedOperation) => {
  expect(createItem({ action, changes }).operation).toBe(expectedOperation);
});

it('names a changed id without showing it', () => {
  const { values, namedFields } = createItem({ changes: { contractorId: 'banas', progressPct: 40 } });

  expect({ values, namedFields }).toEqual({ values: { progressPct: 40 }, namedFields: ['contractorId'] });
});

it("prefers the name in the entry to the record's current name", () => {
  const item = createItem({ changes: { name: 'Old market' } }, { name: 'New market' });

  expect(item.recordName).toEqual({ en: 'Old market', hi: 'Old market' });
});

it('gives an area its Hindi name', () => {
  expect(createItem({}, { name: 'Mohi', nameHi: 'मोही' }).recordName).toEqual({ en: 'Mohi', hi: 'मोही' });
});

it('keeps an entry of an unknown collection', () => {
  expect(createItem({ documentPath: 'vehicles/1' })).toMatchObject({ collectionName: 'other', recordName: null });
});
