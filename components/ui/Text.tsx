import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { colors } from '@/styles/tokens';
import { MAX_FONT_SCALES, textVariants, type TextVariant } from '@/styles/typography';

/** Limits the font scale of every `Text` below it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the secondary text colour for captions, and to the main one otherwise. */
  color?: string;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const defaultColor = variant === 'caption' ? colors.secondaryText : colors.text;
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[textVariants[variant], { color: color ?? defaultColor, textAlign: align }, style]}
    />
  );
}
