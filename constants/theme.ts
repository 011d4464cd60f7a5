export const colors = {
  primary: '#035DF9',
  primaryTint: '#E8F0FF',
  primaryWash: '#F3F7FF',
  primaryText: '#0349C4',
  primaryBorder: '#C3D7FE',
  primaryMuted: '#D6E4FE',
  success: '#0B7A45',
  successTint: '#E7F8EF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutral: '#475569',
  neutralTint: '#EEF2F6',
  text: '#111827',
  textSecondary: '#5B6B82',
  onPrimary: '#FFFFFF',
  background: '#FFFFFF',
  surface: '#F8FAFC',
  searchField: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#8794A8',
  counter: '#D63900',
  black: '#000000',
  transparent: 'rgba(0, 0, 0, 0)',
  /** Starts a gradient to `background`; one from `transparent` passes through grey on a phone. */
  transparentBackground: 'rgba(255, 255, 255, 0)',
  /** Under text on a photo. */
  scrim: 'rgba(8, 15, 30, 0.85)',
  scrimLight: 'rgba(8, 15, 30, 0.45)',
  /** Decoration and inset panels on the primary colour. */
  highlightOnPrimary: 'rgba(255, 255, 255, 0.1)',
  shadeOnPrimary: 'rgba(0, 20, 80, 0.3)',
} as const;
export type ColorName = keyof typeof colors;

/** Fills for icon badges and charts, never for text. */
export const badgeColors = {
  blue: '#035DF9',
  green: '#15AB64',
  orange: '#F64200',
  pink: '#D946B8',
} as const;
export type BadgeColor = keyof typeof badgeColors;

/** A text colour and the tint that it is legible on. */
export const tones = {
  primary: { text: 'primaryText', background: colors.primaryTint },
  success: { text: 'success', background: colors.successTint },
  warning: { text: 'warning', background: colors.warningTint },
  danger: { text: 'danger', background: colors.dangerTint },
  neutral: { text: 'neutral', background: colors.neutralTint },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 48 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  price: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;

export const radii = {
  input: 12,
  card: 16,
  featured: 20,
  wallet: 24,
  sheet: 28,
  pill: 999,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const sizes = {
  button: 52,
  input: 50,
  touchTarget: 44,
  /** Room between the focused input and the keyboard, for the input's error message. */
  fieldClearance: 48,
  tabBar: 64,
  productRow: 104,
  featuredCardWidth: 164,
  featuredCardHeight: 214,
  hero: 320,
} as const;

export const shadows = {
  footer: '0 -4px 20px rgba(17, 24, 39, 0.08)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.16)',
  tabBar: '0 8px 20px rgba(3, 93, 249, 0.3)',
  raised: '0 1px 4px rgba(17, 24, 39, 0.14)',
} as const;
