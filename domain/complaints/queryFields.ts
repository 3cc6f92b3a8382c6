import { OPEN_STATUSES, type Complaint } from './complaint';
import { needsAttention } from './deadlines';
import { getPreciseCoordinates } from './duplicates';
import { getGridCell } from './nearby';

/** Sets the fields that are derived from the others and stored only so that queries can filter on them. */
export function updateQueryFields(complaint: Complaint): Complaint {
  const coordinates = getPreciseCoordinates(complaint);
  return {
    ...complaint,
    needsAttention: needsAttention(complaint),
    openGridCell: coordinates && OPEN_STATUSES.includes(complaint.status) ? getGridCell(coordinates) : null,
  };
}
