import { orderBy, where } from 'firebase/firestore/lite';

import { GP_PATH, OFFICERS_OF_GP, STATE_OFFICERS } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const inspection = { ...GP_PATH, officerId: 'vdo', score: 100 };
const checklist = { version: 1 };

setUpRulesTest({ 'inspections/first': inspection, 'checklists/1': checklist });

describe('inspections', () => {
  testAccess('get', getDocument('inspections/first'), OFFICERS_OF_GP);
  testAccess('list by gpId', listDocuments('inspections', where('gpId', '==', 'gp-1')), ['vdo', ...STATE_OFFICERS]);
  testAccess('list by blockId', listDocuments('inspections', where('blockId', '==', 'block-1')), [
    'bdo',
    ...STATE_OFFICERS,
  ]);
  testNoClientWrites('inspections/first', inspection);
});

describe('checklists', () => {
  testAccess('list', listDocuments('checklists', orderBy('version', 'desc')), [
    ...OFFICERS_OF_GP,
    'otherVdo',
    'otherBdo',
    'otherCeo',
    'supervisor',
    'otherSupervisor',
  ]);
  testNoClientWrites('checklists/1', checklist);
});
