export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = {
  appointmentBlock: 8,
  field: 14,
  banner: 16,
  bubble: 18,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 37, fontWeight: '800', letterSpacing: -0.6 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  titleLarge: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  titleSmall: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  bodySmall: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export const FONT_SCALE = {
  /** Above this, rows stack. Text in bars, which cannot stack, stops growing here. */
  MAX_COMPACT: 1.4,
  MAX: 2,
} as const;

export const SHADOWS = {
  card: '0 4px 14px #1118270D',
  darkCard: '0 0 0 1px #FFFFFF0D',
  popover: '0 8px 28px #1118272B',
  sheet: '0 -8px 30px #1118271F',
  drag: '0 16px 32px #11182747',
  button: '0 4px 12px #2563EB38',
} as const;

export const MOTION = {
  CONTROL_MS: 150,
  SKELETON_DELAY_MS: 150,
  SKELETON_PERIOD_MS: 1200,
  SHEET_ENTER_MS: 280,
  SHEET_EXIT_MS: 200,
} as const;

export const MIN_TOUCH_TARGET = 44;
