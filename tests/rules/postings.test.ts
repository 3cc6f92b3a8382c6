import { where } from 'firebase/firestore/lite';

import { GP_PATH, OFFICERS_OF_GP, STATE_OFFICERS } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const posting = { ...GP_PATH, userId: 'supervisor' };

setUpRulesTest({ 'postings/active': posting, 'postings/inactive': { ...posting, userId: 'inactiveSupervisor' } });

testAccess('get', getDocument('postings/active'), ['supervisor', ...OFFICERS_OF_GP]);
testAccess("get of an inactive supervisor's posting", getDocument('postings/inactive'), OFFICERS_OF_GP);
testAccess('list by userId', listDocuments('postings', where('userId', '==', 'supervisor')), [
  'supervisor',
  ...STATE_OFFICERS,
]);
testAccess('list by gpId', listDocuments('postings', where('gpId', '==', 'gp-1')), ['vdo', ...STATE_OFFICERS]);
testNoClientWrites('postings/active', posting);
