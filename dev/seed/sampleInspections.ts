import type { ComplaintType } from '@/domain/complaints/complaint';

export interface SampleInspection {
  siteId: string;
  ageDays: number;
  /** The scene to photograph for each question that is answered no. */
  sceneByQuestionId: Record<string, ComplaintType>;
  remarks?: string;
  /** From the site; by default the officer stands on it. */
  distanceM?: number;
}

export const SAMPLE_INSPECTIONS: SampleInspection[] = [
  {
    siteId: 'site-mohi-bus-stand',
    ageDays: 1,
    sceneByQuestionId: { drainsFlowing: 'drainage', binsEmptied: 'doorToDoor' },
    remarks: 'टिकट खिड़की के पीछे नाली रुकी है। रमेश जी को शुक्रवार तक साफ़ करवाने को कहा।',
  },
  {
    siteId: 'site-mohi-market',
    ageDays: 2,
    sceneByQuestionId: {
      wasteSeparated: 'doorToDoor',
      sweepingsRemoved: 'sweeping',
      drainsFlowing: 'drainage',
      binsEmptied: 'rrcDump',
    },
    remarks: 'Vegetable sellers mix wet and dry waste. Two more bins are needed.',
  },
  { siteId: 'site-mohi-school', ageDays: 4, sceneByQuestionId: {} },
  {
    siteId: 'site-mohi-recovery',
    ageDays: 6,
    sceneByQuestionId: {
      collectedDaily: 'doorToDoor',
      wasteSeparated: 'rrcDump',
      vehicleWorking: 'doorToDoor',
      takenToRecoveryCentre: 'rrcDump',
      roadsSwept: 'sweeping',
      sweepingsRemoved: 'sweeping',
      drainsFlowing: 'drainage',
      sludgeRemoved: 'drainage',
      toiletCleaned: 'csc',
      publicAreasClean: 'rrcDump',
    },
    remarks: 'कचरा गाड़ी चार दिन से खराब है। ठेकेदार को नोटिस भेजा।',
  },
  { siteId: 'site-mohi-school', ageDays: 15, sceneByQuestionId: {}, distanceM: 2400 },
  { siteId: 'site-mohi-market', ageDays: 24, sceneByQuestionId: { sweepingsRemoved: 'sweeping' } },
];
