import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import type { Actor } from '@/domain/accounts/roles';
import { addCalendarDays, getCalendarDate, getCalendarMonth } from '@/domain/time';
import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { readScans, uploadScanLate } from '@/tests/support/attendance';
import { createSubmission, fileComplaint } from '@/tests/support/complaints';
import { createContractor } from '@/tests/support/contractors';
import { createInspectionRequest } from '@/tests/support/inspections';
import { createJpeg } from '@/tests/support/photos';
import { createPosition, createQueuedFields } from '@/tests/support/requests';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen, createOfficial } from '@/tests/support/users';

interface ValidCall {
  actor: Actor;
  /** Who may not make it: one from another district, or else one of another role. Null if anyone may. */
  outOfScopeActor: Actor | null;
  data: Record<string, unknown>;
}

/** Returns one request that each function accepts, by function name. */
export async function createValidCalls(context): Promise<Record<string, ValidCall>> {
  const now = new Date();
  const [date, month] = [getCalendarDate(now), getCalendarMonth(now)];
  const { district, block, gp, vdo } = await createStaffedGp(context);
  const supervisor = await createOfficial(context, 'supervisor', gp, { now: subDays(now, 10) });
  const site = await createSite({ context, gp });
  const fixture = { context, gp, vdo, supervisor, site };
  const other = await createStaffedGp(context);
  const citizen = createCitizen();
  await registerCitizen(context, { actor: citizen, data: { gpId: gp.id, language: 'en' }, now });
  const ceo = await createOfficial(context, 'ceo', district, { isAdmin: true });
  const otherCeo = await createOfficial(context, 'ceo', other.district, { isAdmin: true });
  const smd = await createOfficial(context, 'smd', null, { isAdmin: true });
  const complaint = await fileComplaint(fixture);
  const contractor = await createContractor(context, district);
  await uploadScanLate(fixture, addCalendarDays(date, -2), addCalendarDays(date, -1));
  const [lateScan] = await readScans(fixture);

  const position = createPosition();
  const { lat, lng } = position;
  const text = { en: 'Text', hi: 'पाठ' };
  const record = { id: 'record-1', isArchived: false };
  const addQueuedFields = (data) => ({ ...createQueuedFields(), ...data });
  const defineCalls = (actor, outOfScopeActor, dataByName) =>
    Object.entries(dataByName).map(([name, data]) => [name, { actor, outOfScopeActor, data }]);

  return Object.fromEntries([
    ...defineCalls(citizen, vdo, {
      registerCitizen: { gpId: gp.id, language: 'hi' },
      submitComplaint: await createSubmission(fixture, citizen, { note: 'Blocked', position }),
      findNearbyComplaints: { lat, lng },
      supportComplaint: addQueuedFields({ complaintId: complaint.id }),
      getScorecard: { gpId: gp.id },
    }),
    ...defineCalls(citizen, null, {
      submitFeedback: addQueuedFields({ text: 'Thank you' }),
      uploadMedia: { requestId: randomUUID(), content: await createJpeg() },
    }),
    ...defineCalls(supervisor, citizen, { recordAttendance: addQueuedFields({ qrPayload: site.qrPayload, position }) }),
    ...defineCalls(vdo, other.vdo, {
      transitionComplaint: addQueuedFields({
        complaintId: complaint.id,
        fromStatus: 'submitted',
        toStatus: 'verified',
      }),
      voidAttendance: addQueuedFields({ attendanceId: lateScan.id, reason: 'Not at work' }),
      submitInspection: await createInspectionRequest(fixture, site),
      getMedia: { url: complaint.photoUrls[0] },
      getDashboard: { areaId: gp.id, month },
    }),
    ...defineCalls(ceo, vdo, { exportRecords: { fromDate: date, toDate: date } }),
    ...defineCalls(
      ceo,
      { ...ceo, isAdmin: false },
      {
        saveScheme: {
          ...record,
          title: text,
          highlight: text,
          summary: text,
          benefits: text,
          otherConditions: text,
          howToApply: text,
          level: 'state',
          category: 'water',
          eligibilityRules: [],
          informationDate: date,
        },
      },
    ),
    ...defineCalls(ceo, otherCeo, {
      getRankings: { areaId: district.id, month },
      getAttendanceReport: { districtId: district.id, date },
      getContractorSummary: { districtId: district.id },
      getAuditLog: { districtId: district.id },
      createAccount: { officialId: 'new.vdo', name: 'Asha', role: 'vdo', areaId: gp.id, isAdmin: false },
      updateAccount: { uid: vdo.uid, name: 'Meena' },
      createPasswordLink: { uid: vdo.uid },
      saveSite: { ...record, gpId: gp.id, name: 'School', lat, lng, radiusM: 100 },
      rotateSiteSecret: { siteId: site.id },
      getSiteCodes: { blockId: block.id },
      saveHoliday: { ...record, date, name: text, districtId: district.id },
      saveEvent: {
        ...record,
        areaId: gp.id,
        kind: 'other',
        title: text,
        venue: text,
        startsAt: '2099-01-01T04:30:00Z',
      },
      saveContractor: { ...record, districtId: district.id, name: 'A', registrationNo: 'B', phoneNumber: '9000000000' },
      saveProject: {
        ...record,
        contractorId: contractor.id,
        gpId: gp.id,
        title: text,
        status: 'halted',
        progressPct: 10,
        startDate: date,
        dueDate: date,
      },
    }),
    ...defineCalls(smd, ceo, {
      saveArea: {
        isNew: true,
        type: 'gp',
        code: '77',
        parentId: block.id,
        name: 'Emri',
        nameHi: 'एमड़ी',
        isArchived: false,
        centroidLat: lat,
        centroidLng: lng,
      },
      saveChecklist: { baseVersion: 1, sections: [{ id: 'roads', title: text, questions: [{ id: 'swept', text }] }] },
      importRecords: {
        importId: randomUUID(),
        kind: 'areas',
        fileName: 'areas.csv',
        contentBase64: '',
        isDryRun: false,
      },
    }),
  ]);
}
