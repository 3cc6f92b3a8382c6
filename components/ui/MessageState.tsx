import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VillageScene } from '@/components/illustrations/VillageScene';
import { colors, spacing, type Tone } from '@/styles/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface MessageProps {
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a list that has no items with the village scene and what to do next. */
export function EmptyState({ icon, ...props }: MessageProps & { icon?: IconName }): ReactElement {
  const hasLargeText = useHasLargeText();
  const illustration = (
    <View>
      <View style={styles.scene}>
        <VillageScene />
      </View>
      {icon && (
        <View style={styles.badge}>
          <IconTile icon={icon} isFilled isRound />
        </View>
      )}
    </View>
  );
  return <MessageLayout {...props} illustration={!hasLargeText && illustration} />;
}

/** Reports an outcome, an error or a missing permission. */
export function MessageState({ icon, tone, ...props }: MessageProps & { icon: IconName; tone?: Tone }): ReactElement {
  return <MessageLayout {...props} illustration={<IconTile icon={icon} tone={tone} size={80} isRound />} />;
}

function MessageLayout({
  illustration,
  title,
  message,
  children,
}: MessageProps & { illustration: ReactNode }): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      {illustration}
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color={colors.secondaryText} align="center">
        {message}
      </Text>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  scene: { width: 176, height: 176, overflow: 'hidden', borderRadius: 88 },
  badge: { position: 'absolute', right: 0, bottom: 0 },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
