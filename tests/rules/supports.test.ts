import { where } from 'firebase/firestore/lite';

import { GP_PATH, OFFICERS_OF_GP } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

// "citizen" is the author and "otherCitizen" the supporter.
const support = { citizenId: 'otherCitizen', complaintId: 'shared' };
const summary = { status: 'submitted', supporterCount: 1 };

setUpRulesTest({
  'complaints/shared': { ...GP_PATH, citizenId: 'citizen', assigneeId: null },
  'complaintSummaries/shared': summary,
  'complaintSummaries/unsupported': summary,
  'supports/otherCitizen_shared': support,
});

describe('supports', () => {
  testAccess('get', getDocument('supports/otherCitizen_shared'), ['otherCitizen']);
  testAccess('list by citizenId', listDocuments('supports', where('citizenId', '==', 'otherCitizen')), [
    'otherCitizen',
  ]);
  testAccess('list by complaintId', listDocuments('supports', where('complaintId', '==', 'shared')), []);
  testNoClientWrites('supports/otherCitizen_shared', support);
});

describe('complaintSummaries', () => {
  testAccess('get', getDocument('complaintSummaries/shared'), ['otherCitizen']);
  testAccess('get without a support', getDocument('complaintSummaries/unsupported'), []);
  testAccess('list', listDocuments('complaintSummaries'), []);
  testNoClientWrites('complaintSummaries/shared', summary);
});

describe('a supported complaint stays closed to its supporter', () => {
  testAccess('get', getDocument('complaints/shared'), ['citizen', ...OFFICERS_OF_GP]);
  testAccess('list of events', listDocuments('complaints/shared/events'), ['citizen', ...OFFICERS_OF_GP]);
});
