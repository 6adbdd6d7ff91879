/** One palette, for sunlight. The native projects keep it when the system is dark. */
export const colors = {
  page: '#F5F3F0',
  card: '#FFFFFF',
  text: '#1C1917',
  muted: '#57534E',
  border: '#8A847E',
  divider: '#E4E0DB',
  action: '#C2410C',
  actionText: '#9A3412',
  actionTint: '#FBEDE6',
  bar: '#292524',
  onDark: '#FFFFFF',
  onDarkMuted: '#D6D3D1',
  onDarkAccent: '#FDBA74',
  error: '#B91C1C',
  errorTint: '#FDECEC',
} as const;

export type ColorName = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 12, card: 16, pill: 24 } as const;

export const size = {
  /** The smallest touch target. */
  touch: 48,
  stepper: 56,
  /** On a tablet, content keeps to a column this wide. */
  column: 640,
} as const;

/** File names on Android, and PostScript names on iOS. */
export const fonts = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' } as const;

export const typeScale = {
  answer: { fontFamily: fonts.strong, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.strong, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: fonts.strong, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
} as const;

/** Text follows the system size up to 200%; in fixed bars and narrow fields, up to 130%. */
export const maxFontScale = { content: 2, compact: 1.3 } as const;
