import { screen, waitFor } from '@testing-library/react-native';

import type { Complaint } from '@/domain/complaints/complaint';
import { sharedContext } from '@/tests/support/context';
import { readComplaint, readUser } from '@/tests/support/documents';

import type { TestPhone } from './testPhone';

export function waitForComplaint(complaintId: string, expected: Partial<Complaint>): Promise<void> {
  return waitFor(async () => expect(await readComplaint(sharedContext, complaintId)).toMatchObject(expected));
}

export function waitForUser(uid: string, expected: object): Promise<void> {
  return waitFor(async () => expect(await readUser(sharedContext, uid)).toMatchObject(expected));
}

export function waitForStorageKey({ device }: TestPhone, keyPart: string): Promise<void> {
  return waitFor(async () => expect((await device.storage.getAllKeys()).join()).toContain(keyPart));
}

export function waitForTextCount(text: string, expectedCount: number): Promise<void> {
  // Comparing the number spares Jest from printing the elements after each failed attempt.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(expectedCount));
}
