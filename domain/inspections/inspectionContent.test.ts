import { INSPECTION_SUBJECT } from '@/tests/support/inspectionRecords';
import { createPosition } from '@/tests/support/requests';

import { createInspectionContent } from './inspectionContent';

function createContent(overrides) {
  const submission = { items: [{ questionId: 'roadsSwept', answer: true }], remarks: '', position: null };
  return createInspectionContent({ ...submission, ...overrides }, INSPECTION_SUBJECT);
}

describe('createInspectionContent', () => {
  it('orders the items as the checklist does', () => {
    const items = ['toiletInUse', 'roadsSwept'].map((questionId) => ({ questionId, answer: true }));

    expect(createContent({ items }).items.map((item) => item.questionId)).toEqual(['roadsSwept', 'toiletInUse']);
  });

  it('drops the photo of a yes', () => {
    const items = [{ questionId: 'roadsSwept', answer: true, photoUrl: 'photo' }];

    expect(createContent({ items }).items[0].photoUrl).toBeNull();
  });

  it('records no distance without a position', () => {
    expect(createContent({ position: null })).toMatchObject({ distanceM: null, positionCheck: 'unknown' });
  });

  it.each([
    [{ distanceM: 40 }, 'onSite'],
    [{ distanceM: 110, accuracyM: 10 }, 'onSite'],
    [{ distanceM: 112, accuracyM: 10 }, 'offSite'],
    [{ distanceM: 900, accuracyM: 2000 }, 'unknown'],
    [{ distanceM: 9000, accuracyM: 2000 }, 'offSite'],
    [{ distanceM: 5, isMocked: true }, 'mocked'],
  ])('classifies the position %j as %s', (position, expectedCheck) => {
    expect(createContent({ position: createPosition(position) }).positionCheck).toBe(expectedCheck);
  });
});
