import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { PointList } from '@/components/ui/PointList';
import { Text } from '@/components/ui/Text';
import { listRuleAnswers } from '@/domain/admin/schemeForm';
import type { EligibilityRule } from '@/domain/schemes/eligibility';
import { layout } from '@/styles/layout';

import { ItemHeader } from '../form/ItemHeader';
import { RuleSheet } from './RuleSheet';

interface RuleEditorProps {
  rules: EligibilityRule[];
  onChange: (rules: EligibilityRule[]) => void;
  error?: string;
}

export function RuleEditor({ rules, onChange, error }: RuleEditorProps): ReactElement {
  const { t } = useTranslation();
  // An index of `rules.length` is a new rule.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const getTitle = (index: number): string => t('adminRules.rule', { number: index + 1 });

  function saveRule(index: number, rule: EligibilityRule): void {
    onChange([...rules.slice(0, index), rule, ...rules.slice(index + 1)]);
    setOpenIndex(null);
  }

  return (
    <>
      <Text variant="caption">{t(rules.length === 0 ? 'adminRules.none' : 'adminRules.explanation')}</Text>
      {rules.map((rule, index) => (
        <View key={index}>
          <ItemHeader title={getTitle(index)} onRemove={() => onChange(rules.filter((other) => other !== rule))}>
            <IconButton
              icon="pencil-outline"
              label={t('admin.form.editItem', { item: getTitle(index) })}
              onPress={() => setOpenIndex(index)}
            />
          </ItemHeader>
          <RuleAnswers rule={rule} />
        </View>
      ))}
      {error !== undefined && <FieldError message={error} />}
      <Button variant="tonal" icon="plus" label={t('adminRules.add')} onPress={() => setOpenIndex(rules.length)} />
      {openIndex !== null && (
        <RuleSheet
          title={getTitle(openIndex)}
          rule={rules[openIndex]}
          onSave={(rule) => saveRule(openIndex, rule)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

function RuleAnswers({ rule }: { rule: EligibilityRule }): ReactElement {
  const { t } = useTranslation();
  const labels = listRuleAnswers(rule).map((answer) => t(`eligibilityAnswers.${answer}`));

  return (
    <View style={layout.stack}>
      {labels.length > 1 && <Text variant="captionLabel">{t('eligibility.anyOf')}</Text>}
      <PointList icon="check" points={labels} />
    </View>
  );
}
