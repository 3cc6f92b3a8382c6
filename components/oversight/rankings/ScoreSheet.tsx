import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getPartPoints, type GpRanking } from '@/domain/stats/rankings';
import { formatRate, formatScore } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import { openAreaDashboard } from '@/lib/oversight/navigation';

import { ScoreBar } from './ScoreBar';
import { ScorePartRow } from './ScorePartRow';
import { useScoreParts } from './useScoreParts';

interface ScoreSheetProps {
  row: GpRanking;
  month: string;
  onClose: () => void;
}

/** How one GP's score adds up. */
export function ScoreSheet({ row, month, onClose }: ScoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();

  function openDashboard(): void {
    onClose();
    openAreaDashboard(row.gpId, month);
  }

  return (
    <Sheet
      title={formatAreaName(row)}
      onClose={onClose}
      footer={<Button icon="view-dashboard-outline" label={t('rankings.openDashboard')} onPress={openDashboard} />}
    >
      {row.rank === null ? (
        <Notice
          tone="neutral"
          icon="information-outline"
          title={t('rankings.noData')}
          message={t('rankings.noDataMessage')}
        />
      ) : (
        <ScoreBreakdown ranking={row} />
      )}
      {row.rejectionRate !== null && (
        <IconText
          icon="close-circle-outline"
          text={t('rankings.rejectedDetail', { rate: formatRate(row.rejectionRate) })}
        />
      )}
    </Sheet>
  );
}

function ScoreBreakdown({ ranking }: { ranking: GpRanking }): ReactElement {
  const { t } = useTranslation();
  const scoreParts = useScoreParts();

  return (
    <>
      <Text variant="title">{t('rankings.summary', { rank: ranking.rank, score: formatScore(ranking.score, 1) })}</Text>
      <ScoreBar ranking={ranking} />
      {scoreParts.map((part) => {
        const { name, label, color, maxPoints, formatValue } = part;
        const hasOwnValue = name === 'resolutionRate' ? !ranking.isDistrictRate : ranking[name] !== null;
        return (
          <ScorePartRow
            key={name}
            color={color}
            label={label}
            points={t('rankings.points', { points: formatScore(getPartPoints(ranking, part), 1), maxPoints })}
            description={t(`rankings.parts.${name}.${hasOwnValue ? 'result' : 'missing'}`, {
              value: formatValue(ranking[name]),
            })}
          />
        );
      })}
    </>
  );
}
