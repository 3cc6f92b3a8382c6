import type { RefusalReason } from '@/domain/refusals';

export function expectRefusal(call: Promise<unknown>, reason: RefusalReason, details = {}) {
  return expect(call).rejects.toMatchObject({ details: { reason, ...details } });
}
