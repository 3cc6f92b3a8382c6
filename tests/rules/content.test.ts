import { where } from 'firebase/firestore/lite';

import { ALL_CALLERS, GP_PATH } from './support/callers';
import { getDocument, listDocuments, setUpRulesTest, testAccess, testNoClientWrites } from './support/rulesTest';

const CALLERS_WITHOUT_ACCESS = [
  'signedOut',
  'emailUserWithoutClaims',
  'staleSupervisor',
  'inactiveSupervisor',
  'staleVdo',
  'inactiveVdo',
];
const CITIZENS_AND_OFFICIALS = ALL_CALLERS.filter((caller) => !CALLERS_WITHOUT_ACCESS.includes(caller));

const readersByCollection = {
  schemes: ALL_CALLERS,
  events: CITIZENS_AND_OFFICIALS,
  contractors: CITIZENS_AND_OFFICIALS,
  projects: CITIZENS_AND_OFFICIALS,
  feedback: ['ceoAdmin', 'smdAdmin'],
  eventDeliveries: [],
};
const data = { ...GP_PATH, userId: 'citizen' };

setUpRulesTest(Object.fromEntries(Object.keys(readersByCollection).map((name) => [`${name}/stored`, data])));

describe.each(Object.entries(readersByCollection))('%s', (name, readers) => {
  testAccess('get', getDocument(`${name}/stored`), readers);
  testAccess('list of a district', listDocuments(name, where('districtId', '==', GP_PATH.districtId)), readers);
  testNoClientWrites(`${name}/stored`, data);
});
