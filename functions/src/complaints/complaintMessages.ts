import { getAreaName } from '@/domain/areas/area';
import type { Complaint } from '@/domain/complaints/complaint';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { AUTO_CLOSE_PERIOD_DAYS } from '@/domain/complaints/deadlines';
import { COMPLAINT_TYPE_NAMES } from '@/domain/complaints/typeNames';
import type { Language, LocalizedText } from '@/domain/language';
import { countCalendarDays } from '@/domain/time';

import type { Message } from '../notifications/notify';

interface MessageTemplate {
  title: LocalizedText;
  getDetail(complaint: Complaint): LocalizedText;
}

function describeAge({ gpName, createdAt, updatedAt }: Complaint): LocalizedText {
  const dayCount = countCalendarDays(createdAt, updatedAt);
  return {
    en: `Open for ${dayCount} days in ${getAreaName(gpName, 'en')}.`,
    hi: `${getAreaName(gpName, 'hi')} में ${dayCount} दिन से बाकी है।`,
  };
}

function describeAssignee({ assigneeName }: Complaint): LocalizedText {
  return { en: `${assigneeName} will do the work.`, hi: `यह काम ${assigneeName} को सौंपा गया है।` };
}

const TEMPLATES = {
  complaintSubmitted: {
    title: { en: 'New complaint', hi: 'नई शिकायत' },
    getDetail: () => ({ en: 'See the photo and verify it.', hi: 'फ़ोटो देखकर जाँच करें।' }),
  },
  complaintVerified: {
    title: { en: 'Complaint verified', hi: 'शिकायत की जाँच हुई' },
    getDetail: () => ({ en: 'It goes to a supervisor next.', hi: 'अब यह सुपरवाइज़र को सौंपी जाएगी।' }),
  },
  complaintRejected: {
    title: { en: 'Complaint rejected', hi: 'शिकायत नामंज़ूर हुई' },
    getDetail: ({ rejectReason }) => ({ en: `Reason: ${rejectReason}`, hi: `कारण: ${rejectReason}` }),
  },
  complaintAssigned: {
    title: { en: 'Complaint assigned', hi: 'शिकायत सौंपी गई' },
    getDetail: describeAssignee,
  },
  workAssigned: {
    title: { en: 'New work for you', hi: 'आपके लिए नया काम' },
    getDetail: () => ({ en: 'See the photo and start the work.', hi: 'फ़ोटो देखकर काम शुरू करें।' }),
  },
  workReassigned: {
    title: { en: 'This job is no longer yours', hi: 'यह काम अब आपके पास नहीं है' },
    getDetail: describeAssignee,
  },
  workReturned: {
    title: { en: 'Assign this complaint again', hi: 'यह शिकायत फिर से सौंपें' },
    getDetail: () => ({ en: 'Its supervisor no longer works here.', hi: 'इसके सुपरवाइज़र अब यहाँ काम नहीं करते।' }),
  },
  complaintResolved: {
    title: { en: 'Complaint resolved', hi: 'शिकायत का समाधान हुआ' },
    getDetail: () => ({
      en: `See the photo and tell us within ${AUTO_CLOSE_PERIOD_DAYS} days if the work is done.`,
      hi: `फ़ोटो देखकर ${AUTO_CLOSE_PERIOD_DAYS} दिन में बताएँ कि काम हुआ या नहीं।`,
    }),
  },
  complaintOverdue: {
    title: { en: 'A complaint is overdue', hi: 'एक शिकायत में देरी हो गई है' },
    getDetail: describeAge,
  },
  complaintEscalated: {
    title: { en: 'An overdue complaint has come to you', hi: 'देरी वाली एक शिकायत आपके पास आई है' },
    getDetail: describeAge,
  },
  complaintReopened: {
    title: { en: 'Complaint reopened', hi: 'शिकायत फिर खुली' },
    getDetail: ({ concernReason }) => ({ en: `Reason: ${concernReason}`, hi: `कारण: ${concernReason}` }),
  },
  complaintFlagged: {
    title: { en: 'A complaint needs your attention', hi: 'एक शिकायत पर ध्यान दें' },
    getDetail: ({ gpName, reopenCount }) => ({
      en: `Reopened ${reopenCount} times in ${getAreaName(gpName, 'en')}.`,
      hi: `${getAreaName(gpName, 'hi')} में ${reopenCount} बार फिर खुली।`,
    }),
  },
  complaintWithoutVdo: {
    title: { en: 'A complaint needs your attention', hi: 'एक शिकायत पर ध्यान दें' },
    getDetail: ({ gpName }) => ({
      en: `${getAreaName(gpName, 'en')} has no village officer, so it has come to you.`,
      hi: `${getAreaName(gpName, 'hi')} में ग्राम अधिकारी नहीं है, इसलिए यह आपके पास आई है।`,
    }),
  },
  proofFlagged: {
    title: { en: 'Check this after photo', hi: 'बाद की इस फ़ोटो को जाँचें' },
    getDetail: ({ proofDistanceM }) =>
      proofDistanceM === null
        ? { en: 'Its location could not be confirmed.', hi: 'इसकी जगह पक्की नहीं हो सकी।' }
        : { en: `It was taken ${proofDistanceM} m away.`, hi: `यह ${proofDistanceM} मीटर दूर खींची गई।` },
  },
} satisfies Record<string, MessageTemplate>;

export type ComplaintMessageKind = keyof typeof TEMPLATES;

export function createComplaintMessage(kind: ComplaintMessageKind, complaint: Complaint): Message {
  const { title, getDetail }: MessageTemplate = TEMPLATES[kind];
  return {
    title,
    body: createComplaintBody(complaint, getDetail(complaint)),
    data: { kind, complaintId: complaint.id },
  };
}

/** Leads `detail` with the complaint's type and number. */
export function createComplaintBody({ type, number }: Complaint, detail: LocalizedText): LocalizedText {
  const createBody = (language: Language): string =>
    `${COMPLAINT_TYPE_NAMES[language][type]} (${formatComplaintNumber(number ?? '')}) · ${detail[language]}`;
  return { en: createBody('en'), hi: createBody('hi') };
}
