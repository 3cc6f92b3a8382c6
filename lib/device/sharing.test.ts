import { shareAsync } from 'expo-sharing';

import { advanceUntilSettled, installFakeClock } from '@/tests/support/phone/fakeClock';

import { sharing } from './sharing';

jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => ({ create() {}, write() {} })) }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({}));

const file = { fileName: 'export.zip', mimeType: 'application/zip', content: '', encoding: 'base64' } as const;

installFakeClock();

it('resolves although the share sheet never reports that it closed', async () => {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));

  await expect(advanceUntilSettled(sharing.shareFile(file))).resolves.toBeUndefined();
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('no view controller'));

  await expect(sharing.shareFile(file)).rejects.toThrow('no view controller');
});
