import { z } from 'zod';

import { AREA_TYPES, createAreaId, type Area, type AreaType } from '../areas/area';
import {
  allowEmptyCell,
  codeCellSchema,
  hindiNameCellSchema,
  latitudeCellSchema,
  longitudeCellSchema,
  nameCellSchema,
} from './cells';
import type { Cells } from './plannedRecords';
import { createProblem, type ImportCause, type ImportProblem } from './report';
import type { TableRow } from './table';

/** One GP, with its block and district. */
export const areaRowSchema = z.object({
  district_code: codeCellSchema,
  district_name: nameCellSchema,
  district_name_hi: allowEmptyCell(hindiNameCellSchema),
  block_code: codeCellSchema,
  block_name: nameCellSchema,
  block_name_hi: allowEmptyCell(hindiNameCellSchema),
  gp_code: codeCellSchema,
  gp_name: nameCellSchema,
  gp_name_hi: allowEmptyCell(hindiNameCellSchema),
  latitude: allowEmptyCell(latitudeCellSchema),
  longitude: allowEmptyCell(longitudeCellSchema),
});
type AreaRow = z.output<typeof areaRowSchema>;
type AreaColumn = keyof AreaRow;

export type AreasById = ReadonlyMap<string, Area>;

const PARENT_TYPES = { district: null, block: 'district', gp: 'block' } as const;

function createArea(row: AreaRow, type: AreaType): Area {
  const getId = (level: AreaType): string => createAreaId(level, row[`${level}_code`]);
  const parentType = PARENT_TYPES[type];
  return {
    id: getId(type),
    type,
    code: row[`${type}_code`],
    name: row[`${type}_name`],
    nameHi: row[`${type}_name_hi`],
    parentId: parentType && getId(parentType),
    districtId: getId('district'),
    blockId: type === 'district' ? null : getId('block'),
    gpId: type === 'gp' ? getId('gp') : null,
    centroidLat: type === 'gp' ? row.latitude : null,
    centroidLng: type === 'gp' ? row.longitude : null,
    geohash: null,
    isArchived: false,
  };
}

/** Returns `area` with the values that it leaves empty taken from `previous`, so that an empty cell erases nothing. */
export function mergeArea(area: Area, previous: Area | undefined): Area {
  if (!previous) return area;
  return {
    ...previous,
    name: area.name,
    nameHi: area.nameHi ?? previous.nameHi,
    centroidLat: area.centroidLat ?? previous.centroidLat,
    centroidLng: area.centroidLng ?? previous.centroidLng,
  };
}

export function getAreaCells({ type, name, nameHi, centroidLat, centroidLng }: Area): Cells {
  return { [`${type}_name`]: name, [`${type}_name_hi`]: nameHi, latitude: centroidLat, longitude: centroidLng };
}

interface CellMismatch {
  column: AreaColumn;
  expected?: string;
}

function findParentMismatches(area: Area, other: Area | undefined): CellMismatch[] {
  const parentType = PARENT_TYPES[area.type];
  if (!parentType || !other?.parentId || other.parentId === area.parentId) return [];
  return [{ column: `${parentType}_code`, expected: other.parentId.replace(`${parentType}-`, '') }];
}

/** Returns the columns in which `area` and `other` both have a value, and the values differ. */
function findConflicts(area: Area, other: Area | undefined): CellMismatch[] {
  if (!other) return [];
  const fieldColumns: [keyof Area, AreaColumn][] = [
    ['name', `${area.type}_name`],
    ['nameHi', `${area.type}_name_hi`],
    ['centroidLat', 'latitude'],
    ['centroidLng', 'longitude'],
  ];
  const valueMismatches = fieldColumns
    .filter(([field]) => area[field] !== null && other[field] !== null && area[field] !== other[field])
    .map(([field, column]) => ({ column, expected: String(other[field]) }));
  return [...findParentMismatches(area, other), ...valueMismatches];
}

function findUnpairedCoordinates({ latitude, longitude }: AreaRow): CellMismatch[] {
  if (latitude === null && longitude !== null) return [{ column: 'latitude' }];
  if (latitude !== null && longitude === null) return [{ column: 'longitude' }];
  return [];
}

/** Returns each district, block and GP that `rows` name, once, and the problems of the rows that were left out. */
export function collectAreas(
  rows: TableRow<AreaRow>[],
  storedAreas: AreasById,
): { fileAreas: AreasById; problems: ImportProblem[] } {
  const fileAreas = new Map<string, Area>();
  const problems: ImportProblem[] = [];

  for (const { rowNumber, values } of rows) {
    const createProblems = (cause: ImportCause, mismatches: CellMismatch[]): ImportProblem[] =>
      mismatches.map((mismatch) =>
        createProblem(cause, { ...mismatch, row: rowNumber, value: values[mismatch.column]?.toString() ?? null }),
      );
    const areas = AREA_TYPES.map((type) => createArea(values, type));
    const conflicts = areas.flatMap((area) => findConflicts(area, fileAreas.get(area.id)));
    // Complaints, accounts and statistics store an area's ancestry, and a move would leave them under the old parent.
    const moves = areas.flatMap((area) => findParentMismatches(area, storedAreas.get(area.id)));
    const rowProblems = [
      ...createProblems('missingValue', findUnpairedCoordinates(values)),
      ...createProblems('conflictingValue', conflicts),
      ...createProblems('parentChanged', moves),
    ];

    problems.push(...rowProblems);
    if (rowProblems.length > 0) continue;
    for (const area of areas) fileAreas.set(area.id, mergeArea(area, fileAreas.get(area.id)));
  }
  return { fileAreas, problems };
}
