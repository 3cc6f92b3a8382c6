import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';

import { useServices, type Services } from '@/context/services';
import { areaNameSchema } from '@/domain/areas/area';
import { checklistSchema } from '@/domain/inspections/checklist';
import { answerSchema } from '@/domain/inspections/inspection';
import { positionSchema } from '@/domain/position';
import { siteSchema } from '@/domain/sites/site';
import { readStoredDraft } from '@/lib/drafts/storedDraft';
import { useIdentity } from '@/lib/session/useIdentity';

/** Followed by the site's id, so each site has a draft of its own. */
export const DRAFT_KEY_PREFIX = 'inspection/';

const subjectSchema = z.object({ site: siteSchema, gp: areaNameSchema, checklist: checklistSchema });
export type DraftSubject = z.infer<typeof subjectSchema>;

/** A draft holds a copy of its subject, so that it outlives a new checklist version and the archiving of its site. */
export const draftSchema = z.object({
  subject: subjectSchema,
  items: z.array(answerSchema),
  remarks: z.string(),
  position: positionSchema,
});
export type InspectionDraftValues = z.infer<typeof draftSchema>;

export function readInspectionDrafts(services: Services, ownerId: string): InspectionDraftValues[] {
  return services.drafts
    .listKeys(`${ownerId}/${DRAFT_KEY_PREFIX}`)
    .flatMap((recordKey) => readStoredDraft(services, recordKey, draftSchema)?.values ?? []);
}

/** The VDO's unfinished inspections, read again whenever the screen gains focus. */
export function useInspectionDrafts(): InspectionDraftValues[] {
  const services = useServices();
  const { ownerId } = useIdentity();
  const [drafts, setDrafts] = useState<InspectionDraftValues[]>([]);

  useFocusEffect(useCallback(() => setDrafts(readInspectionDrafts(services, ownerId)), [services, ownerId]));
  return drafts;
}
