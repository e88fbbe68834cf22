import { palettes } from '@/constants/theme';

/** Pearl bodies with dark outlines and glass read on both the light and the dark theme. */
export const vehiclePaint = {
  body: '#FAFBFC',
  shade: '#D5DAE1',
  outline: '#1C2735',
  glass: '#26364A',
  glint: '#4A607C',
  tyre: '#141A22',
  tyreEdge: '#4B5666',
  metal: '#9AA4B1',
  gold: palettes.light.gold,
  goldShade: '#9C7A3C',
  headlight: '#FFE9B0',
  tailLight: '#D8453F',
  shadow: 'rgba(9, 17, 28, 0.16)',
} as const;
