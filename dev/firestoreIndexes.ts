import { z } from 'zod';

/**
 * Fields that no query sorts by or filters by range. The report puts a sort or range field last, so an entry that ends
 * in one of these has only equality filters, which Firestore serves by merging its single-field indexes.
 */
const UNSORTED_FIELDS = [
  'districtId',
  'gpId',
  'isActive',
  'isArchived',
  'parentId',
  'period',
  'registrationNo',
  'role',
  'searchKeys',
  'status',
  'type',
  'userId',
];

const fieldModeSchema = z.object({ order: z.string().optional(), arrayConfig: z.string().optional() });
const fieldSchema = z.object({ fieldPath: z.string(), ...fieldModeSchema.shape });
const indexSchema = z.object({ collectionGroup: z.string(), queryScope: z.string(), fields: z.array(fieldSchema) });
type IndexField = z.infer<typeof fieldSchema>;
type Index = z.infer<typeof indexSchema>;

const indexFileSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(
    z.object({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      indexes: z.array(fieldModeSchema.extend({ queryScope: z.string() })),
    }),
  ),
});

const usageReportSchema = z.object({
  reports: z
    .array(z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) }))
    .default([]),
});

/** Returns the composite and single-field indexes of firestore.indexes.json. */
export function parseIndexFile(json: unknown): Index[] {
  const { indexes, fieldOverrides } = indexFileSchema.parse(json);
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  return [...indexes, ...singleFieldIndexes];
}

/** Returns the indexes of the emulator's indexUsage report, in the form of firestore.indexes.json. */
export function parseUsageReport(json: unknown): Index[] {
  return usageReportSchema.parse(json).reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/.*\/collectionGroups\/([^/]+)\/.*/, '$1'),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

/** The report lists equality filters first, ascending and in alphabetical order, but not where they end. */
function getMaxEqualityFieldCount(fields: IndexField[]): number {
  return fields.findIndex(
    (field, index) =>
      index === fields.length - 1 ||
      field.order === 'DESCENDING' ||
      field.fieldPath < (fields[index - 1]?.fieldPath ?? ''),
  );
}

/** Returns a key that is equal for two indexes that differ only in the order of their equality fields. */
function createIndexKey({ collectionGroup, queryScope, fields }: Index, equalityFieldCount: number): string {
  const fieldKeys = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  const equalityKeys = fieldKeys.slice(0, equalityFieldCount).sort();
  return [collectionGroup, queryScope, ...equalityKeys, ...fieldKeys.slice(equalityFieldCount)].join();
}

function needsCompositeIndex({ fields }: Index): boolean {
  const isDescending = fields.some((field) => field.order === 'DESCENDING');
  return isDescending || !UNSORTED_FIELDS.includes(fields.at(-1)?.fieldPath ?? '');
}

export function findMissingIndexes(usedIndexes: Index[], declaredIndexes: Index[]): Index[] {
  return usedIndexes.filter(needsCompositeIndex).filter((usedIndex) => {
    const equalityFieldCount = getMaxEqualityFieldCount(usedIndex.fields);
    const usedKey = createIndexKey(usedIndex, equalityFieldCount);
    return !declaredIndexes.some((index) => createIndexKey(index, equalityFieldCount) === usedKey);
  });
}
