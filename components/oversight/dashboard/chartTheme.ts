import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { colors } from '@/styles/tokens';
import { fonts } from '@/styles/typography';

export const CHART_THEME: CartesianChartTheme = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.secondaryText,
  typography: { fontFamily: fonts.regular, axisLabelSize: 13 },
};
