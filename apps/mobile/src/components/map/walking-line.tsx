import { type ReactElement, useMemo } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import type { Walk } from '@/utils/walks';

import { MapMarker } from './map-marker';
import { MapStroke } from './map-stroke';
import { markerLayers } from './pins';

/** A dotted line, with a ring at the end that has no pin. */
export function WalkingLine({ walk, ringAt }: { walk: Walk; ringAt: 'place' | 'stopPoint' }): ReactElement {
  const palette = usePalette();
  const { place, stopPoint } = walk;
  const points = useMemo(() => [place, stopPoint], [place, stopPoint]);
  const colour = walk.end === 'pickup' ? palette.success : palette.danger;
  return (
    <>
      <MapStroke points={points} colour={colour} width={4} isDotted />
      <MapMarker at={walk[ringAt]} layer={markerLayers.tracked} testID={`${walk.end}-walk`}>
        <Svg width={14} height={14} aria-hidden>
          <Circle cx={7} cy={7} r={5} fill={palette.card} stroke={colour} strokeWidth={3} />
        </Svg>
      </MapMarker>
    </>
  );
}
