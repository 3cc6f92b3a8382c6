import type { Complaint } from '@/domain/complaints/complaint';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { COMPLAINT_STATUS_NAMES } from '@/domain/complaints/statusNames';
import { COMPLAINT_TYPE_NAMES } from '@/domain/complaints/typeNames';
import type { Inspection } from '@/domain/inspections/inspection';
import { listFailedItems } from '@/domain/inspections/summary';
import type { Language, LocalizedText } from '@/domain/language';

import { formatInstant, formatUserText } from './cells';
import type { Cell } from './csv';

const YES: LocalizedText = { en: 'Yes', hi: 'हाँ' };
const NO: LocalizedText = { en: 'No', hi: 'नहीं' };

/** One CSV file of an export. The area columns come before `columns`. */
export interface ExportTable<TRecord> {
  collection: 'complaints' | 'inspections';
  /** The instant that the date range selects by; the same one decides the record's month in the statistics. */
  dateField: keyof TRecord & string;
  /** The only fields that are read. */
  fields: readonly (keyof TRecord & string)[];
  columns: (LocalizedText & { getCell(record: TRecord, language: Language): Cell })[];
}

// The citizen's id, photos, voice and position are left out: a position can point at their house.
const COMPLAINT_FIELDS = [
  'number',
  'type',
  'status',
  'createdAt',
  'dueAt',
  'resolvedAt',
  'assigneeName',
  'supporterCount',
  'reopenCount',
  'rating',
  'note',
  'resolutionNote',
  'rejectReason',
  'concernReason',
] as const;

export const COMPLAINT_TABLE: ExportTable<Pick<Complaint, (typeof COMPLAINT_FIELDS)[number]>> = {
  collection: 'complaints',
  dateField: 'createdAt',
  fields: COMPLAINT_FIELDS,
  columns: [
    { en: 'Complaint number', hi: 'शिकायत नंबर', getCell: ({ number }) => number && formatComplaintNumber(number) },
    { en: 'Type', hi: 'समस्या', getCell: ({ type }, language) => COMPLAINT_TYPE_NAMES[language][type] },
    { en: 'Status', hi: 'स्थिति', getCell: ({ status }, language) => COMPLAINT_STATUS_NAMES[language][status] },
    { en: 'Filed at', hi: 'दर्ज होने का समय', getCell: ({ createdAt }) => formatInstant(createdAt) },
    { en: 'Due at', hi: 'समय सीमा', getCell: ({ dueAt }) => formatInstant(dueAt) },
    { en: 'Resolved at', hi: 'समाधान का समय', getCell: ({ resolvedAt }) => formatInstant(resolvedAt) },
    {
      en: 'Resolved in 7 days',
      hi: '7 दिन में हल',
      getCell: ({ resolvedAt, dueAt }, language) => resolvedAt && (resolvedAt <= dueAt ? YES : NO)[language],
    },
    { en: 'Supervisor', hi: 'सुपरवाइज़र', getCell: ({ assigneeName }) => formatUserText(assigneeName) },
    { en: 'Households', hi: 'परिवार', getCell: ({ supporterCount }) => supporterCount + 1 },
    { en: 'Times reopened', hi: 'कितनी बार फिर खुली', getCell: ({ reopenCount }) => reopenCount },
    { en: 'Rating out of 5', hi: 'रेटिंग (5 में से)', getCell: ({ rating }) => rating },
    { en: 'Citizen note', hi: 'शिकायत का विवरण', getCell: ({ note }) => formatUserText(note) },
    { en: 'Work done', hi: 'किया गया काम', getCell: ({ resolutionNote }) => formatUserText(resolutionNote) },
    { en: 'Reason for rejection', hi: 'नामंज़ूरी का कारण', getCell: ({ rejectReason }) => formatUserText(rejectReason) },
    {
      en: 'Reason for reopening',
      hi: 'फिर खोलने का कारण',
      getCell: ({ concernReason }) => formatUserText(concernReason),
    },
  ],
};

const INSPECTION_FIELDS = ['capturedAt', 'siteName', 'officerName', 'score', 'items', 'remarks'] as const;

function listFailedChecks(items: Inspection['items'], language: Language): string {
  return listFailedItems(items)
    .map((item) => item.question[language])
    .join('; ');
}

export const INSPECTION_TABLE: ExportTable<Pick<Inspection, (typeof INSPECTION_FIELDS)[number]>> = {
  collection: 'inspections',
  dateField: 'capturedAt',
  fields: INSPECTION_FIELDS,
  columns: [
    { en: 'Site', hi: 'साइट', getCell: ({ siteName }) => formatUserText(siteName) },
    { en: 'Inspected at', hi: 'निरीक्षण का समय', getCell: ({ capturedAt }) => formatInstant(capturedAt) },
    { en: 'Officer', hi: 'अधिकारी', getCell: ({ officerName }) => formatUserText(officerName) },
    { en: 'Score out of 100', hi: 'अंक (100 में से)', getCell: ({ score }) => score },
    { en: 'Questions', hi: 'कुल सवाल', getCell: ({ items }) => items.length },
    {
      en: 'Questions answered No',
      hi: '“नहीं” जवाब वाले सवाल',
      getCell: ({ items }, language) => listFailedChecks(items, language),
    },
    { en: 'Remarks', hi: 'टिप्पणी', getCell: ({ remarks }) => formatUserText(remarks) },
  ],
};
