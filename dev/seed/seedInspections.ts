import type { ServerContext } from '@/functions/src/core/context';

export async function seedInspections(context: ServerContext, now: Date): Promise<void> {}
