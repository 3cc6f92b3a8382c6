import type { Inspection } from '@/domain/inspections/inspection';
import type { QueueItem } from '@/domain/queue/queueItem';
import { selectFailedItems, selectUnconfirmedItems } from '@/lib/queue/useQueue';

export interface InspectionView extends Inspection {
  /** Set while the server does not have the inspection. */
  unsentStatus?: 'pending' | 'failed';
}

/** Returns the inspections in the queue that a list confirmed at `updatedAt` may lack, failed ones included. */
export function listQueuedInspections(items: QueueItem[], updatedAt: string | null): InspectionView[] {
  const failedItems = selectFailedItems(items, 'submitInspection');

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
