import { normalizeSearchText } from '../search';

export const COMPLAINT_NUMBER_LENGTH = 10;

/** Formats "7392041865" as "73920-41865". */
export function formatComplaintNumber(digits: string): string {
  return `${digits.slice(0, 5)}-${digits.slice(5)}`;
}

/** Returns the digits of a typed or pasted complaint number, in ASCII. */
export function extractDigits(text: string): string {
  return normalizeSearchText(text).replace(/\D/g, '');
}
