import { z } from 'zod';

import { useServices } from '@/context/services';
import { complaintTypeSchema, type ComplaintType } from '@/domain/complaints/complaint';
import { isDuplicate } from '@/domain/complaints/duplicates';
import { positionSchema, type Position } from '@/domain/position';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';
import { useStoredDraft } from '@/lib/drafts/useStoredDraft';
import { logError } from '@/lib/logError';
import { requestNotificationPermission } from '@/lib/notifications/requestNotificationPermission';
import { useCitizenLocation } from '@/lib/session/useIdentity';

import type { ComplaintView } from './complaintView';
import { useCitizenComplaints } from './roleLists';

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
  /** Applies the server's duplicate rule to the complaints on the phone, so that it also holds offline. */
  findDuplicate(type: ComplaintType, position: Position): ComplaintView | undefined;
  submit(type: ComplaintType, position: Position | null): Promise<void>;
}

export function useComplaintDraft(): ComplaintDraft {
  const services = useServices();
  const { district, block, gp } = useCitizenLocation();
  const complaints = useCitizenComplaints().data ?? [];
  const draft = useDraft<ComplaintDraftValues>({
    key: DRAFT_KEY,
    schema: draftSchema,
    initialValues: { photoUrls: [], type: null, note: '', voiceNoteUrl: null, position: null },
    listMediaUrls: ({ photoUrls, voiceNoteUrl }) => (voiceNoteUrl ? [...photoUrls, voiceNoteUrl] : photoUrls),
  });

  return {
    ...draft,

    findDuplicate: (type, position) =>
      complaints
        .filter((complaint) => complaint.status !== 'withdrawn' && complaint.submissionStatus !== 'failed')
        .find((complaint) => isDuplicate(complaint, { type, ...position, capturedAt: new Date().toISOString() })),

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
