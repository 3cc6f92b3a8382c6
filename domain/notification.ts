import { z } from 'zod';

import { idSchema, instantSchema } from './schemas';

/** The `data` of a push message. `kind` is any string, because a newer server can send one that this build lacks. */
export const notificationDataSchema = z.object({
  kind: z.string(),
  complaintId: idSchema.optional(),
  supportedComplaintId: idSchema.optional(),
  eventId: idSchema.optional(),
  /** A PushSender delivers at most one message with this key to each user. */
  deduplicationKey: z.string().optional(),
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** Document `notifications/{id}`. `title` and `body` are in the recipient's language. */
export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;
