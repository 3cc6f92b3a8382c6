import type { ServerContext } from '@/functions/src/core/context';

export async function seedAttendance(context: ServerContext, now: Date): Promise<void> {}
