import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { readComplaint, readNotifications } from '@/tests/support/documents';
import { callFunction, fetchMedia, postMedia, signInCitizen, signInOfficial, type Session } from '@/tests/support/http';
import { createJpeg } from '@/tests/support/photos';
import { createPosition, createQueuedFields } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';

// Every step goes over HTTP, so it runs in the functions that the emulator has loaded: the production bundle.

let fixture: StaffedGp;
let citizen: Session;
let complaintId: string;

async function postPhoto(session: Session): Promise<string> {
  return (await (await postMedia(session, randomUUID(), await createJpeg())).json()).url;
}

async function callQueuedFunction(name: string, session: Session, fields: object) {
  const { result, error } = await callFunction(name, session, {
    ...createQueuedFields(),
    position: createPosition(),
    ...fields,
  });
  if (error) throw new Error(`${name} failed: ${error.message}`);
  return result;
}

beforeAll(async () => {
  fixture = await createStaffedGp();
  citizen = await signInCitizen();
  const vdo = await signInOfficial(fixture.vdo);
  const supervisor = await signInOfficial(fixture.supervisor);

  const submission = { gpId: fixture.gp.id, type: 'drainage', photoUrls: [await postPhoto(citizen)] };
  ({ complaintId } = await callQueuedFunction('submitComplaint', citizen, submission));

  const steps = [
    [vdo, { fromStatus: 'submitted', toStatus: 'verified' }],
    [vdo, { fromStatus: 'verified', toStatus: 'assigned', assigneeId: supervisor.uid }],
    [supervisor, { fromStatus: 'assigned', toStatus: 'inProgress' }],
    [
      supervisor,
      { fromStatus: 'inProgress', toStatus: 'resolved', note: 'Done', photoUrl: await postPhoto(supervisor) },
    ],
    [citizen, { fromStatus: 'resolved', toStatus: 'closed' }],
  ];
  for (const [session, transition] of steps)
    await callQueuedFunction('transitionComplaint', session, { complaintId, ...transition });
});

it('takes a complaint from filing to closing', async () => {
  expect(await readComplaint(fixture.context, complaintId)).toMatchObject({ status: 'closed' });
});

it('serves the after photo from the production MediaStore', async () => {
  const { resolutionPhotoUrl } = await readComplaint(fixture.context, complaintId);

  const response = await fetchMedia(citizen, { url: resolutionPhotoUrl });

  expect(resolutionPhotoUrl).toMatch(/^firestore:/);
  expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject({ format: 'jpeg' });
});

it('notifies the citizen through the production PushSender', async () => {
  const notifications = await readNotifications(fixture.context, citizen.uid);

  expect(notifications.map(({ data }) => data.kind)).toEqual([
    'complaintResolved',
    'complaintAssigned',
    'complaintVerified',
  ]);
});
