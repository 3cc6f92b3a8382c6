import { eligibilitySchema, type Eligibility } from '@/domain/schemes/eligibility';
import { PROFILE_ORDER } from '@/lib/account/profile';
import { useProfile } from '@/lib/account/useProfile';
import { useDraft, type Draft } from '@/lib/drafts/useDraft';

const changesSchema = eligibilitySchema.partial();

interface EligibilityDraft extends Omit<Draft<Partial<Eligibility>>, 'submit'> {
  values: Eligibility;
  hasChanges: boolean;
  submit(): Promise<unknown>;
}

/** Stores only the changed answers, so saved answers that load after the form opens are still shown and kept. */
export function useEligibilityDraft(): EligibilityDraft {
  const draft = useDraft<Partial<Eligibility>>({
    key: 'eligibility',
    schema: changesSchema,
    initialValues: {},
    listMediaUrls: () => [],
  });
  const eligibility = { ...useProfile().eligibility, ...draft.values };

  return {
    ...draft,
    values: eligibility,
    hasChanges: Object.keys(draft.values).length > 0,
    submit: () => draft.submit({ name: 'updateProfile', payload: { eligibility } }, PROFILE_ORDER),
  };
}
