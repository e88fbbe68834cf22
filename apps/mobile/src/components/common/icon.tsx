import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import glyphs from '../../../assets/icon-glyphs.json';
import glyphFont from '../../../assets/icon-glyphs.ttf';

/** `npm run icons -- NAME` adds another of the Material Community Icons. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'icon-glyphs', glyphFont);
export const iconFont = Glyph.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'text' }: Props): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

/** An icon on a tinted disc, as at the start of a row. */
export function IconDisc({ name, size = 40, tone = 'goldText' }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = tone === 'danger' ? palette.dangerTint : palette.goldTint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
