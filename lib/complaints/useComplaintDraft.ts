import { z } from 'zod';

import { useServices } from '@/context/services';
import { complaintTypeSchema, type ComplaintType } from '@/domain/complaints/complaint';
import { positionSchema, type Position } from '@/domain/position';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';
import { useStoredDraft } from '@/lib/drafts/useStoredDraft';
import { logError } from '@/lib/logError';
import { requestNotificationPermission } from '@/lib/notifications/requestNotificationPermission';
import { useCitizenLocation } from '@/lib/session/useIdentity';

const DRAFT_KEY = 'complaint';

const draftSchema = z.object({
  photoUrls: z.array(z.string()),
  type: complaintTypeSchema.nullable(),
  note: z.string(),
  voiceNoteUrl: z.string().nullable(),
  position: positionSchema,
});
type ComplaintDraftValues = z.infer<typeof draftSchema>;

export interface ComplaintDraft extends Omit<Draft<ComplaintDraftValues>, 'submit'> {
  submit(type: ComplaintType, position: Position | null): Promise<void>;
}

export function useComplaintDraft(): ComplaintDraft {
  const services = useServices();
  const { district, block, gp } = useCitizenLocation();
  const draft = useDraft<ComplaintDraftValues>({
    key: DRAFT_KEY,
    schema: draftSchema,
    initialValues: { photoUrls: [], type: null, note: '', voiceNoteUrl: null, position: null },
    listMediaUrls: ({ photoUrls, voiceNoteUrl }) => (voiceNoteUrl ? [...photoUrls, voiceNoteUrl] : photoUrls),
  });

  return {
    ...draft,

    async submit(type, position) {
      await draft.submit({
        name: 'submitComplaint',
        payload: { ...draft.getValues(), gpId: gp.id, type, position },
        display: { districtId: district.id, blockId: block.id, gpName: gp },
      });
      requestNotificationPermission(services).catch(logError);
    },
  };
}

export function useHasComplaintDraft(): boolean {
  const values = useStoredDraft(DRAFT_KEY, draftSchema);
  return values !== undefined && values.photoUrls.length > 0;
}
