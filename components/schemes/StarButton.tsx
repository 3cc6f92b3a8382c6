import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Scheme } from '@/domain/schemes/scheme';
import { useFormat } from '@/lib/i18n/useFormat';
import { useSetSchemeSaved } from '@/lib/schemes/useSavedSchemes';
import { playHaptic } from '@/lib/ui/haptics';
import { useAction } from '@/lib/ui/useAction';
import { colors, spacing } from '@/styles/tokens';

/** Positioned in the top right corner of a scheme's card. */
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
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
