import * as logger from 'firebase-functions/logger';

import type { Complaint, ComplaintStatus } from '@/domain/complaints/complaint';
import type { LocalizedText } from '@/domain/language';

import { createComplaintBody } from '../complaints/complaintMessages';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';
import { notifyUser } from '../notifications/notify';

const TITLE = { en: 'News of a problem that you share', hi: 'आपकी साझा शिकायत की खबर' };

// Fixed texts, because the author's messages quote what the author and staff wrote.
const DETAILS_BY_STATUS: Partial<Record<ComplaintStatus, LocalizedText>> = {
  verified: { en: 'The officer has verified it.', hi: 'अधिकारी ने इसकी जाँच कर ली है।' },
  assigned: { en: 'A supervisor has been given the work.', hi: 'काम सुपरवाइज़र को सौंप दिया गया है।' },
  resolved: { en: 'It has been resolved.', hi: 'इसका समाधान हो गया है।' },
  reopened: { en: 'It has been reopened.', hi: 'इसे फिर से खोला गया है।' },
  rejected: {
    en: 'It was rejected. If the problem remains, file your own complaint.',
    hi: 'यह नामंज़ूर हुई। समस्या बनी हो तो अपनी शिकायत करें।',
  },
  withdrawn: {
    en: 'It was withdrawn. If the problem remains, file your own complaint.',
    hi: 'यह वापस ले ली गई। समस्या बनी हो तो अपनी शिकायत करें।',
  },
};

/** Tells each supporter of the status that `complaint` has just reached. Never throws. */
export async function notifySupporters(context: ServerContext, complaint: Complaint): Promise<void> {
  const detail = DETAILS_BY_STATUS[complaint.status];
  if (!detail || complaint.supporterCount === 0) return;

  const data = { kind: 'supportedComplaintChanged', supportedComplaintId: complaint.id };
  const message = { title: TITLE, body: createComplaintBody(complaint, detail), data };
  const supports = getCollection(context, 'supports').where('complaintId', '==', complaint.id);
  await processInPages(supports, (support) => notifyUser(context, support.data().citizenId, message)).catch((error) =>
    logger.error(`Notifying the supporters of complaint "${complaint.id}" failed`, error),
  );
}
