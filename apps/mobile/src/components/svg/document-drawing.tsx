import type { PhotoKind } from '@ride/contract';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

/** A sketch of what a photo should show, four wide by three high. */
export function DocumentDrawing({ kind, width }: { kind: PhotoKind; width: number }): ReactElement {
  const { card, gold, goldTint, outline } = usePalette();
  const sheet = { fill: card, stroke: gold, strokeWidth: 1.5 };
  const print = { stroke: outline, strokeWidth: 2.5, strokeLinecap: 'round', opacity: 0.5 } as const;
  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 96 72">
      {kind === 'licence' && (
        <>
          <Rect x={10} y={12} width={76} height={48} rx={6} {...sheet} />
          <Rect x={17} y={21} width={24} height={30} rx={3} fill={goldTint} />
          <Circle cx={29} cy={33} r={5} fill={gold} />
          <Path d="M20 51a9 10 0 0 1 18 0z" fill={gold} />
          <Path d="M49 24h22M49 31h28M49 38h16" {...print} />
          <Rect x={47} y={44} width={32} height={7} rx={3.5} fill={gold} />
        </>
      )}
      {kind === 'registration' && (
        <>
          <Rect x={26} y={8} width={44} height={56} rx={5} {...sheet} />
          <Rect x={33} y={16} width={30} height={10} rx={2} fill={gold} />
          <Path d="M34 34h28M34 41h22M34 48h12M34 55h10" {...print} />
          <Circle cx={58} cy={53} r={5} fill={goldTint} stroke={gold} />
        </>
      )}
      {kind === 'selfie' && (
        <>
          <Path
            d="M22 22v-7a5 5 0 0 1 5-5h7M62 10h7a5 5 0 0 1 5 5v7M74 50v7a5 5 0 0 1-5 5h-7M34 62h-7a5 5 0 0 1-5-5v-7"
            {...sheet}
            fill="none"
            strokeLinecap="round"
          />
          <Circle cx={48} cy={29} r={10} fill={gold} />
          <Path d="M31 56a17 14 0 0 1 34 0z" fill={gold} />
        </>
      )}
    </Svg>
  );
}
