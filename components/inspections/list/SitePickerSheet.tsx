import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/data/QueryFallback';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { Sheet } from '@/components/ui/Sheet';
import { listQuestions, listSiteSections, type Checklist } from '@/domain/inspections/checklist';
import { getDistanceM } from '@/domain/position';
import type { Site } from '@/domain/sites/site';
import { useFormat } from '@/lib/i18n/useFormat';
import { useInspectionSetup } from '@/lib/inspections/useInspectionSetup';
import { useCurrentPosition } from '@/lib/location/useCurrentPosition';

interface SitePickerSheetProps {
  onSelect: (site: Site) => void;
  onClose: () => void;
}

export function SitePickerSheet({ onSelect, onClose }: SitePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('inspectionLog.chooseSite')} onClose={onClose}>
      <SiteRows onSelect={onSelect} />
    </Sheet>
  );
}

function SiteRows({ onSelect }: Pick<SitePickerSheetProps, 'onSelect'>): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const setup = useInspectionSetup();
  const position = useCurrentPosition();

  function describeSite(site: Site, checklist: Checklist): string {
    const parts = [
      t('inspectionLog.questionCount', { count: listQuestions(listSiteSections(checklist, site)).length }),
      position && t('complaints.distanceAway', { distance: formatDistance(getDistanceM(position, site)) }),
    ];
    return joinDetails(parts);
  }

  if (!setup.data) return <QueryFallback query={setup} />;
  const { sites, checklist } = setup.data;
  if (!checklist || sites.length === 0) {
    const texts = t(`inspectionLog.${checklist ? 'noSites' : 'noChecklist'}`, { returnObjects: true });
    return <MessageState icon="clipboard-alert-outline" tone="pending" {...texts} />;
  }

  return sites.map((site) => (
    <ListRow
      key={site.id}
      icon="map-marker-outline"
      title={site.name}
      description={describeSite(site, checklist)}
      onPress={() => onSelect(site)}
    />
  ));
}
