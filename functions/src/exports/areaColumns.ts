import { getAreaName, type Area, type AreaPath, type GpPath } from '@/domain/areas/area';
import type { Language, LocalizedText } from '@/domain/language';

import { filterByArea } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Cell } from './csv';

export const AREA_FIELDS = ['districtId', 'blockId', 'gpId'] as const;

/** The code tells apart GPs that share a name. */
export const AREA_HEADINGS: LocalizedText[] = [
  { en: 'District', hi: 'ज़िला' },
  { en: 'Block', hi: 'ब्लॉक' },
  { en: 'Gram Panchayat', hi: 'ग्राम पंचायत' },
  { en: 'LGD code', hi: 'LGD कोड' },
];

/** Returns, by id, every area that a record in `scope` can name, archived ones included. */
export async function readScopeAreas(context: ServerContext, scope: AreaPath): Promise<Map<string, Area | undefined>> {
  const areas = getCollection(context, 'areas');
  const [district, { docs }] = await Promise.all([
    areas.doc(String(scope.districtId)).get(),
    filterByArea(areas, scope).get(),
  ]);
  return new Map([district, ...docs].map((snapshot) => [snapshot.id, snapshot.data()]));
}

export function getAreaCells(areasById: Map<string, Area | undefined>, path: GpPath, language: Language): Cell[] {
  const names = AREA_FIELDS.map((field) => {
    const area = areasById.get(path[field]);
    return area ? getAreaName(area, language) : null;
  });
  return [...names, areasById.get(path.gpId)?.code ?? null];
}
