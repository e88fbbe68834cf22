import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

export const markerLayers = { pulse: 1, nearby: 2, own: 3, tracked: 4, pin: 5 };
export const PIN_SIZE = { width: 32, height: 42 };
const OWN_BLUE = '#2F7BE5';

/** The pickup holds a dot and the drop-off a square, so that colour is not all that tells them apart. */
export function StopPin({ stop }: { stop: 'pickup' | 'dropoff' }): ReactElement {
  const palette = usePalette();
  const fill = stop === 'pickup' ? palette.success : palette.danger;
  return (
    <Svg {...PIN_SIZE} viewBox="0 0 32 42" aria-hidden>
      <Ellipse cx={16} cy={40} rx={5} ry={2} fill={palette.scrim} opacity={0.5} />
      <Path
        d="M16 40.5C13 34 3 26 3 15a13 13 0 0 1 26 0c0 11-10 19-13 25.5z"
        fill={fill}
        stroke={palette.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {stop === 'pickup' ? (
        <Circle cx={16} cy={15} r={5} fill={palette.card} />
      ) : (
        <Rect x={11.5} y={10.5} width={9} height={9} rx={1.5} fill={palette.card} />
      )}
    </Svg>
  );
}

export function OwnDot(): ReactElement {
  return (
    <Svg width={40} height={40} aria-hidden>
      <Circle cx={20} cy={20} r={20} fill={OWN_BLUE} opacity={0.16} />
      <Circle cx={20} cy={20} r={8} fill={OWN_BLUE} stroke="#FFFFFF" strokeWidth={3} />
    </Svg>
  );
}
