import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Actor } from '@/domain/accounts/roles';
import type { ServerContext } from '@/functions/src/core/context';
import { uploadMedia } from '@/functions/src/media/uploadMedia';

/** The files are synthetic signals, encoded as AAC in MP4 as a phone's recorder does. */
export function readRecording(fileName = 'tone-2s.m4a'): Buffer {
  return readFileSync(path.join(__dirname, 'audio', fileName));
}

export async function uploadVoiceNote(
  context: ServerContext,
  actor: Actor,
  content = readRecording(),
): Promise<string> {
  const data = { requestId: randomUUID(), content, contentType: 'audio/mp4' } as const;
  return (await uploadMedia(context, { actor, data, now: new Date() })).url;
}
