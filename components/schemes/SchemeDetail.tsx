import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PointList } from '@/components/ui/PointList';
import { Text } from '@/components/ui/Text';
import { assessEligibility } from '@/domain/schemes/assessEligibility';
import type { Scheme } from '@/domain/schemes/scheme';
import { getCalendarMonth } from '@/domain/time';
import { useProfile } from '@/lib/account/useProfile';
import { useFormat } from '@/lib/i18n/useFormat';
import { useSavedSchemeIds } from '@/lib/schemes/useSavedSchemes';

import { ELIGIBILITY_APPEARANCES } from './appearance';
import { describeReason, splitLines } from './describeScheme';
import { SchemeConditions } from './SchemeConditions';
import { SchemeHeading } from './SchemeHeading';
import { StarButton } from './StarButton';

export function SchemeDetail({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const { language, formatMonth } = useFormat();
  const { primary } = useTheme().colors;
  const { eligibility } = useProfile();
  const isSaved = useSavedSchemeIds().has(scheme.id);
  const assessment = assessEligibility(scheme, eligibility);
  const steps = splitLines(scheme.howToApply[language]);

  return (
    <>
      <Card>
        <SchemeHeading scheme={scheme} />
        <StarButton scheme={scheme} isSaved={isSaved} />
        <View>
          <Text variant="metric" color={primary}>
            {scheme.highlight[language]}
          </Text>
          <Text>{scheme.summary[language]}</Text>
        </View>
        <Notice
          {...ELIGIBILITY_APPEARANCES[assessment.status]}
          title={t(`eligibility.statuses.${assessment.status}`)}
          message={describeReason(assessment)}
        />
      </Card>
      <Card title={t('schemes.benefits')}>
        <PointList icon="gift-outline" points={splitLines(scheme.benefits[language])} />
      </Card>
      {assessment.status !== 'everyone' && <SchemeConditions scheme={scheme} eligibility={eligibility} />}
      <Card title={t('schemes.howToApply')}>
        <PointList icon={steps.length === 1 ? 'arrow-right' : undefined} points={steps} />
      </Card>
      <Notice
        tone="neutral"
        icon="information-outline"
        title={t('schemes.informationDate', { month: formatMonth(getCalendarMonth(scheme.informationDate)) })}
        message={t('schemes.disclaimer')}
      />
    </>
  );
}
