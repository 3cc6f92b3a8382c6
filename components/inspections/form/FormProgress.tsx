import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { AnswerProgress } from '@/domain/inspections/answers';
import { layout } from '@/styles/layout';
import { MAX_BAR_FONT_SCALE, spacing } from '@/styles/tokens';

export function FormProgress({ title, progress }: { title: string; progress: AnswerProgress }): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, totalCount } = progress;
  const label = t('inspectionForm.progress', { answeredCount, totalCount });

  return (
    <View style={styles.header}>
      <View style={layout.spreadRow}>
        <Text variant="title" role="heading" aria-live="polite" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      </View>
      <ProgressBar fraction={answeredCount / totalCount} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
