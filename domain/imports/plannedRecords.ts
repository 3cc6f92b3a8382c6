import { recordTypeSchema, type ImportTotals, type PlannedRecord } from './report';

/** A record's values by the column that sets each. */
export type Cells = Record<string, string | number | null>;

export type Comparison<TRecord> = Pick<PlannedRecord, 'outcome' | 'changes'> & { after: TRecord };

/** Compares a stored record, if there is one, with what the import would store. */
export function compareRecords<TRecord>(
  before: TRecord | undefined,
  after: TRecord,
  getCells: (record: TRecord) => Cells,
): Comparison<TRecord> {
  if (!before) return { outcome: 'created', changes: [], after };

  const storedCells = getCells(before);
  const changes = Object.entries(getCells(after))
    .filter(([column, value]) => value !== storedCells[column])
    .map(([column, value]) => ({ column, before: String(storedCells[column] ?? ''), after: String(value ?? '') }));
  return { outcome: changes.length > 0 ? 'changed' : 'unchanged', changes, after };
}

export function countOutcomes(records: PlannedRecord[]): ImportTotals[] {
  return recordTypeSchema.options.flatMap((recordType) => {
    const outcomes = records.filter((record) => record.recordType === recordType).map((record) => record.outcome);
    if (outcomes.length === 0) return [];
    return {
      recordType,
      createdCount: outcomes.filter((outcome) => outcome === 'created').length,
      changedCount: outcomes.filter((outcome) => outcome === 'changed').length,
      unchangedCount: outcomes.filter((outcome) => outcome === 'unchanged').length,
    };
  });
}
