import { and, collection, or, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import type { ZodType } from 'zod';

import { areaSchema, getAreaId, type Area, type AreaPath } from '@/domain/areas/area';
import { holidaySchema, type Holiday } from '@/domain/attendance/holiday';
import { contractorSchema, projectSchema, type Contractor, type Project } from '@/domain/contractors/contractor';
import { localEventSchema, type LocalEvent } from '@/domain/events/event';
import { feedbackSchema, type Feedback } from '@/domain/feedback/feedback';
import { schemeSchema, type Scheme } from '@/domain/schemes/scheme';
import { siteSchema, type Site } from '@/domain/sites/site';
import { createAreaFilters } from '@/lib/areas/areaFilters';
import type { ListSource } from '@/lib/cache/useCachedList';

export interface RecordFilter {
  area: AreaPath;
  isArchived: boolean;
}

/** The rules refuse a district administrator's query for a block or GP unless it also names the district. */
function createScopedAreaFilters(area: AreaPath): QueryConstraint[] {
  const districtFilters = area.blockId ? [where('districtId', '==', area.districtId)] : [];
  return [...districtFilters, ...createAreaFilters(area)];
}

function createKey(collectionName: string, { area, isArchived }: RecordFilter): string {
  return `admin/${collectionName}/${getAreaId(area) ?? 'state'}/${isArchived ? 'archived' : 'active'}`;
}

function createSource<T>(
  collectionName: string,
  itemSchema: ZodType<T>,
  filter: RecordFilter,
  constraints: QueryConstraint[],
): ListSource<T> {
  return {
    key: createKey(collectionName, filter),
    itemSchema,
    createQuery: (firestore) =>
      query(collection(firestore, collectionName), where('isArchived', '==', filter.isArchived), ...constraints),
  };
}

export function createSchemeSource(filter: RecordFilter): ListSource<Scheme> {
  return createSource('schemes', schemeSchema, filter, [orderBy('updatedAt', 'desc')]);
}

export function createEventSource(filter: RecordFilter): ListSource<LocalEvent> {
  return createSource('events', localEventSchema, filter, [
    ...createAreaFilters(filter.area),
    orderBy('startsAt', 'desc'),
  ]);
}

export function createContractorSource(filter: RecordFilter): ListSource<Contractor> {
  return createSource('contractors', contractorSchema, filter, [...createAreaFilters(filter.area), orderBy('name')]);
}

export function createProjectSource(filter: RecordFilter): ListSource<Project> {
  return createSource('projects', projectSchema, filter, [
    ...createAreaFilters(filter.area),
    orderBy('dueDate', 'desc'),
  ]);
}

export function createSiteSource(filter: RecordFilter): ListSource<Site> {
  return createSource('sites', siteSchema, filter, [...createScopedAreaFilters(filter.area), orderBy('name')]);
}

/** The areas directly under `filter.area`. */
export function createAreaSource(filter: RecordFilter): ListSource<Area> {
  return createSource('areas', areaSchema, filter, [where('parentId', '==', getAreaId(filter.area)), orderBy('name')]);
}

/** A district's list includes the state-wide holidays. */
export function createHolidaySource(filter: RecordFilter): ListSource<Holiday> {
  const { districtId } = filter.area;
  const areaFilters = districtId ? [or(where('districtId', '==', districtId), where('districtId', '==', null))] : [];
  const filters = and(where('isArchived', '==', filter.isArchived), ...areaFilters);
  return {
    key: createKey('holidays', filter),
    itemSchema: holidaySchema,
    createQuery: (firestore) => query(collection(firestore, 'holidays'), filters, orderBy('date', 'desc')),
  };
}

export function createFeedbackSource(area: AreaPath): ListSource<Feedback> {
  return {
    key: `admin/feedback/${getAreaId(area) ?? 'state'}`,
    itemSchema: feedbackSchema,
    createQuery: (firestore) =>
      query(collection(firestore, 'feedback'), ...createScopedAreaFilters(area), orderBy('createdAt', 'desc')),
  };
}
