import { where, type QueryFieldFilterConstraint } from 'firebase/firestore';

import { getAreaId, isWithinArea } from '@/domain/areas/area';
import { OPEN_STATUSES, type Complaint, type ComplaintStatus } from '@/domain/complaints/complaint';
import { needsAttention } from '@/domain/complaints/deadlines';
import { addCalendarMonths, getCalendarMonth, getStartOfDate } from '@/domain/time';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useComplaintList } from '@/lib/complaints/useComplaintList';

import { isMonthlyMetric, type ComplaintSelection, type Metric } from './complaintSelection';

interface MetricCriteria {
  statuses?: ComplaintStatus[];
  filter?: QueryFieldFilterConstraint;
  /** `filter` as a predicate. */
  isMatch?: (complaint: Complaint) => boolean;
}

// Each entry selects what getComplaintCounts counts, so a list is as long as its number.
const CRITERIA_BY_METRIC: Record<Metric, MetricCriteria> = {
  open: { statuses: OPEN_STATUSES },
  overdue: {
    statuses: OPEN_STATUSES,
    filter: where('escalationLevel', '>', 0),
    isMatch: ({ escalationLevel }) => escalationLevel > 0,
  },
  attention: { filter: where('needsAttention', '==', true), isMatch: needsAttention },
  received: {},
  resolved: { statuses: ['resolved', 'closed'] },
  reopened: { filter: where('reopenCount', '>', 0), isMatch: ({ reopenCount }) => reopenCount > 0 },
  rejected: { statuses: ['rejected'] },
  rated: { filter: where('rating', '>', 0), isMatch: ({ rating }) => rating !== null },
};

function createFilters({
  metric,
  month,
  type,
  districtId,
  blockId,
  gpId,
}: ComplaintSelection): QueryFieldFilterConstraint[] {
  // The whole path includes the caller's own area, which the rules require, and lets every role share one index.
  const filters = Object.entries({ districtId, blockId, gpId, type })
    .filter(([, value]) => Boolean(value))
    .map(([field, value]) => where(field, '==', value));

  if (isMonthlyMetric(metric)) {
    filters.push(
      where('createdAt', '>=', getStartOfDate(`${month}-01`)),
      where('createdAt', '<', getStartOfDate(`${addCalendarMonths(month, 1)}-01`)),
    );
  }
  return filters.concat(CRITERIA_BY_METRIC[metric].filter ?? []);
}

function isSelected(complaint: Complaint, selection: ComplaintSelection): boolean {
  const { metric, month, type } = selection;
  if (!isWithinArea(complaint, selection)) return false;
  if (type !== undefined && complaint.type !== type) return false;
  if (isMonthlyMetric(metric) && getCalendarMonth(complaint.createdAt) !== month) return false;
  return CRITERIA_BY_METRIC[metric].isMatch?.(complaint) ?? true;
}

export function useSelectedComplaints(selection: ComplaintSelection): CachedListQuery<ComplaintView> {
  const { metric, month, type } = selection;
  const isMonthly = isMonthlyMetric(metric);
  const complaints = useComplaintList({
    key: ['area', getAreaId(selection), metric, isMonthly ? month : null, type].join('/'),
    filters: createFilters(selection),
    isMatch: (complaint) => isSelected(complaint, selection),
    statuses: CRITERIA_BY_METRIC[metric].statuses,
    sortField: isMonthly ? 'createdAt' : 'dueAt',
  });

  return { ...complaints, data: complaints.updatedAt === null ? undefined : complaints.data };
}
