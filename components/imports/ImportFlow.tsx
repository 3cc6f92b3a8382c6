import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { sumTotals } from '@/domain/imports/report';
import { getImportableKinds } from '@/domain/imports/request';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { isRunPending, useImport } from '@/lib/imports/useImport';
import { useOfficial } from '@/lib/session/useIdentity';
import { navigateBack } from '@/lib/ui/navigateBack';
import { useAction } from '@/lib/ui/useAction';
import { useBackHandler } from '@/lib/ui/useBackHandler';

import { ImportRunView } from './ImportRunView';
import { ImportSetup } from './ImportSetup';

export function ImportFlow({ suggestedKind = 'areas' }: { suggestedKind?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const areaLabel = useHomeAreaLabel();
  const kinds = getImportableKinds(useOfficial().role);
  const [kind, setKind] = useState(kinds.find((candidate) => candidate === suggestedKind) ?? 'accounts');
  const { run, previewFile, resendFile, clearRun } = useImport();
  const preview = useAction(
    () => previewFile(kind),
    () => t('imports.unreadableFile'),
  );
  const resend = useAction(resendFile);
  const isRunning = run !== null && isRunPending(run);
  const [isLeaving, setIsLeaving] = useState(false);
  if (isLeaving && !isRunning) setIsLeaving(false);

  function handleBack(): void {
    if (isRunning) setIsLeaving(true);
    else navigateBack();
  }
  useBackHandler(handleBack, { isEnabled: isRunning });

  function renderFooter(): ReactElement | null {
    if (!run) return <Button icon="folder-open-outline" label={t('imports.chooseFile')} onPress={preview.run} />;

    const cancelButton = <Button variant="text" label={t('common.cancel')} onPress={clearRun} />;
    if (run.error) {
      return (
        <>
          <Button icon="refresh" label={t('imports.checkAgain')} onPress={() => resend.run({ isDryRun: true })} />
          {cancelButton}
        </>
      );
    }
    if (!run.report) return null;

    if (run.report.problemCount > 0) {
      return (
        <>
          <Button icon="folder-open-outline" label={t('imports.chooseCorrectedFile')} onPress={preview.run} />
          {cancelButton}
        </>
      );
    }

    const { createdCount, changedCount } = sumTotals(run.report.totals);
    const count = createdCount + changedCount;
    if (run.report.isApplied || count === 0) return <Button label={t('imports.startAnother')} onPress={clearRun} />;
    return (
      <>
        <Button
          icon="database-import-outline"
          label={t('imports.confirm', { count, number: formatNumber(count) })}
          onPress={() => resend.run({ isDryRun: false })}
        />
        {cancelButton}
      </>
    );
  }

  return (
    <Screen title={t('imports.title')} subtitle={areaLabel} onBack={handleBack} footer={renderFooter()}>
      <ScrollContent key={run?.request.importId}>
        {run ? <ImportRunView run={run} /> : <ImportSetup kinds={kinds} kind={kind} onChangeKind={setKind} />}
      </ScrollContent>
      {isLeaving && (
        <ConfirmSheet
          title={t('imports.leaveTitle')}
          message={run?.request.isDryRun ? t('imports.leaveCheckMessage') : t('imports.leaveImportMessage')}
          confirmLabel={t('imports.leave')}
          onConfirm={navigateBack}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
}
