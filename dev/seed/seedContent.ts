import { subHours } from 'date-fns/subHours';

import { areaPathSchema, gpPathSchema } from '@/domain/areas/area';
import { addCalendarDays, getCalendarDate } from '@/domain/time';
import { readGp } from '@/functions/src/areas/readArea';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { submitFeedback } from '@/functions/src/feedback/submitFeedback';
import { installStarterSchemes } from '@/functions/src/schemes/installStarterSchemes';
import { createQueuedFields } from '@/tests/support/requests';

import { SAMPLE_CONTRACTORS, SAMPLE_PROJECTS, type SampleProject } from './sampleContractors';
import { SAMPLE_EVENTS, type SampleEvent } from './sampleEvents';
import { readSeededActor } from './seedAccounts';

export async function seedContent(context: ServerContext, now: Date): Promise<void> {
  const today = getCalendarDate(now);
  await Promise.all([
    installStarterSchemes(context, now),
    ...SAMPLE_EVENTS.map((event) => seedEvent(context, event, today)),
    ...SAMPLE_CONTRACTORS.map((contractor) => getCollection(context, 'contractors').doc(contractor.id).set(contractor)),
    ...SAMPLE_PROJECTS.map((project, index) => seedProject(context, `sample-project-${index}`, project, today)),
    seedFeedback(context, now),
  ]);
}

async function seedEvent(context: ServerContext, sample: SampleEvent, today: string): Promise<void> {
  const { dayOffset, time, ...event } = sample;
  const area = (await getCollection(context, 'areas').doc(event.areaId).get()).data();
  const startsAt = new Date(`${addCalendarDays(today, dayOffset)}T${time}+05:30`).toISOString();

  await getCollection(context, 'events')
    .doc(event.id)
    .set({ ...event, ...areaPathSchema.parse(area), startsAt, notifiedAt: null, isArchived: false });
}

async function seedProject(context: ServerContext, id: string, sample: SampleProject, today: string): Promise<void> {
  const { dayOffsets, ...project } = sample;
  const gp = await readGp(context, project.gpId);

  await getCollection(context, 'projects')
    .doc(id)
    .set({
      ...project,
      ...gpPathSchema.parse(gp),
      id,
      gpName: { name: gp.name, nameHi: gp.nameHi },
      startDate: addCalendarDays(today, dayOffsets[0]),
      dueDate: addCalendarDays(today, dayOffsets[1]),
      isArchived: false,
    });
}

async function seedFeedback(context: ServerContext, now: Date): Promise<void> {
  const citizen = { role: 'citizen', uid: 'seed-citizen' } as const;
  const supervisor = await readSeededActor(context, 'supervisor');
  const vdo = await readSeededActor(context, 'vdo');
  const messages = [
    { actor: citizen, ageHours: 5, text: 'कचरा गाड़ी किस समय आएगी, यह भी ऐप में दिखना चाहिए।' },
    { actor: supervisor, ageHours: 30, text: 'बस स्टैंड वाला QR पोस्टर धूप में फीका हो गया है, स्कैन में देर लगती है।' },
    { actor: vdo, ageHours: 100, text: 'Please add a question about hand-washing to the inspection checklist.' },
  ];

  for (const { actor, ageHours, text } of messages) {
    const sentAt = subHours(now, ageHours);
    await submitFeedback(context, { actor, data: { text, ...createQueuedFields(sentAt) }, now: sentAt });
  }
}
