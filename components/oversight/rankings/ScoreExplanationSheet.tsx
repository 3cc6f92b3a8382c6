import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { IconText } from '@/components/ui/IconText';
import { Sheet } from '@/components/ui/Sheet';

import { ScorePartRow } from './ScorePartRow';
import { useScoreParts } from './useScoreParts';

export function ScoreExplanationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const scoreParts = useScoreParts();

  return (
    <Sheet title={t('rankings.explanationTitle')} onClose={onClose}>
      {scoreParts.map(({ name, label, color, maxPoints }) => (
        <ScorePartRow
          key={name}
          color={color}
          label={label}
          points={t('rankings.maxPoints', { maxPoints })}
          description={t(`rankings.parts.${name}.rule`)}
        />
      ))}
      <Divider />
      <IconText icon="equal" text={t('rankings.tieRule')} />
      <IconText icon="minus-circle-outline" text={t('rankings.unrankedRule')} />
      <IconText icon="close-circle-outline" text={t('rankings.rejectionRule')} />
    </Sheet>
  );
}
