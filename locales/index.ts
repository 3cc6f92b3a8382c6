import { accounts } from './accounts';
import { admin } from './admin';
import { attendance } from './attendance';
import { common } from './common';
import { complaintActions } from './complaintActions';
import { complaints } from './complaints';
import { contractors } from './contractors';
import { events } from './events';
import { imports } from './imports';
import { inspections } from './inspections';
import { media } from './media';
import { onboarding } from './onboarding';
import { oversight } from './oversight';
import { profile } from './profile';
import { recordExports } from './recordExports';
import { refusals } from './refusals';
import { reports } from './reports';
import { schemes } from './schemes';
import { sync } from './sync';
import { voice } from './voice';

const en = {
  ...accounts.en,
  ...admin.en,
  ...attendance.en,
  ...common.en,
  ...complaintActions.en,
  ...complaints.en,
  ...contractors.en,
  ...events.en,
  ...imports.en,
  ...inspections.en,
  ...media.en,
  ...onboarding.en,
  ...oversight.en,
  ...profile.en,
  ...recordExports.en,
  ...refusals.en,
  ...reports.en,
  ...schemes.en,
  ...sync.en,
  ...voice.en,
};

const hi: typeof en = {
  ...accounts.hi,
  ...admin.hi,
  ...attendance.hi,
  ...common.hi,
  ...complaintActions.hi,
  ...complaints.hi,
  ...contractors.hi,
  ...events.hi,
  ...imports.hi,
  ...inspections.hi,
  ...media.hi,
  ...onboarding.hi,
  ...oversight.hi,
  ...profile.hi,
  ...recordExports.hi,
  ...refusals.hi,
  ...reports.hi,
  ...schemes.hi,
  ...sync.hi,
  ...voice.hi,
};

export const strings = { en, hi };
