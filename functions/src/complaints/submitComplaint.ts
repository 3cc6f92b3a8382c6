import { createComplaint, createSubmissionEvent } from '@/domain/complaints/lifecycle';
import { complaintSubmissionSchema, type SubmissionResult } from '@/domain/complaints/requests';
import { queuedRequestSchema } from '@/domain/schemas';
import { correctCaptureTime } from '@/domain/time';

import { readGp } from '../areas/readArea';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { prepareMediaAttachment } from '../media/mediaRecords';
import { notifyStatusChange } from './complaintNotifications';
import { prepareComplaintNumber } from './complaintNumbers';
import { prepareDuplicateCheck } from './recentComplaints';
import { writeComplaint } from './writeComplaint';

export const submitComplaint = defineHandler(
  { roles: ['citizen'], schema: complaintSubmissionSchema.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction<SubmissionResult>(context, 'submitComplaint', call, async (transaction) => {
      const { actor, data, now } = call;
      const gp = await readGp(context, data.gpId);
      const { number, reserveNumber } = await prepareComplaintNumber(context, transaction, data.requestId);
      const complaint = createComplaint(data, {
        id: data.requestId,
        number,
        citizenId: actor.uid,
        districtId: gp.districtId,
        blockId: gp.blockId,
        gpName: { name: gp.name, nameHi: gp.nameHi },
        capturedAt: (correctCaptureTime(data, now) ?? now).toISOString(),
        createdAt: now.toISOString(),
      });

      const { existingId, addToRecent } = await prepareDuplicateCheck(context, transaction, complaint);
      if (existingId) return { result: { outcome: 'duplicate', complaintId: existingId } };

      const countUsage = await prepareDailyUsage(context, transaction, call, 'complaints');
      const attachPhotos = await prepareMediaAttachment(context, transaction, {
        urls: complaint.photoUrls,
        ownerId: actor.uid,
        parent: { collection: 'complaints', id: complaint.id },
      });

      reserveNumber();
      addToRecent();
      countUsage();
      attachPhotos();
      writeComplaint(context, transaction, { before: null, after: complaint, event: createSubmissionEvent(complaint) });

      return {
        result: { outcome: 'created', complaintId: complaint.id },
        afterCommit: () => notifyStatusChange(context, complaint),
      };
    }),
);
