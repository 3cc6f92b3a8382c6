import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { SCORE_PARTS, type ScorePart } from '@/domain/stats/rankings';
import { formatRate, formatScore } from '@/lib/i18n/formatFigures';
import { colors } from '@/styles/tokens';

type DisplayedScorePart = ScorePart & {
  label: string;
  color: string;
  maxPoints: number;
  formatValue: (value: number | null) => string;
};

export function useScoreParts(): DisplayedScorePart[] {
  const { t } = useTranslation();
  const appearanceByName = {
    resolutionRate: { color: useTheme().colors.primary, formatValue: formatRate },
    inspectionScore: { color: colors.chartTeal, formatValue: formatScore },
    attendanceRate: { color: colors.chartAmber, formatValue: formatRate },
  };

  return SCORE_PARTS.map((part) => ({
    ...part,
    ...appearanceByName[part.name],
    label: t(`rankings.parts.${part.name}.label`),
    maxPoints: part.weight * 100,
  }));
}
