import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createRule, listRuleAnswers, RULE_QUESTIONS } from '@/domain/admin/schemeForm';
import type { EligibilityRule } from '@/domain/schemes/eligibility';

interface RuleSheetProps {
  title: string;
  /** Undefined for a new rule. */
  rule: EligibilityRule | undefined;
  onSave: (rule: EligibilityRule) => void;
  onClose: () => void;
}

export function RuleSheet({ title, rule, onSave, onClose }: RuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedAnswers, setSelectedAnswers] = useState(rule ? listRuleAnswers(rule) : []);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('adminRules.done')}
          isDisabled={selectedAnswers.length === 0}
          onPress={() => onSave(createRule(selectedAnswers))}
        />
      }
    >
      <Text>{t('adminRules.instruction')}</Text>
      {RULE_QUESTIONS.map(({ field, answers }) => (
        <Field key={field} label={t(`eligibilityFields.${field}`)}>
          <MultiChoiceChips
            options={answers.map((value) => ({ value, label: t(`eligibilityAnswers.${value}`) }))}
            values={selectedAnswers}
            onChange={setSelectedAnswers}
          />
        </Field>
      ))}
    </Sheet>
  );
}
