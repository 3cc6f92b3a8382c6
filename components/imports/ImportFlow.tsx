import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { sumTotals } from '@/domain/imports/report';
import { getImportableKinds } from '@/domain/imports/request';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { useImport } from '@/lib/imports/useImport';
import { useOfficial } from '@/lib/session/useIdentity';
import { useAction } from '@/lib/ui/useAction';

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
    <Screen title={t('imports.title')} subtitle={areaLabel} footer={renderFooter()}>
      <ScrollContent key={run?.request.importId}>
        {run ? <ImportRunView run={run} /> : <ImportSetup kinds={kinds} kind={kind} onChangeKind={setKind} />}
      </ScrollContent>
    </Screen>
  );
}
