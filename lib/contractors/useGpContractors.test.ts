import { initializeApp } from 'firebase/app';
import { collection, documentId, getFirestore, query, queryEqual, where } from 'firebase/firestore';

import { createProjectContractorsSource } from './useGpContractors';

const firestore = getFirestore(initializeApp({ projectId: 'demo-unit' }));
const location = { district: { id: 'district-1' } };

const createIds = (count) => Array.from({ length: count }, (_, index) => `contractor-${index}`).sort();

function usesFilter(contractorIds, filter) {
  const projects = contractorIds.map((contractorId) => ({ contractorId }));
  const source = createProjectContractorsSource(location, projects);
  return queryEqual(source.createQuery(firestore), query(collection(firestore, 'contractors'), filter));
}

describe('createProjectContractorsSource', () => {
  it('reads nothing for a GP without projects', () => {
    expect(createProjectContractorsSource(location, [])).toBeNull();
  });

  it('reads 30 contractors by id', () => {
    expect(usesFilter(createIds(30), where(documentId(), 'in', createIds(30)))).toBe(true);
  });

  it('reads 31 contractors by district', () => {
    expect(usesFilter(createIds(31), where('districtId', '==', 'district-1'))).toBe(true);
  });
});
