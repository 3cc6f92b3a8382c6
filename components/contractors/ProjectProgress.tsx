import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { Project } from '@/domain/contractors/contractor';
import { countOverdueDays } from '@/domain/contractors/projects';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing, tones } from '@/styles/tokens';

import { PROJECT_APPEARANCES } from './appearance';

export function ProjectProgress({ project, caption }: { project: Project; caption?: string }): ReactElement {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();
  const title = project.title[language];
  const appearance = PROJECT_APPEARANCES[project.status];
  const overdueDayCount = countOverdueDays(project, new Date());

  return (
    <View style={styles.project}>
      <View>
        <Text variant="label">{title}</Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      <View style={layout.wrappingRow}>
        <StatusChip {...appearance} label={t(`projectStatuses.${project.status}`)} />
        {overdueDayCount > 0 && (
          <StatusChip
            {...PROJECT_APPEARANCES.overdue}
            label={t('contractors.daysOverdue', { count: overdueDayCount })}
          />
        )}
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ProgressBar
            fraction={project.progressPct / 100}
            label={t('contractors.progress', { title })}
            color={tones[appearance.tone].text}
          />
        </View>
        <Text variant="label">{project.progressPct}%</Text>
      </View>
      <View style={layout.spreadRow}>
        <Text variant="caption">{t('contractors.start', { date: formatDate(project.startDate) })}</Text>
        <Text variant="caption">{t('contractors.due', { date: formatDate(project.dueDate) })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  project: { gap: spacing.xs },
});
