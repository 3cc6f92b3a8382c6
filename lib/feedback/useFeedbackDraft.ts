import { z } from 'zod';

import { submitFeedbackOperationSchema } from '@/domain/feedback/feedback';
import { PROFILE_ORDER } from '@/lib/account/profile';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';

const draftSchema = z.object({ text: z.string(), screenshotUrl: z.string().nullable() });
type FeedbackDraftValues = z.infer<typeof draftSchema>;

interface FeedbackDraft extends Omit<Draft<FeedbackDraftValues>, 'submit'> {
  isValid: boolean;
  submit(): Promise<unknown>;
}

export function useFeedbackDraft(): FeedbackDraft {
  const draft = useDraft<FeedbackDraftValues>({
    key: 'feedback',
    schema: draftSchema,
    initialValues: { text: '', screenshotUrl: null },
    listMediaUrls: ({ screenshotUrl }) => (screenshotUrl ? [screenshotUrl] : []),
  });
  const operation = { name: 'submitFeedback', payload: draft.values } as const;

  return {
    ...draft,
    isValid: submitFeedbackOperationSchema.safeParse(operation).success,
    // The server takes a citizen's area from the user document, so feedback waits for registerCitizen.
    submit: () => draft.submit(operation, PROFILE_ORDER),
  };
}
