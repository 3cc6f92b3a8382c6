import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SpeakerAction } from '@/components/voice/SpeakerAction';
import type { ScorecardFigures } from '@/domain/stats/scorecard';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { formatScore } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import { useScorecard } from '@/lib/oversight/useScorecard';

import { getRateTone } from '../getRateTone';
import { RatingSummary } from '../RatingSummary';
import { CountsCard } from './CountsCard';
import { OnTimeCard } from './OnTimeCard';

type Period = 'allTime' | 'monthly';

export function GpScorecard(): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const areaLabel = useHomeAreaLabel();
  const query = useScorecard();
  const [period, setPeriod] = useState<Period>('allTime');

  return (
    <Screen
      title={t('scorecard.title')}
      subtitle={areaLabel}
      actions={query.data && <SpeakerAction text={createSpokenText(t, query.data[period])} />}
    >
      <CachedView query={query}>
        {(scorecard) => (
          <>
            <SegmentedControl<Period>
              label={t('scorecard.period')}
              options={[
                { value: 'allTime', label: t('scorecard.allTime') },
                { value: 'monthly', label: formatPattern(`${scorecard.month}-01`, 'MMMM') },
              ]}
              value={period}
              onChange={setPeriod}
            />
            <FigureCards figures={scorecard[period]} />
          </>
        )}
      </CachedView>
    </Screen>
  );
}

function FigureCards({ figures }: { figures: ScorecardFigures }): ReactElement {
  const { t } = useTranslation();

  if (figures.receivedCount === 0)
    return <EmptyState title={t('scorecard.emptyTitle')} message={t('scorecard.emptyMessage')} />;
  return (
    <>
      <OnTimeCard figures={figures} />
      <CountsCard figures={figures} />
      <Card title={t('scorecard.rating')}>
        <RatingSummary averageRating={figures.averageRating} ratingCount={figures.ratingCount} />
      </Card>
    </>
  );
}

function createSpokenText(t: TFunction, figures: ScorecardFigures): string {
  if (figures.receivedCount === 0) return `${t('scorecard.emptyTitle')}. ${t('scorecard.emptyMessage')}`;

  const sentences = [
    `${t(`scorecard.verdicts.${getRateTone(figures.resolutionRate)}`)}.`,
    t('scorecard.spokenCounts', figures),
  ];
  if (figures.averageRating !== null) {
    sentences.push(
      `${t('scorecard.rating')}: ${t('dashboard.stars', { rating: formatScore(figures.averageRating, 1) })}`,
    );
  }
  return sentences.join(' ');
}
