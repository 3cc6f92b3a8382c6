import { z } from 'zod';

import { countCalendarDays } from '../time';
import { contractorSchema, PROJECT_STATUSES, type Contractor, type Project } from './contractor';

export const UNFINISHED_STATUSES = PROJECT_STATUSES.filter((status) => status !== 'completed');

/** `haltedCount` and `overdueCount` are parts of `unfinishedCount`, and can overlap. */
const projectCountsSchema = z.object({ unfinishedCount: z.int(), haltedCount: z.int(), overdueCount: z.int() });
type ProjectCounts = z.infer<typeof projectCountsSchema>;

/** The response of `getContractorSummary`. */
export const contractorSummarySchema = z.object({
  totals: projectCountsSchema,
  contractors: z.array(contractorSchema.extend(projectCountsSchema.shape)),
});
export type ContractorSummary = z.infer<typeof contractorSummarySchema>;
export type ContractorWithCounts = Contractor & ProjectCounts;
export type ContractorWithProjects = Contractor & { projects: Project[] };

type ProjectSchedule = Pick<Project, 'contractorId' | 'status' | 'dueDate'>;

/** Returns 0 up to the end of the due date, and for a completed project. */
export function countOverdueDays({ status, dueDate }: Pick<Project, 'status' | 'dueDate'>, now: Date): number {
  return status === 'completed' ? 0 : Math.max(0, countCalendarDays(dueDate, now));
}

function countProjects(projects: ProjectSchedule[], now: Date): ProjectCounts {
  return {
    unfinishedCount: projects.filter((project) => project.status !== 'completed').length,
    haltedCount: projects.filter((project) => project.status === 'halted').length,
    overdueCount: projects.filter((project) => countOverdueDays(project, now) > 0).length,
  };
}

/** Most overdue first. An archived contractor stays while they have unfinished work, so archiving hides no delay. */
export function summarizeContractors(
  contractors: Contractor[],
  projects: ProjectSchedule[],
  now: Date,
): ContractorSummary {
  const addCounts = (contractor: Contractor): ContractorWithCounts => {
    const ownProjects = projects.filter((project) => project.contractorId === contractor.id);
    return { ...contractor, ...countProjects(ownProjects, now) };
  };
  return {
    totals: countProjects(projects, now),
    contractors: contractors
      .map(addCounts)
      .filter((contractor) => !contractor.isArchived || contractor.unfinishedCount > 0)
      .sort((first, second) => second.overdueCount - first.overdueCount || first.name.localeCompare(second.name)),
  };
}

/** Unfinished work comes first, by earliest due date, and each contractor takes the position of their first project. */
export function groupProjectsByContractor(contractors: Contractor[], projects: Project[]): ContractorWithProjects[] {
  const projectsByDueDate = [...projects].sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  const sortedProjects = [
    ...projectsByDueDate.filter((project) => project.status !== 'completed'),
    ...projectsByDueDate.filter((project) => project.status === 'completed').reverse(),
  ];
  return listContractorIds(sortedProjects).flatMap((id) => {
    const contractor = contractors.find((candidate) => candidate.id === id);
    const ownProjects = sortedProjects.filter((project) => project.contractorId === id);
    return contractor ? { ...contractor, projects: ownProjects } : [];
  });
}

export function listContractorIds(projects: Project[]): string[] {
  return [...new Set(projects.map((project) => project.contractorId))];
}
