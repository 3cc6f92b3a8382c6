import { extractDigits } from '../complaints/complaintNumber';

const VISIBLE_DIGIT_COUNT = 4;
const MASK = '••••••';

/** Keeps the last four digits. The mask has a fixed length, so "+91", a leading 0 and spacing make no difference. */
export function maskPhoneNumber(phoneNumber: string): string {
  return MASK + extractDigits(phoneNumber).slice(-VISIBLE_DIGIT_COUNT);
}
