import { getDistanceM, type Coordinates } from '../position';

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

/** A third of a cell, about 55 m. No point of such a square is more than `SQUARE_RADIUS_M` from its centre. */
const SQUARE_SIZE_DEGREES = CELL_SIZE_DEGREES / 3;
const SQUARE_RADIUS_M = 40;

/**
 * Returns a lower bound of the distance from `origin` to a complaint that depends only on the complaint's square.
 * With the exact distance, look-ups from several positions would locate its author's house.
 */
export function getCoarseDistanceM(origin: Coordinates, { lat, lng }: Coordinates): number {
  const getCentre = (degrees: number): number =>
    (Math.floor(degrees / SQUARE_SIZE_DEGREES) + 0.5) * SQUARE_SIZE_DEGREES;
  return getDistanceM(origin, { lat: getCentre(lat), lng: getCentre(lng) }) - SQUARE_RADIUS_M;
}
