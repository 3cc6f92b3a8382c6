import type { ComplaintType } from '@/domain/complaints/complaint';
import { isDuplicate } from '@/domain/complaints/duplicates';
import type { Position } from '@/domain/position';

import type { ComplaintView } from './complaintView';
import { useCitizenComplaints } from './roleLists';

/** Applies the server's duplicate rule to the complaints on the phone, so that it also holds offline. */
export function useFindDuplicate(): (type: ComplaintType, position: Position) => ComplaintView | undefined {
  const complaints = useCitizenComplaints().data ?? [];
  return (type, position) =>
    complaints
      .filter((complaint) => complaint.status !== 'withdrawn' && complaint.submissionStatus !== 'failed')
      .find((complaint) => isDuplicate(complaint, { type, ...position, capturedAt: new Date().toISOString() }));
}
