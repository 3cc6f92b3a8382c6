import { MAX_VOICE_NOTE_BYTES } from '@/domain/limits';
import { getMedia } from '@/functions/src/media/getMedia';
import { fileComplaint } from '@/tests/support/complaints';
import { uploadPhoto } from '@/tests/support/photos';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';
import { readRecording, uploadVoiceNote } from '@/tests/support/voiceNotes';

import { expectRefusal } from '../support/expectRefusal';

const citizen = createCitizen();
let fixture: StaffedGp;

beforeAll(async () => {
  fixture = await createStaffedGp();
});

it("serves a complaint's voice note to the VDO", async () => {
  const voiceNoteUrl = await uploadVoiceNote(fixture.context, citizen);
  await fileComplaint(fixture, { citizen, voiceNoteUrl });

  const media = await getMedia(fixture.context, { actor: fixture.vdo, data: { url: voiceNoteUrl }, now: new Date() });

  expect(media).toEqual({ contentType: 'audio/mp4', content: readRecording() });
});

it('refuses a voice note over 150 KB', async () => {
  const upload = uploadVoiceNote(fixture.context, citizen, Buffer.alloc(MAX_VOICE_NOTE_BYTES + 1));

  await expectRefusal(upload, 'mediaTooLarge', { limit: 150_000 });
});

it('refuses a voice note in place of a photo', async () => {
  const photoUrls = [await uploadVoiceNote(fixture.context, citizen)];

  await expectRefusal(fileComplaint(fixture, { citizen, photoUrls }), 'invalidMedia');
});

it('refuses a photo in place of a voice note', async () => {
  const voiceNoteUrl = await uploadPhoto(fixture.context, citizen);

  await expectRefusal(fileComplaint(fixture, { citizen, voiceNoteUrl }), 'invalidMedia');
});
