import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMPLAINT_TYPES, type ComplaintType } from '@/domain/complaints/complaint';
import { colors, radius, spacing } from '@/styles/tokens';

import { TYPE_ICONS } from '../appearance';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface TypeTilesProps {
  value: ComplaintType | null;
  onChange: (type: ComplaintType) => void;
}

export function TypeTiles({ value, onChange }: TypeTilesProps): ReactElement {
  const { t } = useTranslation();
  const { primary, primaryContainer } = useTheme().colors;
  const width = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.33%';

  return (
    <View role="radiogroup" aria-label={t('filing.chooseType')} style={styles.grid}>
      {COMPLAINT_TYPES.map((type) => {
        const isSelected = type === value;
        return (
          <View key={type} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.tile, isSelected && { borderColor: primary, backgroundColor: primaryContainer }]}
            >
              <IconTile icon={TYPE_ICONS[type]} size={52} isFilled={isSelected} />
              <Text variant={isSelected ? 'captionLabel' : 'caption'} color={colors.text} align="center">
                {t(`complaintTypes.${type}`)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
});
