import type { CollectionReference } from 'firebase-admin/firestore';

import type { Posting } from '@/domain/accounts/posting';
import type { CitizenUser, OfficialUser } from '@/domain/accounts/user';
import type { Area } from '@/domain/areas/area';
import type { Complaint } from '@/domain/complaints/complaint';
import type { UserNotification } from '@/domain/notification';
import type { AreaStats } from '@/domain/stats/areaStats';

import type { RecentComplaints } from '../complaints/recentComplaints';
import type { MediaRecord } from '../media/mediaRecords';
import type { AuditEntry } from './auditLog';
import type { ServerContext } from './context';
import type { DailyUsage } from './dailyLimit';
import type { ProcessedRequest } from './idempotency';

interface DocumentByCollection {
  areas: Area;
  areaStats: AreaStats;
  auditLog: AuditEntry;
  complaintNumbers: { id: string; complaintId: string };
  complaints: Complaint;
  dailyUsage: DailyUsage;
  media: MediaRecord;
  mediaFiles: { id: string; content: Buffer };
  notifications: UserNotification;
  postings: Posting;
  processedRequests: ProcessedRequest;
  recentComplaints: RecentComplaints;
  users: CitizenUser | OfficialUser;
}

export function getCollection<TName extends keyof DocumentByCollection>(
  { firestore }: Pick<ServerContext, 'firestore'>,
  name: TName,
): CollectionReference<DocumentByCollection[TName]> {
  return firestore.collection(name) as CollectionReference<DocumentByCollection[TName]>;
}
