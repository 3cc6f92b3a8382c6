import { createAreaId } from '@/domain/areas/area';
import type { Holiday } from '@/domain/attendance/holiday';
import { holidayRowSchema, type HolidayRow } from '@/domain/imports/holidayRows';
import { compareRecords, type Comparison } from '@/domain/imports/plannedRecords';
import {
  CellError,
  getAreaCode,
  mapRows,
  removeRepeatedRows,
  resolveArea,
  type AreaLookup,
} from '@/domain/imports/rows';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';
import { readResults } from '../core/readResults';
import { createSteps, type ImportOrigin, type ImportPlan } from './importPlan';
import { readTable } from './readTable';
import { createRecordId } from './storedRecords';

/** A row names the holiday with its date, district and name, because two festivals can fall on one date. */
export async function planHolidayImport(
  context: ServerContext,
  bytes: Buffer,
  { scope }: ImportOrigin,
): Promise<ImportPlan> {
  const table = removeRepeatedRows(await readTable(bytes, holidayRowSchema), getRowId);
  const districtIds = table.rows.flatMap(({ values }) => getRowDistrictId(values) ?? []);
  const areas = await readDocuments(getCollection(context, 'areas'), districtIds);

  const storedByRowId = new Map<string, Holiday>();
  for (const holiday of await readResults(getCollection(context, 'holidays'))) {
    // The id still matches the row after the holiday was moved to another date in the app.
    storedByRowId.set(holiday.id, holiday);
    storedByRowId.set(createRecordId(holiday.date, holiday.districtId, holiday.name.en), holiday);
  }

  const { rows, problems } = mapRows(table, (row) => {
    const stored = storedByRowId.get(getRowId(row));
    const holiday = mergeHoliday(row, resolveDistrictId(row, { areas, scope }), stored);
    return {
      recordType: 'holiday' as const,
      label: `${row.name} (${row.date})`,
      ...compareRecords(stored, holiday, ({ name }) => ({ name_hi: name.hi })),
    };
  });
  const records = rows.map(({ values }) => values);
  const modifiedHolidays = records.filter(({ outcome }) => outcome !== 'unchanged');

  return { records, problems, steps: createSteps(modifiedHolidays, (batch) => writeHolidays(context, batch)) };
}

function getRowDistrictId(row: HolidayRow): string | null {
  return row.district_code && createAreaId('district', row.district_code);
}

function getRowId(row: HolidayRow): string {
  return createRecordId(row.date, getRowDistrictId(row), row.name);
}

function resolveDistrictId(row: HolidayRow, lookup: AreaLookup): string | null {
  if (row.district_code !== null) return resolveArea(lookup, 'district', row.district_code).districtId;
  if (lookup.scope.districtId === null) return null;
  throw new CellError({
    column: 'district_code',
    cause: 'missingValue',
    expected: getAreaCode(lookup.scope, 'district'),
  });
}

function mergeHoliday(row: HolidayRow, districtId: string | null, stored: Holiday | undefined): Holiday {
  if (!stored) {
    const name = { en: row.name, hi: row.name_hi ?? row.name };
    return { id: getRowId(row), date: row.date, name, districtId, isArchived: false };
  }
  // A holiday that the app gave another district can be outside the administrator's scope.
  if (row.name_hi === null || stored.districtId !== districtId) return stored;
  return { ...stored, name: { ...stored.name, hi: row.name_hi } };
}

async function writeHolidays(context: ServerContext, holidays: Comparison<Holiday>[]): Promise<void> {
  const batch = context.firestore.batch();
  for (const { after } of holidays) batch.set(getCollection(context, 'holidays').doc(after.id), after);
  await batch.commit();
}
