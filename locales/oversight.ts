import { dashboard } from './dashboard';
import { rankings } from './rankings';
import { scorecard } from './scorecard';

const en = { ...dashboard.en, ...rankings.en, ...scorecard.en };

const hi: typeof en = { ...dashboard.hi, ...rankings.hi, ...scorecard.hi };

export const oversight = { en, hi };
