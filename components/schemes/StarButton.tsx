import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { Scheme } from '@/domain/schemes/scheme';
import { useFormat } from '@/lib/i18n/useFormat';
import { useSetSchemeSaved } from '@/lib/schemes/useSavedSchemes';
import { playHaptic } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';
import { colors } from '@/styles/tokens';

export function StarButton({ scheme, isSaved }: { scheme: Scheme; isSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const title = scheme.title[useFormat().language];
  const setSchemeSaved = useSetSchemeSaved();
  const toggle = useAction(async () => {
    await setSchemeSaved(scheme.id, !isSaved);
    playHaptic('success');
  });

  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? colors.star : colors.secondaryText}
      label={isSaved ? t('schemes.unstar', { title }) : t('schemes.star', { title })}
      onPress={toggle.run}
    />
  );
}
