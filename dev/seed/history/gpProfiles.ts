import { MOHI_GP_ID } from '../sampleAreas';

export interface GpProfile {
  gpId: string;
  /** From 0 to 1. It drives resolution times, rejections, reopenings, inspection scores and attendance. */
  quality: number;
  monthlyComplaintCount: number;
  /** Null for Mohi, whose staff are the test logins. */
  staffNames: { vdo: string; supervisor: string } | null;
}

/** The people and their results are invented. Sindesar Kalan is left out, to show a GP without staff or activity. */
export const GP_PROFILES: GpProfile[] = [
  { gpId: MOHI_GP_ID, quality: 0.85, monthlyComplaintCount: 5, staffNames: null },
  createProfile('gp-9101002', 0.93, 5, 'Pooja Chundawat', 'Mangilal Bhil'),
  createProfile('gp-9101003', 0.45, 8, 'Harish Teli', 'Bhanwar Lal Regar'),
  createProfile('gp-9101004', 0.65, 6, 'Rekha Jat', 'Shankar Gurjar'),
  createProfile('gp-9101005', 0.97, 4, 'Naresh Purbiya', 'Geeta Vaishnav'),
  createProfile('gp-9102001', 0.75, 5, 'Farida Mansuri', 'Kailash Ahir'),
  createProfile('gp-9102002', 0.5, 5, 'Lokesh Sukhwal', 'Prem Bai Khatik'),
  createProfile('gp-9103001', 0.88, 4, 'Dinesh Kumhar', 'Hemlata Suthar'),
  createProfile('gp-9103002', 0.7, 3, 'Manju Shrimali', 'Roshan Lal Gayri'),
  createProfile('gp-9201001', 0.9, 4, 'Vikram Dangi', 'Lalita Meghwal'),
  createProfile('gp-9201002', 0.55, 3, 'Seema Lohar', 'Devi Lal Garasiya'),
  createProfile('gp-9201003', 0.8, 3, 'Arjun Nagda', 'Sohan Kalbeliya'),
  createProfile('gp-9202001', 0.4, 5, 'Yusuf Bohra', 'Narayani Rawat'),
  createProfile('gp-9202002', 0.68, 3, 'Kavita Menariya', 'Gopal Sen'),
];

function createProfile(
  gpId: string,
  quality: number,
  monthlyComplaintCount: number,
  vdo: string,
  supervisor: string,
): GpProfile {
  return { gpId, quality, monthlyComplaintCount, staffNames: { vdo, supervisor } };
}

/** Complaints on which work stopped after `stepCount` steps: one at each escalation level, and one reopened 3 times. */
export const STALLED_COMPLAINTS = [
  { gpId: 'gp-9101003', ageDays: 34, stepCount: 2 },
  { gpId: 'gp-9101003', ageDays: 18, stepCount: 0 },
  { gpId: 'gp-9101003', ageDays: 10, stepCount: 3 },
  { gpId: 'gp-9101004', ageDays: 13, stepCount: 13 },
  { gpId: 'gp-9102002', ageDays: 21, stepCount: 1 },
  { gpId: 'gp-9201002', ageDays: 9, stepCount: 2 },
  { gpId: 'gp-9202001', ageDays: 41, stepCount: 3 },
];
