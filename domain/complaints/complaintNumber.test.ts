import { extractDigits, formatComplaintNumber } from './complaintNumber';

it('formats a number as two groups of five digits', () => {
  expect(formatComplaintNumber('7392041865')).toBe('73920-41865');
});

it.each(['73920-41865', 'No. 73920 41865', '७३९२०-४१८६५'])('extracts the digits of %j', (text) => {
  expect(extractDigits(text)).toBe('7392041865');
});
