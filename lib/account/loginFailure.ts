import { TimeoutError } from 'p-timeout';

import { getErrorCode } from '@/lib/api/errors';

export type LoginFailure = 'wrongCredentials' | 'accountInactive' | 'tooManyAttempts' | 'timeout' | 'unreachable';

const FAILURES_BY_CODE: Record<string, LoginFailure> = {
  // Projects without email enumeration protection tell these three apart; the user is not told which.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-disabled': 'accountInactive',
  'auth/too-many-requests': 'tooManyAttempts',
};

export function getLoginFailure(error: unknown): LoginFailure {
  if (error instanceof TimeoutError) return 'timeout';
  return FAILURES_BY_CODE[getErrorCode(error) ?? ''] ?? 'unreachable';
}
