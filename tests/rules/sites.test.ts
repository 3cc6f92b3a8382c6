import { where } from 'firebase/firestore/lite';

import { GP_PATH, OFFICERS_OF_BLOCK, OFFICERS_OF_GP, STATE_OFFICERS } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const secret = { ...GP_PATH, qrSecret: 'secret' };

setUpRulesTest({ 'sites/stored': GP_PATH, 'sites/other': { ...GP_PATH, gpId: 'gp-2' }, 'siteSecrets/stored': secret });

describe('sites', () => {
  testAccess('get', getDocument('sites/stored'), ['supervisor', 'otherSupervisor', ...OFFICERS_OF_GP]);
  testAccess('get in the next GP', getDocument('sites/other'), ['otherVdo', ...OFFICERS_OF_BLOCK]);
  testAccess('list by gpId', listDocuments('sites', where('gpId', '==', 'gp-1')), [
    'supervisor',
    'otherSupervisor',
    'vdo',
    ...STATE_OFFICERS,
  ]);
  testNoClientWrites('sites/stored', GP_PATH);
});

describe('siteSecrets', () => {
  testAccess('get', getDocument('siteSecrets/stored'), []);
  testAccess('list', listDocuments('siteSecrets'), []);
  testNoClientWrites('siteSecrets/stored', secret);
});
