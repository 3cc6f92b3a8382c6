import { common } from './common';
import { complaintActions } from './complaintActions';
import { complaints } from './complaints';
import { media } from './media';
import { onboarding } from './onboarding';
import { refusals } from './refusals';
import { sync } from './sync';

const en = {
  ...common.en,
  ...complaintActions.en,
  ...complaints.en,
  ...media.en,
  ...onboarding.en,
  ...refusals.en,
  ...sync.en,
};

const hi: typeof en = {
  ...common.hi,
  ...complaintActions.hi,
  ...complaints.hi,
  ...media.hi,
  ...onboarding.hi,
  ...refusals.hi,
  ...sync.hi,
};

export const strings = { en, hi };
