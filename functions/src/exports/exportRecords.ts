import type { Query } from 'firebase-admin/firestore';

import { getAreaId, type Area, type AreaPath, type GpPath } from '@/domain/areas/area';
import { countRangeDays, type DateRange } from '@/domain/exports/dateRange';
import { exportRequestSchema, type ExportResult } from '@/domain/exports/recordExport';
import type { Language } from '@/domain/language';
import { MAX_EXPORT_DAY_COUNT, MAX_EXPORT_ROW_COUNT } from '@/domain/limits';
import { addCalendarDays, getStartOfDate } from '@/domain/time';

import { filterByArea } from '../areas/filterByArea';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { streamDocuments } from '../core/streamDocuments';
import { AREA_FIELDS, AREA_HEADINGS, getAreaCells, readScopeAreas } from './areaColumns';
import { createCsvZip, type CsvFile } from './createCsvZip';
import type { Cell } from './csv';
import { COMPLAINT_TABLE, INSPECTION_TABLE, type ExportTable } from './tables';

/** A callable's response can be 32 MB, and base64 adds a third. */
const MAX_ZIP_BYTES = 22_000_000;

interface Selection extends DateRange {
  scope: AreaPath;
  language: Language;
}

export const exportRecords = defineHandler(
  { roles: ['bdo', 'ceo'], schema: exportRequestSchema },
  async (context, { actor, data }): Promise<ExportResult> => {
    assertAtMost('rangeTooLong', countRangeDays(data), MAX_EXPORT_DAY_COUNT);

    const selection = { ...data, scope: actor };
    const [complaintCount, inspectionCount, areasById] = await Promise.all([
      countRecords(selectRecords(context, COMPLAINT_TABLE, selection)),
      countRecords(selectRecords(context, INSPECTION_TABLE, selection)),
      readScopeAreas(context, actor),
    ]);
    assertAtMost('tooManyRows', complaintCount + inspectionCount, MAX_EXPORT_ROW_COUNT);

    const files = [
      createCsvFile(context, COMPLAINT_TABLE, selection, areasById),
      createCsvFile(context, INSPECTION_TABLE, selection, areasById),
    ];
    return {
      fileName: createFileName(areasById.get(String(getAreaId(actor))), data),
      zipBase64: (await createCsvZip(files, MAX_ZIP_BYTES)).toString('base64'),
      complaintCount,
      inspectionCount,
    };
  },
);

function assertAtMost(reason: 'rangeTooLong' | 'tooManyRows', count: number, limit: number): void {
  if (count > limit) throw createRefusal(reason, `${reason}: count ${count} exceeds the limit ${limit}`, { limit });
}

function selectRecords<TRecord>(
  { firestore }: ServerContext,
  { collection, dateField }: ExportTable<TRecord>,
  { scope, fromDate, toDate }: Selection,
): Query {
  return filterByArea(firestore.collection(collection), scope)
    .where(dateField, '>=', getStartOfDate(fromDate))
    .where(dateField, '<', getStartOfDate(addCalendarDays(toDate, 1)))
    .orderBy(dateField, 'desc');
}

async function countRecords(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

function createCsvFile<TRecord>(
  context: ServerContext,
  table: ExportTable<TRecord>,
  selection: Selection,
  areasById: Map<string, Area | undefined>,
): CsvFile {
  const { language } = selection;
  const query = selectRecords(context, table, selection).select(...AREA_FIELDS, ...table.fields);

  async function* generateRows(): AsyncGenerator<Cell[]> {
    for await (const snapshot of streamDocuments(query as Query<TRecord & GpPath>)) {
      const record = snapshot.data();
      const recordCells = table.columns.map((column) => column.getCell(record, language));
      yield [...getAreaCells(areasById, record, language), ...recordCells];
    }
  }

  return {
    name: `${table.collection}.csv`,
    headings: [...AREA_HEADINGS, ...table.columns].map((heading) => heading[language]),
    rows: generateRows(),
  };
}

/** Keeps to characters that every file system and mail program accepts. */
function createFileName(area: Area | undefined, { fromDate, toDate }: DateRange): string {
  const areaWords = area?.name.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['ujla-gaon', ...areaWords, fromDate, 'to', toDate].join('-')}.zip`;
}
