import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PointList } from '@/components/ui/PointList';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { assessRule, type RuleAssessment } from '@/domain/schemes/assessEligibility';
import { countAnswers, QUESTION_COUNT, type Eligibility } from '@/domain/schemes/eligibility';
import type { Scheme } from '@/domain/schemes/scheme';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { RULE_APPEARANCES } from './appearance';
import { describeAnswer, describeRuleKind, splitLines } from './describeScheme';

export function SchemeConditions({ scheme, eligibility }: { scheme: Scheme; eligibility: Eligibility }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { eligibilityRules, otherConditions } = scheme;

  return (
    <Card title={t('schemes.whoCanApply')}>
      {eligibilityRules.map((rule, index) => (
        <RuleSection key={index} {...assessRule(rule, eligibility)} />
      ))}
      {otherConditions && (
        <View style={styles.group}>
          <Text variant="label">{t('eligibility.otherConditions')}</Text>
          <PointList
            icon="help-circle-outline"
            iconColor={colors.secondaryText}
            points={splitLines(otherConditions[language])}
          />
        </View>
      )}
      {eligibilityRules.length > 0 && (
        <Button
          variant="tonal"
          icon="account-edit-outline"
          label={countAnswers(eligibility) < QUESTION_COUNT ? t('schemes.hintTitle') : t('eligibility.change')}
          onPress={() => router.navigate('/citizen/eligibility')}
        />
      )}
    </Card>
  );
}

function RuleSection({ status, acceptedAnswers, matchedAnswers }: RuleAssessment): ReactElement {
  const { t } = useTranslation();
  const otherAnswers = acceptedAnswers.filter((answer) => !matchedAnswers.includes(answer));

  return (
    <View style={styles.group}>
      <View style={layout.spreadRow}>
        <Text variant="label">{describeRuleKind(acceptedAnswers.length)}</Text>
        <StatusChip {...RULE_APPEARANCES[status]} label={t(`eligibility.ruleStatuses.${status}`)} />
      </View>
      {matchedAnswers.length > 0 && (
        <PointList
          icon="check-circle"
          points={matchedAnswers.map((answer) => t('eligibility.yourAnswer', { answer: describeAnswer(answer) }))}
        />
      )}
      {otherAnswers.length > 0 && (
        <PointList icon="circle-medium" iconColor={colors.secondaryText} points={otherAnswers.map(describeAnswer)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
