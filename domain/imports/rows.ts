import { createAreaId, isWithinArea, type Area, type AreaPath, type AreaType } from '../areas/area';
import { createProblem, type ImportCause, type ImportProblem } from './report';
import type { Table, TableRow } from './table';

type RowValues = Record<string, string | number | boolean | null>;

/** Thrown by the callback of `mapRows` to refuse a row because of one cell. */
export class CellError extends Error {
  constructor(readonly problem: { column: string; cause: ImportCause; expected?: string | null }) {
    super(`Column "${problem.column}" has the problem "${problem.cause}"`);
  }
}

/** Maps the values of each row. A row whose callback throws a CellError becomes a problem. */
export function mapRows<Values extends RowValues, Result>(
  table: Table<Values>,
  mapValues: (values: Values) => Result,
): Table<Result> {
  const rows: TableRow<Result>[] = [];
  const problems: ImportProblem[] = [...table.problems];

  for (const { rowNumber, values } of table.rows) {
    try {
      rows.push({ rowNumber, values: mapValues(values) });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const { cause, column, expected } = error.problem;
      problems.push(
        createProblem(cause, { row: rowNumber, column, value: values[column]?.toString() ?? null, expected }),
      );
    }
  }
  return { rows, problems };
}

/** Keeps the first row of each key. A later row that disagrees with it is a problem. */
export function removeRepeatedRows<Values extends RowValues>(
  table: Table<Values>,
  getKey: (values: Values) => string,
): Table<Values> {
  const firstValuesByKey = new Map<string, Values>();
  const { problems } = mapRows(table, (values) => {
    const firstValues = firstValuesByKey.get(getKey(values)) ?? values;
    firstValuesByKey.set(getKey(values), firstValues);
    const column = Object.keys(values).find((name) => values[name] !== firstValues[name]);
    if (column) throw new CellError({ column, cause: 'conflictingValue', expected: firstValues[column]?.toString() });
  });
  return { rows: table.rows.filter(({ values }) => firstValuesByKey.get(getKey(values)) === values), problems };
}

export function getAreaCode(path: Partial<AreaPath>, type: AreaType): string | null {
  return path[`${type}Id`]?.replace(`${type}-`, '') ?? null;
}

export interface AreaLookup {
  /** At least the stored areas that the file names, by id. */
  areas: ReadonlyMap<string, Area>;
  /** The area within which the import may write. */
  scope: AreaPath;
}

/** Returns the path of the area in the column `<type>_code`. */
export function resolveArea({ areas, scope }: AreaLookup, type: AreaType, code: string | null): AreaPath {
  const column = `${type}_code`;
  if (code === null) throw new CellError({ column, cause: 'missingValue' });

  const area = areas.get(createAreaId(type, code));
  if (!area || area.isArchived) throw new CellError({ column, cause: 'unknownArea' });
  if (!isWithinArea(area, scope)) throw new CellError({ column, cause: 'outsideArea' });
  return { districtId: area.districtId, blockId: area.blockId, gpId: area.gpId };
}
