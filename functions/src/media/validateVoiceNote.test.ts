import fc from 'fast-check';

import { readRecording } from '@/tests/support/voiceNotes';

import { validateVoiceNote } from './validateVoiceNote';

function getRefusalReason(content: Buffer) {
  try {
    validateVoiceNote(content);
    return null;
  } catch (error) {
    return error.details.reason;
  }
}

// The MP4 parser logs each malformed box.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

it('accepts a short AAC recording', () => {
  expect(getRefusalReason(readRecording())).toBeNull();
});

it('refuses a recording of 40 s', () => {
  expect(getRefusalReason(readRecording('silence-40s.m4a'))).toBe('voiceNoteTooLong');
});

it.each([
  ['a video', readRecording('video.mp4')],
  ['a recording that was cut off', readRecording().subarray(0, 2000)],
  ['text', Buffer.from('not audio')],
  ['an empty body', Buffer.alloc(0)],
])('refuses %s', (_name, content) => {
  expect(getRefusalReason(content)).toBe('invalidMedia');
});

it('refuses random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), (bytes) => {
      expect(getRefusalReason(Buffer.from(bytes))).toBe('invalidMedia');
    }),
    { seed: 1 },
  );
});
