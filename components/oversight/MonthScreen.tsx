import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { joinDetails } from '@/components/ui/joinDetails';
import { MonthSheet } from '@/components/ui/MonthSheet';
import { Screen } from '@/components/ui/Screen';
import { monthSchema } from '@/domain/stats/dashboard';
import { getCalendarMonth } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';

interface MonthScreenProps {
  title: string;
  areaLabel?: string;
  /** Whether this is a role's top-level screen, and so has no back button. */
  isTopLevel: boolean;
  actions?: ReactNode;
  children: (month: string) => ReactNode;
}

/** A screen whose app bar picks a month. The route's `month` parameter, if any, is the initial one. */
export function MonthScreen({ title, areaLabel, isTopLevel, actions, children }: MonthScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatPattern } = useFormat();
  const params = useLocalSearchParams();
  const [month, setMonth] = useState(monthSchema.safeParse(params.month).data ?? getCalendarMonth(new Date()));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ScreenComponent = isTopLevel ? TabScreen : Screen;
  const shortMonthLabel = formatPattern(`${month}-01`, `${t('time.shortMonthPattern')} yyyy`);

  function handleSelect(selectedMonth: string): void {
    setMonth(selectedMonth);
    setIsPickerOpen(false);
  }

  return (
    <ScreenComponent
      title={title}
      subtitle={areaLabel ? joinDetails([areaLabel, shortMonthLabel]) : formatMonth(month)}
      onSubtitlePress={() => setIsPickerOpen(true)}
      actions={actions}
    >
      {children(month)}
      {isPickerOpen && <MonthSheet month={month} onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />}
    </ScreenComponent>
  );
}
