import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';
import { colors, TOUCH_TARGET_DP } from '@/styles/tokens';

interface ItemHeaderProps {
  title: string;
  /** Left out when the item cannot be removed. */
  onRemove?: () => void;
  /** Further icon buttons. */
  children?: ReactNode;
}

/** Heads one item of a list inside a form, such as a rule or a question. */
export function ItemHeader({ title, onRemove, children }: ItemHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = useTheme().colors;

  return (
    <View style={styles.header}>
      <Text variant="label" color={primary} style={layout.fill}>
        {title}
      </Text>
      {children}
      {onRemove && (
        <IconButton icon="delete-outline" label={t('admin.form.removeItem', { item: title })} onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
