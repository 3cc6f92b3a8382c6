import type { Language } from '@/domain/language';
import type { ChildAreaRow } from '@/domain/stats/dashboard';
import { compareAreaNames } from '@/lib/areas/compareAreaNames';

export type NumericColumn = 'openCount' | 'overdueCount' | 'receivedCount' | 'resolutionRate';

export interface SortOrder {
  column: NumericColumn | 'name';
  isDescending: boolean;
}

/** Ties are in name order, and rows without a rate are last in either direction. */
export function sortChildAreas(
  rows: ChildAreaRow[],
  { column, isDescending }: SortOrder,
  language: Language,
): ChildAreaRow[] {
  const sign = isDescending ? -1 : 1;

  return [...rows].sort((first, second) => {
    const nameOrder = compareAreaNames(first, second, language);
    if (column === 'name') return sign * nameOrder;

    const [firstValue, secondValue] = [first[column], second[column]];
    if (firstValue === secondValue) return nameOrder;
    if (firstValue === null) return 1;
    if (secondValue === null) return -1;
    return sign * (firstValue - secondValue);
  });
}
