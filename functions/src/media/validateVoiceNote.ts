import { createFile, MP4BoxBuffer } from 'mp4box';

import { MAX_VOICE_NOTE_SECONDS } from '@/domain/limits';

import { createRefusal } from '../core/refusal';

/** A recorder runs on for a moment after it is told to stop. */
const DURATION_TOLERANCE_SECONDS = 2;

/** Refuses anything but an MP4 file with one audio track of at most `MAX_VOICE_NOTE_SECONDS`. */
export function validateVoiceNote(content: Buffer): void {
  const durationSeconds = readAudioDurationSeconds(content);
  if (!durationSeconds) throw createRefusal('invalidMedia', 'The body is not an MP4 file with one audio track');

  if (durationSeconds > MAX_VOICE_NOTE_SECONDS + DURATION_TOLERANCE_SECONDS) {
    const limit = MAX_VOICE_NOTE_SECONDS;
    throw createRefusal('voiceNoteTooLong', `The audio lasts ${durationSeconds} s; the limit is ${limit}`, { limit });
  }
}

function readAudioDurationSeconds(content: Buffer): number | null {
  try {
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(content).buffer, 0));
    const { tracks, audioTracks } = file.getInfo();
    const [track] = audioTracks;
    return track && tracks.length === 1 ? track.samples_duration / track.timescale : null;
  } catch {
    return null;
  }
}
