import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftScreen } from '@/components/drafts/DraftScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/Screen';
import { HOUSEHOLD_TYPES, INCOME_BANDS, SOCIAL_CATEGORIES, type EligibilityAnswer } from '@/domain/schemes/eligibility';
import { useEligibilityDraft } from '@/lib/schemes/useEligibilityDraft';
import { navigateBack } from '@/lib/ui/navigateBack';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

import { describeAnswer } from './describeScheme';

export function EligibilityForm(): ReactElement {
  const { t } = useTranslation();
  const draft = useEligibilityDraft();
  const { householdType, category, incomeBand } = draft.values;

  const save = useAction(async () => {
    await draft.submit();
    navigateBack();
    showToast('success', t('eligibility.saved'));
  });

  return (
    <DraftScreen
      title={t('eligibility.title')}
      subtitle={t('eligibility.subtitle')}
      draft={draft}
      isEmpty={!draft.hasChanges}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          isDisabled={!draft.hasChanges}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <ScrollContent>
        <Notice
          tone="info"
          icon="shield-lock-outline"
          title={t('eligibility.privacyTitle')}
          message={t('eligibility.privacyMessage')}
        />
        <QuestionField
          label={t('eligibility.questions.householdType')}
          hint={t('eligibility.householdHint')}
          choices={HOUSEHOLD_TYPES}
          selection={householdType ?? []}
          onChange={(selection) => draft.update({ householdType: selection.length > 0 ? selection : null })}
        />
        <QuestionField
          label={t('eligibility.questions.category')}
          choices={SOCIAL_CATEGORIES}
          selection={category ? [category] : []}
          onChange={(selection) => draft.update({ category: selection.at(-1) ?? null })}
        />
        <QuestionField
          label={t('eligibility.questions.incomeBand')}
          hint={t('eligibility.incomeHint')}
          choices={INCOME_BANDS}
          selection={incomeBand ? [incomeBand] : []}
          onChange={(selection) => draft.update({ incomeBand: selection.at(-1) ?? null })}
        />
      </ScrollContent>
    </DraftScreen>
  );
}

interface QuestionFieldProps<Answer> extends FieldProps {
  choices: readonly Answer[];
  selection: Answer[];
  /** Gets the selection with the pressed answer removed, or appended. */
  onChange: (selection: Answer[]) => void;
}

function QuestionField<Answer extends EligibilityAnswer>(props: QuestionFieldProps<Answer>): ReactElement {
  const { choices, selection, onChange, ...field } = props;

  return (
    <Card>
      <Field {...field}>
        <MultiChoiceChips
          options={choices.map((value) => ({ value, label: describeAnswer(value) }))}
          values={selection}
          onChange={onChange}
        />
      </Field>
    </Card>
  );
}
