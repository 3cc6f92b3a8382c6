import { gpPathSchema } from '@/domain/areas/area';
import { voidAttendanceOperationSchema, type Attendance } from '@/domain/attendance/attendance';
import { isVoidableScan } from '@/domain/attendance/scan';
import { queuedRequestSchema } from '@/domain/schemas';

import { assertWithinArea } from '../areas/assertWithinArea';
import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';
import { notifyUser, type Message } from '../notifications/notify';
import { prepareAttendanceDay } from './attendanceDays';

export const voidAttendance = defineHandler(
  { roles: ['vdo'], schema: voidAttendanceOperationSchema.shape.payload.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction(context, 'voidAttendance', call, async (transaction) => {
      const { actor, data, now } = call;
      const scanRef = getCollection(context, 'attendance').doc(data.attendanceId);
      const scan = (await transaction.get(scanRef)).data();
      if (!scan) throw createRefusal('notFound', `attendanceId "${data.attendanceId}" does not exist`);
      assertWithinArea(actor, scan);
      if (!isVoidableScan(scan)) {
        throw createRefusal('notVoidable', `attendanceId "${scan.id}" is not an accepted, unvoided late upload`);
      }
      const day = await prepareAttendanceDay(context, transaction, scan);

      transaction.update(scanRef, { voidReason: data.reason });
      day.writeSiteIds(day.siteIds.filter((siteId) => siteId !== scan.siteId));
      writeAuditEntry(context, transaction, {
        ...gpPathSchema.parse(scan),
        action: 'voidAttendance',
        actorId: actor.uid,
        documentPath: scanRef.path,
        changes: { name: scan.userName, date: scan.date, reason: data.reason },
        createdAt: now.toISOString(),
      });
      return { result: {}, afterCommit: () => notifyUser(context, scan.userId, createVoidMessage(scan, data.reason)) };
    }),
);

function createVoidMessage({ date, siteName }: Attendance, reason: string): Message {
  const scanLabel = `${date.split('-').reverse().join('/')} · ${siteName}`;
  return {
    title: { en: 'Attendance cancelled', hi: 'हाज़िरी रद्द हुई' },
    body: { en: `${scanLabel}\nReason: ${reason}`, hi: `${scanLabel}\nकारण: ${reason}` },
    data: { kind: 'attendanceVoided' },
  };
}
