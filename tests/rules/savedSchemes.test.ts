import { deleteDoc, doc, setDoc, where } from 'firebase/firestore/lite';

import { getDocument, listDocuments, setUpRulesTest, testAccess } from './support/rulesTest';

const CITIZENS = ['citizen', 'otherCitizen'];
const saved = { userId: 'citizen', schemeId: 'latrine', savedAt: '2026-01-01T00:00:00.000Z' };

setUpRulesTest({
  'schemes/latrine': { id: 'latrine' },
  'savedSchemes/citizen_latrine': saved,
  'savedSchemes/citizen_water': { ...saved, schemeId: 'water' },
});

function saveOwnScheme(changes = {}) {
  const fields = { ...saved, ...changes };
  return (firestore, userId) =>
    setDoc(doc(firestore, `savedSchemes/${userId}_${fields.schemeId}`), { ...fields, userId });
}

testAccess('get', getDocument('savedSchemes/citizen_latrine'), ['citizen']);
testAccess("list of a citizen's", listDocuments('savedSchemes', where('userId', '==', 'citizen')), ['citizen']);
testAccess('list without a filter', listDocuments('savedSchemes'), []);

testAccess('saving a scheme', saveOwnScheme(), CITIZENS);
testAccess('saving an unknown scheme', saveOwnScheme({ schemeId: 'unknown' }), []);
testAccess('an extra field', saveOwnScheme({ note: 'text' }), []);
testAccess('a savedAt that is no instant', saveOwnScheme({ savedAt: 'today' }), []);
testAccess(
  "overwriting a citizen's document with the caller's userId",
  (firestore, userId) => setDoc(doc(firestore, 'savedSchemes/citizen_latrine'), { ...saved, userId }),
  ['citizen'],
);

testAccess('delete of a missing document', (firestore) => deleteDoc(doc(firestore, 'savedSchemes/missing')), CITIZENS);
// The owner deletes a different document, since any citizen's delete succeeds once the document is gone.
testAccess(
  "delete of a citizen's document",
  (firestore, uid) =>
    deleteDoc(doc(firestore, 'savedSchemes', uid === 'citizen' ? 'citizen_water' : 'citizen_latrine')),
  ['citizen'],
);
