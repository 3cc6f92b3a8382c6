import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '@/styles/layout';
import { colors, radius, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueLabel: string | null;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function SelectField({
  valueLabel,
  onPress,
  icon = 'chevron-down',
  isDisabled,
  ...field
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = valueLabel ?? t('common.choose');

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[layout.row, styles.box, field.error !== undefined && styles.invalid]}
      >
        <Text color={valueLabel === null ? colors.secondaryText : colors.text} style={layout.fill}>
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET_DP,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
});
