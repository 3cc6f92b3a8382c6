import type { ComplaintType } from '@/domain/complaints/complaint';

export type SampleStep =
  | { toStatus: 'verified' | 'assigned' | 'inProgress' | 'closed' }
  | { toStatus: 'rejected' | 'resolved' | 'reopened'; note: string };

export interface SampleComplaint {
  type: ComplaintType;
  note: string | null;
  ageHours: number;
  /** The time from each event to the next. */
  stepHours: number;
  supervisor: 'supervisor' | 'secondSupervisor';
  steps: SampleStep[];
}

const DEFAULTS = { note: null, stepHours: 9, supervisor: 'supervisor' } as const;

const VERIFIED: SampleStep[] = [{ toStatus: 'verified' }];
const ASSIGNED: SampleStep[] = [...VERIFIED, { toStatus: 'assigned' }];
const STARTED: SampleStep[] = [...ASSIGNED, { toStatus: 'inProgress' }];

/** Oldest first. The Hindi is model-written. */
export const SAMPLE_COMPLAINTS: SampleComplaint[] = [
  {
    ...DEFAULTS,
    type: 'rrcDump',
    note: 'कचरा शेड के बाहर तक फैल गया है।',
    ageHours: 480,
    stepHours: 20,
    steps: [...STARTED, { toStatus: 'resolved', note: 'कचरा छाँटकर डिब्बों में रखा।' }, { toStatus: 'closed' }],
  },
  {
    ...DEFAULTS,
    type: 'csc',
    ageHours: 310,
    supervisor: 'secondSupervisor',
    steps: [...STARTED, { toStatus: 'resolved', note: 'परिसर साफ़ किया, कूड़ेदान लगाया।' }, { toStatus: 'closed' }],
  },
  { ...DEFAULTS, type: 'rrcDump', note: 'ढेर से बदबू आती है, गायें प्लास्टिक खा रही हैं।', ageHours: 220, steps: ASSIGNED },
  {
    ...DEFAULTS,
    type: 'sweeping',
    note: 'बस स्टैंड वाली सड़क पर मेले का कचरा पड़ा है।',
    ageHours: 140,
    stepHours: 24,
    supervisor: 'secondSupervisor',
    steps: [
      ...STARTED,
      { toStatus: 'resolved', note: 'सड़क पर झाड़ू लगा दी।' },
      { toStatus: 'reopened', note: 'मोड़ के आगे कचरा अब भी पड़ा है।' },
    ],
  },
  {
    ...DEFAULTS,
    type: 'doorToDoor',
    ageHours: 120,
    steps: [{ toStatus: 'rejected', note: 'यह घर नगर परिषद के क्षेत्र में है। उन्हें सूचना दे दी है।' }],
  },
  {
    ...DEFAULTS,
    type: 'drainage',
    note: 'स्कूल के सामने नाली जाम है।',
    ageHours: 75,
    stepHours: 18,
    steps: [...STARTED, { toStatus: 'resolved', note: 'गाद निकाल दी, पानी बह रहा है।' }],
  },
  { ...DEFAULTS, type: 'sweeping', note: 'मंदिर वाली गली में हफ़्ते भर से झाड़ू नहीं लगी।', ageHours: 52, steps: STARTED },
  {
    ...DEFAULTS,
    type: 'doorToDoor',
    note: 'वार्ड 4 में तीन दिन से कचरा गाड़ी नहीं आई।',
    ageHours: 30,
    supervisor: 'secondSupervisor',
    steps: ASSIGNED,
  },
  { ...DEFAULTS, type: 'csc', note: 'सेवा केंद्र के बाहर गंदा पानी जमा है।', ageHours: 22, steps: VERIFIED },
  { ...DEFAULTS, type: 'doorToDoor', ageHours: 5, steps: [] },
  { ...DEFAULTS, type: 'drainage', note: 'हैंडपंप के पास नाली का पानी रास्ते पर आ रहा है।', ageHours: 1, steps: [] },
];
