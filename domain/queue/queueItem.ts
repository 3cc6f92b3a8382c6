import { z } from 'zod';

import { refusalSchema } from '../refusals';
import { instantSchema } from '../schemas';
import { operationSchema, type Operation, type OperationName } from './operation';

export const queueItemSchema = z.object({
  /** The `requestId` of every attempt. */
  id: z.string(),
  ownerId: z.string(),
  sequence: z.number(),
  /** Items of one owner that share this key are sent in `sequence` order. */
  orderKey: z.string(),
  capturedAt: instantSchema,
  operation: operationSchema,
  /** Maps each local media URL in the payload to its uploaded URL, or to null until it is uploaded. */
  media: z.record(z.string(), z.string().nullable()),
  delivery: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending') }),
    z.object({ status: z.literal('failed'), refusal: refusalSchema }),
    z.object({ status: z.literal('sent'), sentAt: instantSchema, response: z.unknown() }),
  ]),
});

export type QueueItem<Name extends OperationName = OperationName> = Omit<
  z.infer<typeof queueItemSchema>,
  'operation'
> & { operation: Extract<Operation, { name: Name }> };

export function hasOperation<Name extends OperationName>(
  item: QueueItem,
  name: Name,
): item is QueueItem & QueueItem<Name> {
  return item.operation.name === name;
}
