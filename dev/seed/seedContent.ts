import type { ServerContext } from '@/functions/src/core/context';

export async function seedContent(context: ServerContext, now: Date): Promise<void> {}
