import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import { colors, radius, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';
import { textVariants } from '@/styles/typography';

import { Field, type FieldProps } from './Field';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({ isInvalid, leading, trailing, onBlur, ...props }: InputProps): ReactElement {
  const { primary } = useTheme().colors;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && { borderColor: primary }, isInvalid && styles.invalid]}>
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <TextInput
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        cursorColor={primary}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  const lengthHint = props.maxLength && props.value ? `${props.value.length} / ${props.maxLength}` : undefined;
  return (
    <Field label={label} hint={lengthHint ?? hint} error={error}>
      <Input aria-label={label} isInvalid={error !== undefined} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: spacing.md },
  input: {
    ...textVariants.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_DP,
    padding: spacing.md,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
});
