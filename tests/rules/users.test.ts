import { deleteDoc, deleteField, doc, getDoc, runTransaction, setDoc, where } from 'firebase/firestore/lite';

import { OFFICIAL_ROLES } from '@/domain/accounts/roles';

import { ALL_CALLERS, OFFICERS_OF_DISTRICT, OFFICERS_OF_GP, STATE_OFFICERS } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, updateDocument } from './support/rulesTest';

setUpRulesTest();

const ADMINISTRATORS = ['ceoAdmin', 'smdAdmin'];

function excludeCallers(...excludedCallers) {
  return ALL_CALLERS.filter((caller) => !excludedCallers.includes(caller));
}

describe('own document', () => {
  const updateOwnUser = (fields) => (firestore, uid) =>
    runTransaction(firestore, async (transaction) => {
      transaction.update(doc(firestore, 'users', uid), fields);
    });

  testAccess('get', (firestore, uid) => getDoc(doc(firestore, 'users', uid)), excludeCallers('signedOut'));
  testAccess(
    'update of language and pushEnabled',
    updateOwnUser({ language: 'en', pushEnabled: false }),
    excludeCallers('signedOut', 'emailUserWithoutClaims', 'inactiveSupervisor', 'inactiveVdo'),
  );
  testAccess('an unknown language', updateOwnUser({ language: 'fr' }), []);
  testAccess('removal of language', updateOwnUser({ language: deleteField() }), []);
  testAccess('a pushEnabled that is no boolean', updateOwnUser({ pushEnabled: 'yes' }), []);
  for (const field of [
    'contractorId',
    'isChangePending',
    'role',
    'isAdmin',
    'isActive',
    'accessVersion',
    'districtId',
    'blockId',
    'gpId',
    'name',
  ]) {
    testAccess(`update of ${field}`, updateOwnUser({ [field]: 'changed' }), []);
  }
  testAccess(
    'create',
    (firestore, uid) => setDoc(doc(firestore, 'users', uid), { language: 'en', pushEnabled: true }),
    [],
  );
  testAccess('delete', (firestore, uid) => deleteDoc(doc(firestore, 'users', uid)), []);
});

describe("another user's document", () => {
  testAccess('get of a citizen', getDocument('users/citizen'), ['citizen']);
  testAccess('get of a VDO', getDocument('users/vdo'), ['vdo', ...ADMINISTRATORS]);
  testAccess('get of an SMD', getDocument('users/smd'), ['smd', 'smdAdmin']);
  testAccess('get of a supervisor', getDocument('users/supervisor'), ['supervisor', ...OFFICERS_OF_GP]);
  testAccess('get of an inactive supervisor', getDocument('users/inactiveSupervisor'), [
    'inactiveSupervisor',
    ...ADMINISTRATORS,
  ]);
  testAccess('update of a citizen', updateDocument('users/citizen', { language: 'en' }), ['citizen']);
  testAccess('update of a supervisor', updateDocument('users/supervisor', { language: 'en' }), ['supervisor']);
});

describe('lists', () => {
  const gpFilter = where('gpId', '==', 'gp-1');
  const listSupervisors = (...scopeFilters) =>
    listDocuments('users', ...scopeFilters, gpFilter, where('role', '==', 'supervisor'), where('isActive', '==', true));

  testAccess("a GP's supervisors", listSupervisors(), ['vdo', ...STATE_OFFICERS]);
  testAccess("a GP's supervisors with blockId", listSupervisors(where('blockId', '==', 'block-1')), [
    'vdo',
    'bdo',
    ...STATE_OFFICERS,
  ]);
  testAccess("a GP's supervisors with districtId", listSupervisors(where('districtId', '==', 'district-1')), [
    'vdo',
    ...OFFICERS_OF_DISTRICT,
  ]);
  testAccess("all of a GP's users", listDocuments('users', gpFilter), []);

  const districtFilter = where('districtId', '==', 'district-1');
  const officialsFilter = where('role', 'in', OFFICIAL_ROLES);
  testAccess("a district's officials", listDocuments('users', districtFilter, officialsFilter), ADMINISTRATORS);
  testAccess("the state's officials", listDocuments('users', officialsFilter), ['smdAdmin']);
  testAccess("a district's citizens", listDocuments('users', districtFilter, where('role', '==', 'citizen')), []);
});
