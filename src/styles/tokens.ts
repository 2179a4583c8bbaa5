// The console imports this module, so it must not import React Native.

export const colors = {
  canvas: '#050608',
  surface: '#0B0E15',
  raised: '#131824',
  overlay: '#1B2233',
  backdrop: 'rgba(0, 0, 0, 0.72)',

  borderSubtle: '#1F2433',
  borderStrong: '#2A3142',
  borderInput: '#646C86',

  textPrimary: '#F4F6FF',
  textSecondary: '#C5CADB',
  textMuted: '#9096AB',
  /** Light text does not reach 4.5:1 on a solid accent or status colour. */
  textOnSolid: '#0B0E15',

  accent: '#A78BFA',
  accentPressed: '#9775FA',
  accentTint: '#1A1625',
  profit: '#2FD575',
  profitTint: '#102820',
  loss: '#FF5C7A',
  lossTint: '#2C151D',
  warning: '#F6C94C',
  warningTint: '#2A210F',
  info: '#4CC3FF',
  infoTint: '#102431',
} as const;

/** Each foreground colour with the background on which it keeps its contrast. */
export const tones = {
  neutral: { color: colors.textMuted, tint: colors.raised },
  accent: { color: colors.accent, tint: colors.accentTint },
  profit: { color: colors.profit, tint: colors.profitTint },
  loss: { color: colors.loss, tint: colors.lossTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  info: { color: colors.info, tint: colors.infoTint },
} as const;

export type Tone = keyof typeof tones;
export type StatusTone = Exclude<Tone, 'neutral' | 'accent'>;

/** Gold, silver and bronze. */
export const medalColors = ['#F6C94C', '#C5CADB', '#D9935B'] as const;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radii = { xs: 4, sm: 6, md: 8, lg: 12, xl: 16, sheet: 24, pill: 999 } as const;

export const fontSizes = { xs: 12, sm: 14, md: 16, lg: 18, xl: 24, xxl: 32 } as const;

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_600SemiBold',
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

/** Milliseconds. Reanimated skips these animations when the system asks for reduced motion. */
export const motionDurations = { fast: 150, normal: 260, slow: 500, pulse: 900 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const PRESSED_OPACITY = 0.6;
