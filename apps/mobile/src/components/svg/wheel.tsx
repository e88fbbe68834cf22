import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { vehiclePaint as paint } from './vehicle-paint';

export const ROAD_Y = 52;

export function Wheel({ x, r }: { x: number; r: number }): ReactElement {
  const y = ROAD_Y - r;
  const spokes = [0, 72, 144, 216, 288].map((degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return `M${x} ${y}l${(Math.sin(angle) * r * 0.6).toFixed(2)} ${(-Math.cos(angle) * r * 0.6).toFixed(2)}`;
  });
  return (
    <G>
      <Circle cx={x} cy={y} r={r} fill={paint.tyre} stroke={paint.tyreEdge} strokeWidth={0.7} />
      <Circle cx={x} cy={y} r={r * 0.62} fill={paint.glass} stroke={paint.shade} strokeWidth={1.1} />
      <Path d={spokes.join('')} stroke={paint.shade} strokeWidth={1.2} />
      <Circle cx={x} cy={y} r={1.5} fill={paint.gold} />
    </G>
  );
}
