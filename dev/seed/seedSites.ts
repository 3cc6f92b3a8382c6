import type { ServerContext } from '@/functions/src/core/context';

export async function seedSites(context: ServerContext, now: Date): Promise<void> {}
