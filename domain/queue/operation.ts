import { z } from 'zod';

import { profileUpdateSchema, registerCitizenSchema } from '../accounts/user';
import { recordAttendanceOperationSchema, voidAttendanceOperationSchema } from '../attendance/attendance';
import { complaintSchema } from '../complaints/complaint';
import { complaintSubmissionSchema, complaintTransitionSchema } from '../complaints/requests';
import { supportComplaintOperationSchema } from '../complaints/support';
import { submitFeedbackOperationSchema } from '../feedback/feedback';
import { submitInspectionOperationSchema } from '../inspections/inspection';
import { idSchema } from '../schemas';
import { setSchemeSavedOperationSchema } from '../schemes/scheme';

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
  supportComplaintOperationSchema,
  recordAttendanceOperationSchema,
  voidAttendanceOperationSchema,
  submitInspectionOperationSchema,
  setSchemeSavedOperationSchema,
  submitFeedbackOperationSchema,
]);
export type Operation = z.infer<typeof operationSchema>;
export type OperationName = Operation['name'];
