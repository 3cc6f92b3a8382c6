import { collection, documentId, orderBy, query, where } from 'firebase/firestore';

import type { CitizenLocation } from '@/context/session';
import { contractorSchema, projectSchema, type Contractor, type Project } from '@/domain/contractors/contractor';
import {
  groupProjectsByContractor,
  listContractorIds,
  type ContractorWithProjects,
} from '@/domain/contractors/projects';
import { MAX_FILTER_VALUE_COUNT } from '@/lib/api/firestoreLimits';
import { useCachedList, type CachedListQuery, type ListSource } from '@/lib/cache/useCachedList';
import { useCitizenLocation } from '@/lib/session/useIdentity';

import { CONTRACTOR_PAGE_SIZE } from './useDistrictContractors';

const PROJECT_PAGE_SIZE = 100;

export function createGpProjectsSource({ gp }: CitizenLocation): ListSource<Project> {
  return {
    key: `projects/${gp.id}`,
    itemSchema: projectSchema,
    pageSize: PROJECT_PAGE_SIZE,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'projects'),
        where('gpId', '==', gp.id),
        where('isArchived', '==', false),
        orderBy('dueDate', 'desc'),
      ),
  };
}

/** Reads only the contractors that `projects` name, unless they are too many for one filter. */
export function createProjectContractorsSource(
  { district }: CitizenLocation,
  projects: Project[] = [],
): ListSource<Contractor> | null {
  const ids = listContractorIds(projects).sort();
  if (ids.length === 0) return null;

  const filter =
    ids.length <= MAX_FILTER_VALUE_COUNT ? where(documentId(), 'in', ids) : where('districtId', '==', district.id);
  return {
    key: `contractorsById/${ids.join()}`,
    itemSchema: contractorSchema,
    pageSize: CONTRACTOR_PAGE_SIZE,
    createQuery: (firestore) => query(collection(firestore, 'contractors'), filter),
  };
}

/** The contractors who have projects in the citizen's GP. */
export function useGpContractors(): CachedListQuery<ContractorWithProjects> {
  const location = useCitizenLocation();
  const projects = useCachedList(createGpProjectsSource(location));
  const contractors = useCachedList(createProjectContractorsSource(location, projects.data));

  if (!projects.data?.length) return { ...projects, data: projects.data && [] };
  if (!contractors.data) return { ...contractors, data: undefined };
  return { ...projects, data: groupProjectsByContractor(contractors.data, projects.data) };
}
