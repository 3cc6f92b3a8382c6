import { doc, updateDoc } from 'firebase/firestore/lite';

import { EMPTY_ELIGIBILITY, HOUSEHOLD_TYPES, INCOME_BANDS, SOCIAL_CATEGORIES } from '@/domain/schemes/eligibility';

import { setUpRulesTest, testAccess } from './support/rulesTest';

setUpRulesTest();

function saveAnswers(...answerSets) {
  return async (firestore, uid) => {
    for (const answers of answerSets) {
      await updateDoc(doc(firestore, 'users', uid), { eligibility: { ...EMPTY_ELIGIBILITY, ...answers } });
    }
  };
}

testAccess(
  'every answer that the form offers',
  saveAnswers(
    EMPTY_ELIGIBILITY,
    { householdType: HOUSEHOLD_TYPES },
    ...SOCIAL_CATEGORIES.map((category) => ({ category })),
    ...INCOME_BANDS.map((incomeBand) => ({ incomeBand })),
  ),
  ['citizen', 'otherCitizen'],
);
testAccess('an unknown householdType', saveAnswers({ householdType: ['unknown'] }), []);
testAccess('an empty householdType', saveAnswers({ householdType: [] }), []);
testAccess('an unknown category', saveAnswers({ category: 'unknown' }), []);
testAccess('an unknown incomeBand', saveAnswers({ incomeBand: 'unknown' }), []);
testAccess('an extra answer', saveAnswers({ religion: null }), []);
