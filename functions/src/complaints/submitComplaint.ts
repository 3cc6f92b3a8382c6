import { createComplaint, createSubmissionEvent } from '@/domain/complaints/lifecycle';
import { complaintSubmissionSchema, type SubmissionResult } from '@/domain/complaints/requests';
import { queuedRequestSchema } from '@/domain/schemas';
import { correctCaptureTime } from '@/domain/time';

import { readActiveOfficers } from '../accounts/readActiveOfficers';
import { readGp } from '../areas/readArea';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { prepareMediaAttachment } from '../media/mediaRecords';
import { notifySubmission } from './complaintNotifications';
import { prepareComplaintNumber } from './complaintNumbers';
import { prepareDuplicateCheck } from './recentComplaints';
import { writeComplaint } from './writeComplaint';

export const submitComplaint = defineHandler(
  { roles: ['citizen'], schema: complaintSubmissionSchema.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction<SubmissionResult>(context, 'submitComplaint', call, async (transaction) => {
      const { actor, data, now } = call;
      const [gp, vdos] = await Promise.all([readGp(context, data.gpId), readActiveOfficers(context, 'vdo', data.gpId)]);
      const { number, reserveNumber } = await prepareComplaintNumber(context, transaction, data.requestId);
      const newComplaint = createComplaint(data, {
        id: data.requestId,
        number,
        citizenId: actor.uid,
        districtId: gp.districtId,
        blockId: gp.blockId,
        gpName: { name: gp.name, nameHi: gp.nameHi },
        capturedAt: (correctCaptureTime(data, now) ?? now).toISOString(),
        createdAt: now.toISOString(),
      });
      // The flag hands the complaint to the BDO.
      const complaint = { ...newComplaint, isFlagged: vdos.length === 0 };

      const { existingId, addToRecent } = await prepareDuplicateCheck(context, transaction, complaint);
      if (existingId) return { result: { outcome: 'duplicate', complaintId: existingId }, isPermanent: true };

      const countUsage = await prepareDailyUsage(context, transaction, call, 'complaints');
      const attachment = { ownerId: actor.uid, parent: { collection: 'complaints', id: complaint.id } } as const;
      const attachPhotos = await prepareMediaAttachment(context, transaction, {
        ...attachment,
        urls: complaint.photoUrls,
      });
      const attachVoiceNote = await prepareMediaAttachment(context, transaction, {
        ...attachment,
        urls: complaint.voiceNoteUrl ? [complaint.voiceNoteUrl] : [],
        contentType: 'audio/mp4',
      });

      reserveNumber();
      addToRecent();
      countUsage();
      attachPhotos();
      attachVoiceNote();
      writeComplaint(context, transaction, { before: null, after: complaint, event: createSubmissionEvent(complaint) });

      return {
        result: { outcome: 'created', complaintId: complaint.id },
        afterCommit: () => notifySubmission(context, complaint, vdos),
      };
    }),
);
