export const colors = {
  background: '#000000',
  surface: '#1A1A1A',
  surfaceRaised: '#262626',
  surfaceBorder: '#333333',
  text: '#FFFFFF',
  textSecondary: '#C4C4C4',
  textMuted: '#A0A0A0',
  textError: '#FCA5A5',

  card: '#FFFFFF',
  cardField: '#F1F5F9',
  cardOption: '#F8FAFC',
  cardDivider: '#E2E8F0',
  cardText: '#000000',
  cardTextSecondary: '#475569',
  cardTextError: '#DC2626',

  accent: '#FFD600',
  accentLight: '#FFE45C',
  accentDark: '#FFC400',
  selected: '#FFF9D6',
  destructive: '#DC2626',
  destructiveLight: '#FEE2E2',

  water: '#2563EB',
  waterMedium: '#60A5FA',
  waterLight: '#93C5FD',
  plant: '#22C55E',
  chartBar: '#CBD5E1',
  chartDeficit: '#FCA5A5',

  backdrop: 'rgba(0, 0, 0, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  rippleOnDark: 'rgba(255, 255, 255, 0.16)',
  rippleOnLight: 'rgba(0, 0, 0, 0.12)',
  transparent: 'transparent',
} as const;

/** The colours that depend on the background. `SurfaceContext` selects one set. */
export const surfaceColors = {
  dark: {
    primary: colors.text,
    secondary: colors.textSecondary,
    error: colors.textError,
    action: colors.accent,
    field: colors.card,
    focusRing: colors.accent,
    ripple: colors.rippleOnDark,
  },
  light: {
    primary: colors.cardText,
    secondary: colors.cardTextSecondary,
    error: colors.cardTextError,
    action: colors.water,
    field: colors.cardField,
    focusRing: colors.cardText,
    ripple: colors.rippleOnLight,
  },
} as const;

export type Surface = keyof typeof surfaceColors;

export const headColors = {
  static: '#1E3A8A',
  drawdown: colors.waterMedium,
  outlet: colors.water,
  friction: '#F59E0B',
  minorLoss: '#92400E',
} as const;

export const badgeColors = {
  accent: { background: colors.accent, text: colors.cardText },
  neutral: { background: colors.cardDivider, text: colors.cardTextSecondary },
  success: { background: '#D1FAE5', text: '#065F46' },
  warning: { background: '#FEF3C7', text: '#92400E' },
  error: { background: colors.destructiveLight, text: '#991B1B' },
} as const;

export const alertColors = {
  info: { background: '#1E3A8A', text: '#BFDBFE' },
  warning: { background: '#78350F', text: '#FDE68A' },
  error: { background: '#7F1D1D', text: '#FECACA' },
} as const;

export type AlertSeverity = keyof typeof alertColors;

/** One family per weight: on Android, `fontWeight` on a loaded family falls back to the system font. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  header: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  help: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export const radii = { inner: 8, control: 12, large: 16, round: 999 } as const;

export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24 } as const;

export const sizes = {
  control: 52,
  touchTarget: 48,
  icon: 20,
  iconLarge: 24,
  rule: 2,
  maxContentWidth: 600,
} as const;

export const MOTION_DURATION_MS = 200;
