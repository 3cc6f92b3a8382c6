export const colors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  border: '#E0E3E7',
  outline: '#B4BCC6',
  text: '#18212B',
  secondaryText: '#5A6470',
  onPrimary: '#FFFFFF',
  danger: '#B3261E',
  skeleton: '#E4E7EB',
  backdrop: 'rgba(24, 33, 43, 0.55)',
  viewfinder: '#20262E',
  star: '#B87400',
  chartTeal: '#00909E',
  chartAmber: '#E39A12',
  chartPink: '#D0457F',
  chartSlate: '#6B7A8C',
} as const;

export const tones = {
  pending: { text: '#7A4B00', background: '#FFF0CC' },
  neutral: { text: '#3F4A56', background: '#E9ECF0' },
  verified: { text: '#00626B', background: '#D9F3F5' },
  info: { text: '#0D4F9E', background: '#E3F2FD' },
  success: { text: '#17632E', background: '#DFF3E3' },
  warning: { text: '#9A3A00', background: '#FFE6D5' },
  danger: { text: colors.danger, background: '#FCE8E6' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, sheet: 24 } as const;

export const TOUCH_TARGET_DP = 48;

/** Bars and tabs have a fixed share of the screen, so their text grows less than the content's. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** For footers and banners, which do not scroll and must leave room for the content and the keyboard. */
export const MAX_FIXED_AREA_FONT_SCALE = 1.5;
