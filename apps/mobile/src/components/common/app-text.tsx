import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Tone, fontFamilies, typeScale } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  weight?: keyof typeof fontFamilies;
  centered?: boolean;
}

/** All text of the app. */
export function AppText({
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
      // As on a phone. In a browser, a double tap or a long press would otherwise select the screen.
      selectable={false}
      style={[
        typeScale[kind],
        { color: palette[tone] },
        weight && { fontFamily: fontFamilies[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
