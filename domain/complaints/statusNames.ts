import type { Language } from '../language';
import type { ComplaintStatus } from './complaint';

/** In domain/ and not in locales/, because the server's export names the status too. */
export const COMPLAINT_STATUS_NAMES: Record<Language, Record<ComplaintStatus, string>> = {
  en: {
    submitted: 'Submitted',
    verified: 'Verified',
    rejected: 'Rejected',
    assigned: 'Assigned',
    inProgress: 'In progress',
    resolved: 'Resolved',
    reopened: 'Reopened',
    closed: 'Closed',
    withdrawn: 'Withdrawn',
  },
  hi: {
    submitted: 'दर्ज हुई',
    verified: 'जाँच हुई',
    rejected: 'नामंज़ूर',
    assigned: 'काम सौंपा',
    inProgress: 'काम जारी',
    resolved: 'समाधान हुआ',
    reopened: 'फिर खुली',
    closed: 'पूरी हुई',
    withdrawn: 'वापस ली',
  },
};
