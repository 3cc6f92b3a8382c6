import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Role } from '@/domain/accounts/roles';

import { colors, tones } from './tokens';
import { fonts } from './typography';

function createTheme(primary: string, container: string): MD3Theme {
  const { surface } = colors;
  return {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      primary,
      onPrimary: colors.onPrimary,
      primaryContainer: container,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: container,
      onSecondaryContainer: primary,
      tertiary: tones.verified.text,
      onTertiary: colors.onPrimary,
      tertiaryContainer: tones.verified.background,
      onTertiaryContainer: tones.verified.text,
      error: colors.danger,
      onError: colors.onPrimary,
      errorContainer: tones.danger.background,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.background,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: tones.neutral.background,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: container,
      shadow: colors.text,
      scrim: colors.text,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

const citizenTheme = createTheme('#1F7A3A', '#E8F5E9');
const supervisorTheme = createTheme('#1565C0', '#E3F2FD');
const officerTheme = createTheme('#5226B8', '#EFE9FC');

export const themesByRole: Record<Role, MD3Theme> = {
  citizen: citizenTheme,
  supervisor: supervisorTheme,
  vdo: officerTheme,
  bdo: officerTheme,
  ceo: officerTheme,
  smd: officerTheme,
};
