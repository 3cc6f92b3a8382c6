import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplaintSearchAction } from '@/components/complaints/list/ComplaintSearchAction';
import { CachedView } from '@/components/data/CachedView';
import { Text } from '@/components/ui/Text';
import { getChildAreaType } from '@/domain/areas/area';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { openAreaDashboard, openSelectedComplaints } from '@/lib/oversight/navigation';
import { useDashboard } from '@/lib/oversight/useDashboard';

import { MonthScreen } from '../MonthScreen';
import { ChildAreaTable } from './ChildAreaTable';
import { DashboardLinks } from './DashboardLinks';
import { PrimaryMetrics, SecondaryMetrics } from './DashboardMetrics';
import { RatingCard } from './RatingCard';
import { TrendCard } from './TrendCard';
import { TypeCard } from './TypeCard';

interface AreaDashboardProps {
  /** Null for the state. */
  areaId: string | null;
  isTopLevel?: boolean;
}

/** The dashboard of the state, a district, a block or a GP. */
export function AreaDashboard({ areaId, isTopLevel = false }: AreaDashboardProps): ReactElement {
  const { t } = useTranslation();
  const title = useAreaLabel(areaId) ?? t('tabs.dashboard');

  return (
    <MonthScreen title={title} isTopLevel={isTopLevel} actions={<ComplaintSearchAction />}>
      {(month) => <DashboardContent areaId={areaId} month={month} />}
    </MonthScreen>
  );
}

function DashboardContent({ areaId, month }: { areaId: string | null; month: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const query = useDashboard(areaId, month);

  return (
    <CachedView query={query}>
      {({ area, totals, trend, childAreas }) => (
        <>
          <PrimaryMetrics totals={totals} onSelect={(metric) => openSelectedComplaints({ ...area, month, metric })} />
          <DashboardLinks area={area} month={month} />
          <TrendCard
            trend={trend}
            onSelect={(metric, trendMonth) => openSelectedComplaints({ ...area, month: trendMonth, metric })}
          />
          {area.gpId === null && (
            <ChildAreaTable
              areaType={getChildAreaType(area)}
              rows={childAreas}
              onSelect={(childAreaId) => openAreaDashboard(childAreaId, month)}
            />
          )}
          <SecondaryMetrics totals={totals} onSelect={(metric) => openSelectedComplaints({ ...area, month, metric })} />
          {query.updatedAt !== null && (
            <Text variant="caption">{t('dashboard.scope', { time: formatRecentTime(query.updatedAt) })}</Text>
          )}
          <TypeCard
            totals={totals}
            onSelect={(type) => openSelectedComplaints({ ...area, month, metric: 'received', type })}
          />
          <RatingCard totals={totals} onPress={() => openSelectedComplaints({ ...area, month, metric: 'rated' })} />
        </>
      )}
    </CachedView>
  );
}
