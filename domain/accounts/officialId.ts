import { z } from 'zod';

/** An official ID is the local part of the account's synthetic email address, so it has the same character set. */
export const officialIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(40)
  .regex(/^[a-z0-9]+([._-][a-z0-9]+)*$/);

export function createOfficialEmail(officialId: string, emailDomain: string): string {
  return `${officialId.trim()}@${emailDomain}`.toLowerCase();
}
