import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { joinDetails } from '@/components/ui/joinDetails';
import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { Notice } from '@/components/ui/Notice';
import { StatusChip, type StatusAppearance } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { sumTotals, type ImportProblem, type ImportReport, type PlannedRecord } from '@/domain/imports/report';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

const STATUS_APPEARANCES = {
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
  applied: { tone: 'success', icon: 'check-circle-outline' },
  upToDate: { tone: 'neutral', icon: 'check-all' },
  ready: { tone: 'info', icon: 'eye-outline' },
} satisfies Record<string, StatusAppearance>;

function getReportStatus({ problemCount, isApplied, records }: ImportReport): keyof typeof STATUS_APPEARANCES {
  if (problemCount > 0) return 'refused';
  if (isApplied) return 'applied';
  return records.length === 0 ? 'upToDate' : 'ready';
}

/** The preview of a file, or the result of its import. */
export function ImportReportView({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { totals, records, problems, problemCount, refusedRowCount } = report;
  const { createdCount, changedCount, unchangedCount } = sumTotals(totals);
  const status = getReportStatus(report);
  const hasNewAccounts = totals.some((total) => total.recordType === 'account' && total.createdCount > 0);

  return (
    <>
      <Notice
        {...STATUS_APPEARANCES[status]}
        title={t(`imports.statuses.${status}.title`)}
        message={t(`imports.statuses.${status}.message`)}
      />
      {report.isApplied && hasNewAccounts && (
        <Notice
          tone="info"
          icon="key-outline"
          title={t('imports.noPasswordTitle')}
          message={t('imports.noPasswordMessage')}
        />
      )}
      {totals.length > 0 && (
        <MetricRow>
          <MetricCard value={formatNumber(createdCount)} label={t('imports.outcomes.created')} tone="success" />
          <MetricCard value={formatNumber(changedCount)} label={t('imports.outcomes.changed')} tone="info" />
          {refusedRowCount > 0 ? (
            <MetricCard value={formatNumber(refusedRowCount)} label={t('imports.outcomes.refused')} tone="danger" />
          ) : (
            <MetricCard value={formatNumber(unchangedCount)} label={t('imports.outcomes.unchanged')} />
          )}
        </MetricRow>
      )}
      {problems.length > 0 && (
        <Card title={t('imports.problemsTitle')}>
          {problems.map((problem, index) => (
            <ProblemRow key={index} problem={problem} />
          ))}
          <UnlistedCount count={problemCount - problems.length} />
        </Card>
      )}
      {problems.length === 0 && records.length > 0 && (
        <Card title={t('imports.recordsTitle')}>
          {records.map((record, index) => (
            <RecordRow key={index} record={record} />
          ))}
          <UnlistedCount count={createdCount + changedCount - records.length} />
        </Card>
      )}
    </>
  );
}

function ProblemRow({ problem: { row, column, cause, value, expected } }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const location = [row === null ? t('imports.wholeFile') : t('imports.row', { row }), column];

  return (
    <>
      <Divider />
      <View>
        <Text variant="label">{joinDetails(location)}</Text>
        {value !== null && (
          <Text color={colors.danger} numberOfLines={2}>
            “{value}”
          </Text>
        )}
        <Text variant="caption">{t(`imports.causes.${cause}`)}</Text>
        {Boolean(expected) && <Text variant="captionLabel">{t('imports.expected', { expected })}</Text>}
      </View>
    </>
  );
}

function RecordRow({ record: { recordType, label, outcome, changes } }: { record: PlannedRecord }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Divider />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text>{label}</Text>
          {outcome === 'created' && <Text variant="caption">{t(`imports.recordTypes.${recordType}`)}</Text>}
          {changes.map(({ column, before, after }) => (
            <Text key={column} variant="caption">
              {`${column}: ${before || '—'} → ${after || '—'}`}
            </Text>
          ))}
        </View>
        {outcome === 'created' ? (
          <StatusChip tone="success" icon="plus" label={t('imports.outcomes.created')} />
        ) : (
          <StatusChip tone="info" icon="pencil-outline" label={t('imports.outcomes.changed')} />
        )}
      </View>
    </>
  );
}

function UnlistedCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (count === 0) return null;
  return (
    <Text variant="caption" align="center">
      {t('imports.unlisted', { number: formatNumber(count) })}
    </Text>
  );
}
