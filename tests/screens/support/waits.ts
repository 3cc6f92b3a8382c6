import { screen, waitFor } from '@testing-library/react-native';

import type { Complaint } from '@/domain/complaints/complaint';
import { sharedContext } from '@/tests/support/context';
import { readComplaint } from '@/tests/support/documents';

export function waitForComplaint(complaintId: string, expected: Partial<Complaint>): Promise<void> {
  return waitFor(async () => expect(await readComplaint(sharedContext, complaintId)).toMatchObject(expected));
}

export function waitForTextCount(text: string, expectedCount: number): Promise<void> {
  // Comparing the number spares Jest from printing the elements after each failed attempt.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(expectedCount));
}
