import { z } from 'zod';

import type { Complaint } from '@/domain/complaints/complaint';
import { positionSchema, type Position } from '@/domain/position';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';

import { createTransitionOperation } from './useStatusChange';

const draftSchema = z.object({ photoUrl: z.string().nullable(), note: z.string(), position: positionSchema });
type ResolutionDraftValues = z.infer<typeof draftSchema>;

interface ResolutionDraft extends Omit<Draft<ResolutionDraftValues>, 'submit'> {
  submit(photoUrl: string, position: Position | null): Promise<unknown>;
}

export function useResolutionDraft(complaint: Complaint): ResolutionDraft {
  const draft = useDraft<ResolutionDraftValues>({
    key: `resolution/${complaint.id}`,
    schema: draftSchema,
    initialValues: { photoUrl: null, note: '', position: null },
    listMediaUrls: ({ photoUrl }) => (photoUrl ? [photoUrl] : []),
  });

  return {
    ...draft,
    submit(photoUrl, position) {
      const change = { toStatus: 'resolved', note: draft.getValues().note, photoUrl, position } as const;
      return draft.submit(createTransitionOperation(complaint, change), { orderKey: complaint.id });
    },
  };
}
