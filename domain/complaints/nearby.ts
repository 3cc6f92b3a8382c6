import type { Coordinates } from '../position';

export const NEARBY_RADIUS_M = 100;

/** At least 130 m on each side anywhere in India, so a cell and its eight neighbours cover `NEARBY_RADIUS_M`. */
const CELL_SIZE_DEGREES = 0.0015;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

export function getGridCell({ lat, lng }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  return `${Math.floor(lat / CELL_SIZE_DEGREES) + rowOffset}_${Math.floor(lng / CELL_SIZE_DEGREES) + columnOffset}`;
}

export function listSurroundingCells(coordinates: Coordinates): string[] {
  return NEIGHBOUR_OFFSETS.flatMap((rowOffset) =>
    NEIGHBOUR_OFFSETS.map((columnOffset) => getGridCell(coordinates, rowOffset, columnOffset)),
  );
}
