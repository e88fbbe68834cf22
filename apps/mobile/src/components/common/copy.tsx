import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Tone, typefaces, typeScale } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  weight?: keyof typeof typefaces;
  centered?: boolean;
}

/** All text of the app. */
export function Copy({
  kind = 'body',
  tone = 'text',
  weight,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typeScale[kind],
        { color: palette[tone] },
        weight && { fontFamily: typefaces[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
