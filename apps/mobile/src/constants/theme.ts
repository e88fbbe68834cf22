import type { Palette } from '@ride/client/palette';

export { type Palette, palettes } from '@ride/client/palette';
export type Tone = keyof Palette;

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
  huge: { fontSize: 60, lineHeight: 72, fontFamily: fontFamilies.semibold },
  display: { fontSize: 36, lineHeight: 44, fontFamily: fontFamilies.semibold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.medium },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;
