import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkTile } from '@/components/ui/LinkTile';
import { useIdentity } from '@/lib/session/useIdentity';
import { spacing } from '@/styles/tokens';

import { RECORD_ICONS } from '../recordIcons';

/** The window width that four labels need at the default font scale. */
const FOUR_COLUMN_WIDTH_DP = 320;

export interface AdminLink {
  name: keyof typeof RECORD_ICONS;
  path: string;
  isStateOnly?: boolean;
}

export function LinkGrid({ title, links }: { title: string; links: AdminLink[] }): ReactElement {
  const { t } = useTranslation();
  const { role } = useIdentity();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width >= FOUR_COLUMN_WIDTH_DP * fontScale ? '25%' : '50%';

  return (
    <Card title={title}>
      <View style={styles.grid}>
        {links
          .filter(({ isStateOnly }) => !isStateOnly || role === 'smd')
          .map(({ name, path }) => (
            <LinkTile
              key={name}
              icon={RECORD_ICONS[name]}
              label={t(`admin.links.${name}`)}
              path={path}
              style={{ width: cellWidth }}
            />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
});
