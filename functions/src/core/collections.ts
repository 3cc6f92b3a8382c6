import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';

import type { Posting } from '@/domain/accounts/posting';
import type { CitizenUser, OfficialUser } from '@/domain/accounts/user';
import type { AuditEntry } from '@/domain/admin/auditEntry';
import type { Readiness } from '@/domain/admin/readiness';
import type { Area } from '@/domain/areas/area';
import type { Attendance, AttendanceDay } from '@/domain/attendance/attendance';
import type { Holiday } from '@/domain/attendance/holiday';
import type { Complaint } from '@/domain/complaints/complaint';
import type { ComplaintSummary, Support } from '@/domain/complaints/support';
import type { Contractor, Project } from '@/domain/contractors/contractor';
import type { LocalEvent } from '@/domain/events/event';
import type { Feedback } from '@/domain/feedback/feedback';
import type { ImportProgress } from '@/domain/imports/progress';
import type { Checklist } from '@/domain/inspections/checklist';
import type { Inspection } from '@/domain/inspections/inspection';
import type { UserNotification } from '@/domain/notification';
import type { Scheme } from '@/domain/schemes/scheme';
import type { Site } from '@/domain/sites/site';
import type { AreaStats } from '@/domain/stats/areaStats';

import type { RecentComplaints } from '../complaints/recentComplaints';
import type { EventDelivery } from '../events/eventDeliveries';
import type { MediaParent, MediaRecord } from '../media/mediaRecords';
import type { ServerContext } from './context';
import type { DailyUsage } from './dailyLimit';
import type { ProcessedRequest } from './idempotency';

interface DocumentByCollection {
  areas: Area;
  areaStats: AreaStats;
  attendance: Attendance;
  attendanceDays: AttendanceDay;
  auditLog: AuditEntry;
  checklists: Checklist;
  complaintNumbers: { id: string; complaintId: string };
  complaints: Complaint;
  complaintSummaries: ComplaintSummary;
  contractors: Contractor;
  dailyUsage: DailyUsage;
  eventDeliveries: EventDelivery;
  events: LocalEvent;
  feedback: Feedback;
  holidays: Holiday;
  importProgress: ImportProgress;
  inspections: Inspection;
  media: MediaRecord;
  mediaDigests: { id: string; parent: MediaParent };
  mediaFiles: { id: string; content: Buffer };
  notifications: UserNotification & { expiresAt: Timestamp };
  postings: Posting;
  processedRequests: ProcessedRequest;
  projects: Project;
  readiness: Readiness;
  recentComplaints: RecentComplaints;
  schemes: Scheme;
  sites: Site;
  siteSecrets: { id: string; qrSecret: string };
  supports: Support;
  users: CitizenUser | OfficialUser;
}

export function getCollection<TName extends keyof DocumentByCollection>(
  { firestore }: Pick<ServerContext, 'firestore'>,
  name: TName,
): CollectionReference<DocumentByCollection[TName]> {
  return firestore.collection(name) as CollectionReference<DocumentByCollection[TName]>;
}
