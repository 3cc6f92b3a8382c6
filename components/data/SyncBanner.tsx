import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useFormat } from '@/lib/i18n/useFormat';
import { useUnsentCounts } from '@/lib/queue/useUnsentCounts';
import { layout } from '@/styles/layout';
import { MAX_FIXED_AREA_FONT_SCALE, spacing, tones, TOUCH_TARGET_DP } from '@/styles/tokens';

/** Says when the screen's data is not current or work is unsent, and leads to the Uploads screen. */
export function SyncBanner({ query }: { query: CachedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const { delayedCount, failedCount } = useUnsentCounts();
  const isStale = query.status === 'offline' || query.status === 'error';

  const lines: string[] = [];
  if (isStale && query.updatedAt) {
    const time = formatRecentTime(query.updatedAt);
    lines.push(query.status === 'offline' ? t('sync.offlineSince', { time }) : t('sync.staleSince', { time }));
  }
  if (delayedCount > 0) lines.push(t('sync.waiting', { count: delayedCount }));

  return (
    <>
      {lines.length > 0 && (
        <BannerRow
          tone="pending"
          icon={isStale ? 'cloud-off-outline' : 'cloud-upload-outline'}
          text={lines.join('\n')}
        />
      )}
      {failedCount > 0 && (
        <BannerRow tone="danger" icon="alert-circle-outline" text={t('sync.failed', { count: failedCount })} />
      )}
    </>
  );
}

function BannerRow({ tone, icon, text }: StatusAppearance & { text: string }): ReactElement {
  const { text: color, background } = tones[tone];
  return (
    <Touchable
      aria-live="polite"
      onPress={() => router.navigate('/uploads')}
      style={[layout.row, styles.banner, { backgroundColor: background }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE} style={layout.fill}>
        {text}
      </Text>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET_DP, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
