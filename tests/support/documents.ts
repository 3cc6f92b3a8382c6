import {
  complaintEventSchema,
  complaintSchema,
  type Complaint,
  type ComplaintEvent,
} from '@/domain/complaints/complaint';
import { notificationSchema, type UserNotification } from '@/domain/notification';
import { ALL_TIME_PERIOD, createAreaStatsId, type AreaStats } from '@/domain/stats/areaStats';
import type { CitizenUser, OfficialUser } from '@/domain/accounts/user';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

// Documents that the app parses are parsed here too, so a test fails when the server stores another shape.

export async function readComplaint(context: ServerContext, complaintId: string): Promise<Complaint> {
  return complaintSchema.parse((await getCollection(context, 'complaints').doc(complaintId).get()).data());
}

export async function readGpComplaints(context: ServerContext, gpId: string): Promise<Complaint[]> {
  const { docs } = await getCollection(context, 'complaints').where('gpId', '==', gpId).get();
  return docs.map((snapshot) => complaintSchema.parse(snapshot.data()));
}

/** Oldest first. */
export async function readEvents(context: ServerContext, complaintId: string): Promise<ComplaintEvent[]> {
  const { docs } = await getCollection(context, 'complaints').doc(complaintId).collection('events').orderBy('at').get();
  return docs.map((snapshot) => complaintEventSchema.parse(snapshot.data()));
}

/** Newest first. */
export async function readNotifications(context: ServerContext, userId: string): Promise<UserNotification[]> {
  const query = getCollection(context, 'notifications').where('userId', '==', userId).orderBy('createdAt', 'desc');
  return (await query.get()).docs.map((snapshot) => notificationSchema.parse(snapshot.data()));
}

export async function readUser(context: ServerContext, uid: string): Promise<CitizenUser | OfficialUser | undefined> {
  return (await getCollection(context, 'users').doc(uid).get()).data();
}

export async function readAreaStats(
  context: ServerContext,
  areaId: string,
  period = ALL_TIME_PERIOD,
): Promise<AreaStats | undefined> {
  return (await getCollection(context, 'areaStats').doc(createAreaStatsId(areaId, period)).get()).data();
}
