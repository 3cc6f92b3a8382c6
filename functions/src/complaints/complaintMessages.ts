import { getAreaName } from '@/domain/areas/area';
import type { Complaint, ComplaintType } from '@/domain/complaints/complaint';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { AUTO_CLOSE_PERIOD_DAYS } from '@/domain/complaints/deadlines';
import type { Language, LocalizedText } from '@/domain/language';

import type { Message } from '../notifications/notify';

const TYPE_NAMES: Record<ComplaintType, LocalizedText> = {
  doorToDoor: { en: 'Waste collection', hi: 'घर-घर कचरा संग्रहण' },
  sweeping: { en: 'Road sweeping', hi: 'सड़क की सफ़ाई' },
  drainage: { en: 'Drainage', hi: 'नाली की सफ़ाई' },
  csc: { en: 'Common service centre', hi: 'सामान्य सेवा केंद्र' },
  rrcDump: { en: 'Dumping yard', hi: 'कचरा केंद्र' },
};

interface MessageTemplate {
  title: LocalizedText;
  getDetail(complaint: Complaint): LocalizedText;
}

const TEMPLATES = {
  complaintSubmitted: {
    title: { en: 'New complaint', hi: 'नई शिकायत' },
    getDetail: () => ({ en: 'See the photo and verify it.', hi: 'फ़ोटो देखकर सत्यापित करें।' }),
  },
  complaintVerified: {
    title: { en: 'Complaint verified', hi: 'शिकायत सत्यापित हुई' },
    getDetail: () => ({ en: 'It goes to a supervisor next.', hi: 'अब यह सुपरवाइज़र को सौंपी जाएगी।' }),
  },
  complaintRejected: {
    title: { en: 'Complaint rejected', hi: 'शिकायत अस्वीकार हुई' },
    getDetail: ({ rejectReason }) => ({ en: `Reason: ${rejectReason}`, hi: `कारण: ${rejectReason}` }),
  },
  complaintAssigned: {
    title: { en: 'Complaint assigned', hi: 'शिकायत सौंपी गई' },
    getDetail: ({ assigneeName }) => ({
      en: `${assigneeName} will do the work.`,
      hi: `यह काम ${assigneeName} को सौंपा गया है।`,
    }),
  },
  workAssigned: {
    title: { en: 'New work for you', hi: 'आपके लिए नया काम' },
    getDetail: () => ({ en: 'See the photo and start the work.', hi: 'फ़ोटो देखकर काम शुरू करें।' }),
  },
  complaintResolved: {
    title: { en: 'Complaint resolved', hi: 'शिकायत का समाधान हुआ' },
    getDetail: () => ({
      en: `See the photo and tell us within ${AUTO_CLOSE_PERIOD_DAYS} days if the work is done.`,
      hi: `फ़ोटो देखकर ${AUTO_CLOSE_PERIOD_DAYS} दिन में बताएँ कि काम हुआ या नहीं।`,
    }),
  },
  complaintReopened: {
    title: { en: 'Complaint reopened', hi: 'शिकायत फिर से खोली गई' },
    getDetail: ({ concernReason }) => ({ en: `Reason: ${concernReason}`, hi: `कारण: ${concernReason}` }),
  },
  complaintFlagged: {
    title: { en: 'A complaint needs your attention', hi: 'एक शिकायत पर ध्यान दें' },
    getDetail: ({ gpName, reopenCount }) => ({
      en: `Reopened ${reopenCount} times in ${getAreaName(gpName, 'en')}.`,
      hi: `${getAreaName(gpName, 'hi')} में ${reopenCount} बार फिर से खोली गई।`,
    }),
  },
} satisfies Record<string, MessageTemplate>;

export type ComplaintMessageKind = keyof typeof TEMPLATES;

export function createComplaintMessage(kind: ComplaintMessageKind, complaint: Complaint): Message {
  const { title, getDetail }: MessageTemplate = TEMPLATES[kind];
  const number = formatComplaintNumber(complaint.number ?? '');
  const createBody = (language: Language): string =>
    `${TYPE_NAMES[complaint.type][language]} (${number}) · ${getDetail(complaint)[language]}`;

  return { title, body: { en: createBody('en'), hi: createBody('hi') }, data: { kind, complaintId: complaint.id } };
}
