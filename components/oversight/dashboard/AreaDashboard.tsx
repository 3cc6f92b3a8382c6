import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComplaintSearchAction } from '@/components/complaints/list/ComplaintSearchAction';
import { CachedView } from '@/components/data/CachedView';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { getChildAreaType } from '@/domain/areas/area';
import { useAreaLabel } from '@/lib/areas/useHomeAreaLabel';
import { openAreaDashboard, openSelectedComplaints } from '@/lib/oversight/navigation';
import { useDashboard } from '@/lib/oversight/useDashboard';
import { layout } from '@/styles/layout';

import { MonthScreen } from '../MonthScreen';
import { RatingSummary } from '../RatingSummary';
import { ChildAreaTable } from './ChildAreaTable';
import { DashboardLinks } from './DashboardLinks';
import { DashboardMetrics } from './DashboardMetrics';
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
  const query = useDashboard(areaId, month);

  return (
    <CachedView query={query}>
      {({ area, totals, trend, childAreas }) => (
        <>
          <DashboardMetrics
            totals={totals}
            updatedAt={query.updatedAt}
            onSelect={(metric) => openSelectedComplaints({ ...area, month, metric })}
          />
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
          <TypeCard
            totals={totals}
            onSelect={(type) => openSelectedComplaints({ ...area, month, metric: 'received', type })}
          />
          <Card
            title={t('dashboard.rating')}
            onPress={() => openSelectedComplaints({ ...area, month, metric: 'rated' })}
          >
            <View style={layout.row}>
              <View style={layout.fill}>
                <RatingSummary averageRating={totals.averageRating} ratingCount={totals.ratingCount} />
              </View>
              <Icon name="chevron-right" />
            </View>
          </Card>
        </>
      )}
    </CachedView>
  );
}
