import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { describeRequestError } from '@/lib/api/describeError';
import { useFormat } from '@/lib/i18n/useFormat';
import { isRunPending, type ImportRun } from '@/lib/imports/useImport';
import { useImportProgress } from '@/lib/imports/useImportProgress';

import { ImportReportView } from './ImportReportView';

export function ImportRunView({ run }: { run: ImportRun }): ReactElement {
  const { t } = useTranslation();
  const { request, report, error } = run;
  const isRunning = isRunPending(run);

  return (
    <>
      <Card>
        <ListRow
          icon="file-table-outline"
          title={request.fileName}
          description={isRunning && request.isDryRun ? t('imports.checking') : t(`imports.kinds.${request.kind}`)}
          trailing={isRunning && <ActivityIndicator aria-label={t('common.loading')} />}
        />
      </Card>
      {isRunning && (request.isDryRun ? <Skeleton /> : <ProgressCard importId={request.importId} />)}
      {report && <ImportReportView report={report} />}
      {Boolean(error) && (
        <MessageState
          icon="alert-circle-outline"
          tone="danger"
          title={request.isDryRun ? t('imports.checkFailed') : t('imports.interrupted')}
          message={
            request.isDryRun
              ? describeRequestError(error)
              : `${describeRequestError(error)} ${t('imports.interruptedAdvice')}`
          }
        />
      )}
    </>
  );
}

function ProgressCard({ importId }: { importId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const progress = useImportProgress(importId);
  const title = progress
    ? t('imports.progress', { written: formatNumber(progress.writtenCount), total: formatNumber(progress.totalCount) })
    : t('imports.starting');

  return (
    <Card title={title}>
      <ProgressBar label={title} fraction={progress ? progress.writtenCount / progress.totalCount : 0} />
      <Text variant="caption">{t('imports.progressHint')}</Text>
    </Card>
  );
}
