import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

/** A Firestore document id. The pattern excludes "/" and the reserved "__name__" form, so an id never alters a path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** An ISO 8601 instant. Stored instants are UTC with milliseconds, so they sort as strings. */
export const instantSchema = z.iso.datetime({ offset: true });

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);
export const requiredNoteSchema = noteSchema.min(1);

/** Fields that the upload queue adds to each queued request. Both instants are read from the device clock. */
export const queuedRequestSchema = z.object({
  requestId: z.uuid(),
  capturedAt: instantSchema,
  sentAt: instantSchema,
});
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;

/** A URL that `uploadMedia` returned. On the phone it can also refer to a photo that is still queued. */
export const mediaUrlSchema = z.string().min(1).max(1000);
