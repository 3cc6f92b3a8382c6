import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateRangeFields } from '@/components/ui/DateRangeFields';
import { IconText } from '@/components/ui/IconText';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent, type ScreenProps } from '@/components/ui/Screen';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useRecordExport } from '@/lib/exports/useRecordExport';

import { ExportNotice } from './ExportNotice';

/** Exports the official's own area. `ScreenComponent` is TabScreen in a tab and Screen on a pushed route. */
export function ExportScreen({ ScreenComponent }: { ScreenComponent: ComponentType<ScreenProps> }): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useHomeAreaLabel();
  const { range, setRange, rangeError, outcome, isExporting, shareExport } = useRecordExport();
  const idleLabel = t(outcome?.kind === 'ready' ? 'recordExport.shareAgain' : 'recordExport.submit');

  const footer = (
    <>
      {outcome && <ExportNotice outcome={outcome} />}
      <Button
        icon="share-variant-outline"
        label={isExporting ? t('recordExport.preparing') : idleLabel}
        isLoading={isExporting}
        isDisabled={rangeError !== undefined}
        onPress={shareExport}
      />
    </>
  );

  return (
    <ScreenComponent title={t('tabs.export')} subtitle={areaLabel} footer={footer}>
      <ScrollContent>
        <Card title={t('recordExport.period')}>
          <DateRangeFields range={range} error={rangeError} onChange={setRange} />
        </Card>
        <Card title={t('recordExport.contents')}>
          <ListRow
            icon="file-table-outline"
            title={t('tabs.complaints')}
            description={t('recordExport.complaintColumns')}
          />
          <ListRow
            icon="clipboard-check-outline"
            title={t('tabs.inspections')}
            description={t('recordExport.inspectionColumns')}
          />
          <IconText icon="shield-check-outline" text={t('recordExport.privacy')} />
        </Card>
      </ScrollContent>
    </ScreenComponent>
  );
}
