import type { Inspection } from '@/domain/inspections/inspection';
import { hasOperation, type QueueItem } from '@/domain/queue/queueItem';
import { selectUnconfirmedItems } from '@/lib/queue/useQueue';

export interface InspectionView extends Inspection {
  /** Set while the server does not have the inspection. */
  unsentStatus?: 'pending' | 'failed';
}

/** Returns the inspections in the queue that a list confirmed at `updatedAt` may lack, failed ones included. */
export function listQueuedInspections(items: QueueItem[], updatedAt: string | null): InspectionView[] {
  const failedItems = items
    .filter((item) => hasOperation(item, 'submitInspection'))
    .filter((item) => item.delivery.status === 'failed');

  return [...selectUnconfirmedItems(items, 'submitInspection', updatedAt), ...failedItems].map(
    ({ id, capturedAt, operation, delivery }) => ({
      ...operation.display,
      id,
      capturedAt,
      createdAt: capturedAt,
      unsentStatus: delivery.status === 'sent' ? undefined : delivery.status,
    }),
  );
}
