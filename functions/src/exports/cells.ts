import { getLocalDateTime } from '@/domain/time';

const MASK = '***';
/** A mobile number has 10 digits and an Aadhaar number 12. */
const MIN_IDENTIFYING_DIGIT_COUNT = 10;
// Groups of two digits are left alone, because they are dates and times.
const DIGIT_GROUPS_PATTERN = /\p{Nd}{3,}(?:[ -]\p{Nd}{3,})*/gu;
const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;

/** Returns an instant at +05:30 as "2027-01-14 09:40", which Excel reads as a time in every locale. */
export function formatInstant(instant: string | null): string | null {
  return instant && getLocalDateTime(instant).slice(0, 16).replace('T', ' ');
}

function maskContactDetails(text: string): string {
  return text
    .replace(EMAIL_PATTERN, MASK)
    .replace(DIGIT_GROUPS_PATTERN, (groups) =>
      groups.replace(/[ -]/g, '').length >= MIN_IDENTIFYING_DIGIT_COUNT ? MASK : groups,
    );
}

/** Prepares what a user typed. The apostrophe keeps a spreadsheet from converting "3/4" to a date or "007" to 7. */
export function formatUserText(text: string | null): string | null {
  if (!text) return null;
  const maskedText = maskContactDetails(text);
  const isNumeric = /\d/.test(maskedText) && !/\p{L}/u.test(maskedText);
  return isNumeric ? `'${maskedText}` : maskedText;
}
