import type { Contractor, Project } from '@/domain/contractors/contractor';
import { maskPhoneNumber } from '@/domain/contractors/phoneNumber';

import { MOHI_GP_ID, RAJSAMAND_DISTRICT_ID } from './sampleAreas';

const KELWA_GP_ID = 'gp-9101003';
const GILUND_GP_ID = 'gp-9102001';

/** The firms are invented. */
export const SAMPLE_CONTRACTORS: Contractor[] = [
  { id: 'sample-nirmal', name: 'Nirmal Gali Safai Seva', registrationNo: 'RJ-RSD-0412', phoneDigits: '4127' },
  { id: 'sample-banas', name: 'Banas Kinara Builders', registrationNo: 'RJ-RSD-0268', phoneDigits: '9035' },
  { id: 'sample-harit', name: 'Harit Khad Udyog', registrationNo: 'RJ-RSD-0551', phoneDigits: '6680' },
].map(({ phoneDigits, ...contractor }) => ({
  ...contractor,
  phoneMasked: maskPhoneNumber(phoneDigits),
  districtId: RAJSAMAND_DISTRICT_ID,
  isArchived: false,
}));

export interface SampleProject extends Pick<Project, 'contractorId' | 'gpId' | 'title' | 'status' | 'progressPct'> {
  /** Days from the seed's date to the start and to the due date. */
  dayOffsets: [number, number];
}

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    contractorId: 'sample-banas',
    gpId: MOHI_GP_ID,
    title: { en: 'Covered drain on the school road', hi: 'स्कूल वाली सड़क पर ढकी नाली' },
    status: 'inProgress',
    progressPct: 70,
    dayOffsets: [-120, -12],
  },
  {
    contractorId: 'sample-banas',
    gpId: MOHI_GP_ID,
    title: { en: 'Bus stand toilet block', hi: 'बस स्टैंड का शौचालय' },
    status: 'completed',
    progressPct: 100,
    dayOffsets: [-260, -140],
  },
  {
    contractorId: 'sample-nirmal',
    gpId: MOHI_GP_ID,
    title: { en: 'Waste sorting shed', hi: 'कचरा छाँटने का शेड' },
    status: 'inProgress',
    progressPct: 35,
    dayOffsets: [-30, 60],
  },
  {
    contractorId: 'sample-nirmal',
    gpId: MOHI_GP_ID,
    title: { en: 'Soak pits at 12 hand pumps', hi: '12 हैंडपंपों पर सोख्ता गड्ढे' },
    status: 'notStarted',
    progressPct: 0,
    dayOffsets: [20, 110],
  },
  {
    contractorId: 'sample-banas',
    gpId: KELWA_GP_ID,
    title: { en: 'Greywater treatment pond', hi: 'गंदा पानी साफ़ करने का तालाब' },
    status: 'halted',
    progressPct: 40,
    dayOffsets: [-200, -45],
  },
  {
    contractorId: 'sample-harit',
    gpId: GILUND_GP_ID,
    title: { en: 'Community compost pits', hi: 'सामुदायिक खाद के गड्ढे' },
    status: 'completed',
    progressPct: 100,
    dayOffsets: [-150, -60],
  },
];
