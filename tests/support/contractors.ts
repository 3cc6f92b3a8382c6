import { gpPathSchema, type Area } from '@/domain/areas/area';
import type { Contractor, Project } from '@/domain/contractors/contractor';
import { maskPhoneNumber } from '@/domain/contractors/phoneNumber';
import { addCalendarDays, getCalendarDate } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { createUniqueId } from './context';

export async function createContractor(
  context: ServerContext,
  district: Pick<Area, 'id'>,
  overrides: Partial<Contractor> = {},
): Promise<Contractor> {
  const id = createUniqueId();
  const contractor: Contractor = {
    id,
    name: 'Banas Builders',
    registrationNo: `RJ-${id}`,
    phoneMasked: maskPhoneNumber('0000004127'),
    districtId: district.id,
    isArchived: false,
    ...overrides,
  };
  await getCollection(context, 'contractors').doc(contractor.id).create(contractor);
  return contractor;
}

/** Stores a project in progress. A negative `dueInDays` makes it overdue. */
export async function createProject(
  context: ServerContext,
  contractor: Contractor,
  gp: Area,
  { dueInDays = 30, ...overrides }: Partial<Project> & { dueInDays?: number } = {},
): Promise<Project> {
  const dueDate = addCalendarDays(getCalendarDate(new Date()), dueInDays);
  const project: Project = {
    id: createUniqueId(),
    contractorId: contractor.id,
    ...gpPathSchema.parse(gp),
    gpName: { name: gp.name, nameHi: gp.nameHi },
    title: { en: 'Covered drain', hi: 'ढकी नाली' },
    status: 'inProgress',
    progressPct: 70,
    startDate: addCalendarDays(dueDate, -90),
    dueDate,
    isArchived: false,
    ...overrides,
  };
  await getCollection(context, 'projects').doc(project.id).create(project);
  return project;
}
