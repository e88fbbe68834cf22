import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { vehiclePaint as paint } from './vehicle-paint';
import { ROAD_Y, Wheel } from './wheel';

export function Motorbike(): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Ellipse cx={50} cy={ROAD_Y} rx={39} ry={2.2} fill={paint.shadow} />
      <Wheel x={25} r={12} />
      <Wheel x={76} r={12} />
      <Path d="M25 40l19-2M31 25l11 13" stroke={paint.tyreEdge} strokeWidth={2.6} />
      <Path d="M40 26h22l-2 10-4 7H44l-3-5z" fill={paint.glass} stroke={paint.tyreEdge} strokeWidth={0.8} />
      <Path d="M51 30h7M50.5 32.5h7" stroke={paint.metal} strokeWidth={1} />
      <Circle cx={48} cy={37.5} r={3.2} fill={paint.metal} />
      <Path d="M60 30c3 6 0 14.5-6 14.5H40" stroke={paint.metal} strokeWidth={1.8} fill="none" />
      <Path d="M40 44.2L22 40" stroke={paint.outline} strokeWidth={4.8} />
      <Path d="M40 44.2L22 40" stroke={paint.shade} strokeWidth={3.4} />
      <Path d="M76 40L65 14" stroke={paint.metal} strokeWidth={2.4} />
      <Path d="M76 40l-4-9.5" stroke={paint.gold} strokeWidth={3} />
      <Path d="M65 14l-1-2.5-6-.8M63.5 11l-1-5" stroke={paint.tyreEdge} strokeWidth={1.7} fill="none" />
      <Ellipse cx={62} cy={5.5} rx={1.4} ry={2} fill={paint.tyreEdge} />
      <G stroke={paint.outline} strokeWidth={0.9}>
        <Path d="M66 30c5-5.5 14-5.5 19.5-.5-6-2.3-13-1.8-18.5 2z" fill={paint.body} />
        <Path d="M13 20l33 4 1 5-7 3.5c-6-4.5-15-7-25-8.5z" fill={paint.body} />
        <Path
          d="M16 19.5c.3-1.7 1.5-2.3 3.5-2.2 6 .2 10 1.2 13 2.7 4 1.5 9 1.5 13 .8l.5 3.9c-10 1.3-20-2.7-30-4.2z"
          fill={paint.glass}
          stroke={paint.tyreEdge}
        />
        <Path d="M44 22c3-5.5 11-8 18-5.5 2.5 1 3.5 3.5 3 6.5l-4 5-14.5 1z" fill={paint.gold} />
        <Path d="M66.5 14c4 .3 7 3 8 7l-4 3z" fill={paint.body} />
      </G>
      <Path d="M49.5 20.5c3-2.2 7-3 10.5-2" stroke={paint.headlight} strokeWidth={1.1} fill="none" />
      <Path d="M72.5 18.5l1.2 2.5-1.7 1.2" stroke={paint.gold} strokeWidth={1.4} fill="none" />
      <Path d="M13.2 20.8l1.3 2.4" stroke={paint.tailLight} strokeWidth={2} />
    </G>
  );
}

export function Scooter(): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Ellipse cx={50} cy={ROAD_Y} rx={35} ry={2.2} fill={paint.shadow} />
      <Wheel x={28} r={8.5} />
      <Wheel x={74} r={8.5} />
      <Path d="M74 43.5L66 13" stroke={paint.metal} strokeWidth={2.4} />
      <Path d="M65 11l-7-.5M63.5 10l-1-5" stroke={paint.tyreEdge} strokeWidth={1.7} fill="none" />
      <Ellipse cx={62} cy={4.5} rx={1.4} ry={2} fill={paint.tyreEdge} />
      <G stroke={paint.outline} strokeWidth={0.9}>
        <Path
          d="M15 41c1-9 6-15 15-15h16c-3 5-3 11 2 13h9c6-2 7-12 5-23l7-1c3 7 4 14 3 19l-8 10H42z"
          fill={paint.body}
        />
        <Path d="M18 41c1-6 6-10 13-10 6 0 9 5 10 12z" fill={paint.gold} />
        <Path d="M65 40c2-9 15-10 19-1-6-3-13-2-19 1z" fill={paint.gold} />
        <Path
          d="M23 23.5c0-2 1.5-3 4-3l18 1.5c3 .5 3 4 1 4H26c-2 0-3-1-3-2.5z"
          fill={paint.glass}
          stroke={paint.tyreEdge}
        />
        <Path d="M63 9.5c3-1.5 6-1 7.5 0v4.5l-7 1z" fill={paint.body} />
      </G>
      <Path d="M70.8 10v3.5" stroke={paint.gold} strokeWidth={1.6} />
      <Path d="M17.5 32l-1 2.5" stroke={paint.tailLight} strokeWidth={2} />
    </G>
  );
}
