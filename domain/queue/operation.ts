import { z } from 'zod';

import { profileUpdateSchema, registerCitizenSchema } from '../accounts/user';
import { complaintSchema } from '../complaints/complaint';
import { complaintSubmissionSchema, complaintTransitionSchema } from '../complaints/requests';
import { idSchema } from '../schemas';

/**
 * A write that the upload queue can carry. `payload` is sent to the server.
 * `display` stays on the phone, and holds what screens need to show the write before it is sent.
 */
export const operationSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('registerCitizen'), payload: registerCitizenSchema }),
  z.object({ name: z.literal('updateProfile'), payload: profileUpdateSchema }),
  z.object({ name: z.literal('markNotificationsRead'), payload: z.object({ notificationIds: z.array(idSchema) }) }),
  z.object({
    name: z.literal('submitComplaint'),
    payload: complaintSubmissionSchema,
    display: complaintSchema.pick({ districtId: true, blockId: true, gpName: true }),
  }),
  z.object({
    name: z.literal('transitionComplaint'),
    payload: complaintTransitionSchema,
    display: complaintSchema.pick({ type: true, number: true, assigneeName: true }),
  }),
]);
export type Operation = z.infer<typeof operationSchema>;
export type OperationName = Operation['name'];
