import { createAreaId, gpPathSchema, type AreaPath } from '@/domain/areas/area';
import { compareRecords, type Comparison } from '@/domain/imports/plannedRecords';
import { CellError, mapRows, removeRepeatedRows, resolveArea } from '@/domain/imports/rows';
import { getSiteCells, siteRowSchema, type SiteRow } from '@/domain/imports/siteRows';
import { DEFAULT_SITE_RADIUS_M, type Site } from '@/domain/sites/site';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';
import { createSiteSecret } from '../sites/siteSecrets';
import { createSteps, type ImportOrigin, type ImportPlan } from './importPlan';
import { readTable } from './readTable';
import { createRecordId, readDistrictDocuments } from './storedRecords';

/** A row names the site with its GP and name, whether an import or the app created it. */
export async function planSiteImport(
  context: ServerContext,
  bytes: Buffer,
  { scope }: ImportOrigin,
): Promise<ImportPlan> {
  const table = removeRepeatedRows(await readTable(bytes, siteRowSchema), getRowId);
  const gpIds = table.rows.map(({ values }) => createAreaId('gp', values.gp_code));
  const areas = await readDocuments(getCollection(context, 'areas'), gpIds);
  const sitesByRowId = groupByRowId(await readDistrictDocuments(getCollection(context, 'sites'), areas));
  const unmatchedIds = table.rows.map(({ values }) => getRowId(values)).filter((id) => !sitesByRowId.has(id));
  const renamedSites = await readDocuments(getCollection(context, 'sites'), unmatchedIds);

  const { rows, problems } = mapRows(table, (row) => {
    const gp = resolveArea({ areas, scope }, 'gp', row.gp_code);
    const stored = selectSite(sitesByRowId.get(getRowId(row)) ?? []);
    // A site that this row created, and that was then renamed or moved in the app, stays as it is.
    const renamed = renamedSites.get(getRowId(row));
    return {
      recordType: 'site' as const,
      label: `${row.name} (${row.gp_code})`,
      ...compareRecords(renamed ?? stored, renamed ?? mergeSite(row, gp, stored), getSiteCells),
    };
  });
  const records = rows.map(({ values }) => values);
  const modifiedSites = records.filter(({ outcome }) => outcome !== 'unchanged');

  return { records, problems, steps: createSteps(modifiedSites, (batch) => writeSites(context, batch)) };
}

function getRowId(row: SiteRow): string {
  return createRecordId(createAreaId('gp', row.gp_code), row.name);
}

function groupByRowId(sites: Site[]): Map<string, Site[]> {
  const groups = new Map<string, Site[]>();
  for (const site of sites) {
    const rowId = createRecordId(site.gpId, site.name);
    groups.set(rowId, [...(groups.get(rowId) ?? []), site]);
  }
  return groups;
}

function selectSite(matchingSites: Site[]): Site | undefined {
  const activeSites = matchingSites.filter((site) => !site.isArchived);
  if (activeSites.length > 1) throw new CellError({ column: 'name', cause: 'ambiguousSite' });
  return activeSites[0] ?? matchingSites[0];
}

function mergeSite(row: SiteRow, gp: AreaPath, stored: Site | undefined): Site {
  const radiusM = row.radius_m ?? stored?.radiusM ?? DEFAULT_SITE_RADIUS_M;
  const location = { lat: row.latitude, lng: row.longitude, radiusM };
  if (stored) return { ...stored, ...location };
  return {
    id: getRowId(row),
    name: row.name,
    ...gpPathSchema.parse(gp),
    ...location,
    sectionIds: null,
    isArchived: false,
  };
}

async function writeSites(context: ServerContext, sites: Comparison<Site>[]): Promise<void> {
  const batch = context.firestore.batch();
  for (const { outcome, after: site } of sites) {
    const siteRef = getCollection(context, 'sites').doc(site.id);
    if (outcome === 'created') {
      batch.create(siteRef, site);
      batch.create(getCollection(context, 'siteSecrets').doc(site.id), createSiteSecret(site.id));
    } else {
      batch.update(siteRef, { lat: site.lat, lng: site.lng, radiusM: site.radiusM });
    }
  }
  await batch.commit();
}
