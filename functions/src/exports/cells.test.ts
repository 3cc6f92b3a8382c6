import { formatInstant, formatUserText } from './cells';

describe('formatInstant', () => {
  it('gives the time at +05:30', () => {
    expect(formatInstant('2026-12-31T19:00:00.000Z')).toBe('2027-01-01 00:30');
  });
});

describe('formatUserText', () => {
  it.each([
    ['Call 9829012345', 'Call ***'],
    ['Call +91 98290-12345 today', 'Call +91 *** today'],
    ['मोबाइल ९८२९० १२३४५', 'मोबाइल ***'],
    ['Aadhaar 1234 5678 9012', 'Aadhaar ***'],
    ['Write to sita.devi@example.org.', 'Write to ***.'],
  ])('masks the contact detail in "%s"', (text, expectedText) => {
    expect(formatUserText(text)).toBe(expectedText);
  });

  it.each(['Blocked since 12-01-2027 10:30', 'PIN 313324, ward 12', 'नाली जाम है'])('keeps "%s" as it is', (text) => {
    expect(formatUserText(text)).toBe(text);
  });

  it.each(['3/4', '007', '10:30', '50%'])('marks "%s" as text', (text) => {
    expect(formatUserText(text)).toBe(`'${text}`);
  });
});
