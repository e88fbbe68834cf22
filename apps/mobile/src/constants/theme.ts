const light = {
  page: '#F7F7F7',
  card: '#FFFFFF',
  hairline: '#E5E7EB',
  /** The edge of a field, which must stand out more than a hairline. */
  outline: '#8A8F98',
  text: '#212121',
  quiet: '#666666',
  gold: '#C29D59',
  onGold: '#1A1A1A',
  goldTint: 'rgba(194, 157, 89, 0.15)',
  goldText: '#7F6128',
  success: '#2E7D32',
  successTint: 'rgba(46, 125, 50, 0.07)',
  danger: '#C62828',
  dangerTint: 'rgba(198, 40, 40, 0.08)',
  /** Text on a fill of `danger`, `success` or `text`. */
  inverse: '#FFFFFF',
  scrim: 'rgba(9, 17, 28, 0.55)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#09111C',
  card: '#0E1B2B',
  hairline: '#30363D',
  outline: '#66717F',
  text: '#FFFFFF',
  quiet: '#B0B0B0',
  goldText: '#C29D59',
  success: '#66BB6A',
  successTint: 'rgba(102, 187, 106, 0.12)',
  danger: '#EF5350',
  dangerTint: 'rgba(239, 83, 80, 0.08)',
  inverse: '#09111C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 } as const;
export const radius = { tile: 12, option: 16, card: 24, panel: 28, pill: 999 } as const;
export const softShadow = { boxShadow: '0 4px 16px rgba(9, 17, 28, 0.14)' } as const;
export const pressedStyle = { opacity: 0.65 } as const;
export const touchSize = 44;
/** On a wide window the app sits in a column of this width. */
export const columnWidth = 440;

export const fontFamilies = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export const typeScale = {
  display: { fontSize: 36, lineHeight: 44, fontFamily: fontFamilies.semibold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.medium },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;
