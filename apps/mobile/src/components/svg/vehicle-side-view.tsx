import type { VehicleType } from '@ride/contract';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { vehiclePaint as paint } from './vehicle-paint';

const ROAD_Y = 52;

function Wheel({ x, r }: { x: number; r: number }): ReactElement {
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

const CAR_BODY =
  'M6 45c-2-1-3-4-2.5-8l1-6.5c.2-1.4 1.2-2 2.5-2.1l8-.6c6-5.5 13-10.3 25-10.3h8c9 0 15 4.5 22 10.3 9 .7 17 2.2 22 4.5 3.5 1.6 4.7 4.2 4.5 8-.1 3-1.5 5.2-4.5 5.2z';

function CarFromSide(): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Ellipse cx={50} cy={ROAD_Y} rx={47} ry={2.4} fill={paint.shadow} />
      <Path d={CAR_BODY} fill={paint.body} />
      <Path d="M3.6 39.5h92.9c0 3.5-1.5 5.5-4.5 5.5H6c-1.6-.8-2.5-2.8-2.4-5.5z" fill={paint.shade} />
      <Path d="M21 28c5-4.5 11-7.5 19-7.5h8c7 0 12 3.5 17.5 8.5z" fill={paint.glass} />
      <Path d="M50 20.7l3.5.5-4.5 7.4h-4zM34 21l2.5-.3-4.5 7.5h-2.5z" fill={paint.glint} />
      <Path d="M42.5 20v9" stroke={paint.body} strokeWidth={1.6} />
      <Path d="M42.5 29.5V43M66 30.5c.8 4 .6 8-.5 12" stroke={paint.metal} strokeWidth={0.5} fill="none" />
      <Path d="M35 36.5h29" stroke={paint.gold} strokeWidth={2} />
      <Path d="M45.5 32h3.5M25.5 31.4H29" stroke={paint.metal} strokeWidth={1.1} />
      <Path
        d="M87 33l5.5 1.2c1.5.8 2.5 1.8 3 3l-6-.8z"
        fill={paint.headlight}
        stroke={paint.goldShade}
        strokeWidth={0.5}
      />
      <Path d="M4.5 31h6l-1.5 3H4z" fill={paint.tailLight} />
      <Path d={CAR_BODY} fill="none" stroke={paint.outline} strokeWidth={0.9} />
      <Path
        d="M60.5 26.8h3c1 0 1.5 2.7 0 2.7h-3z"
        fill={paint.body}
        stroke={paint.outline}
        strokeWidth={0.6}
      />
      <Path d="M37 17.6l1-3h7l1 3z" fill={paint.gold} stroke={paint.outline} strokeWidth={0.7} />
      <Path d="M13.3 45a9.8 9.8 0 1 1 19.4 0zM67.3 45a9.8 9.8 0 1 1 19.4 0z" fill={paint.outline} />
      <Wheel x={23} r={8.2} />
      <Wheel x={77} r={8.2} />
    </G>
  );
}

function BikeFromSide(): ReactElement {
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

interface Props {
  vehicleType: VehicleType;
  width?: number;
}

export function VehicleSideView({ vehicleType, width = 80 }: Props): ReactElement {
  return (
    <Svg width={width} height={width * 0.6} viewBox="0 0 100 60" aria-hidden>
      {vehicleType === 'car' ? <CarFromSide /> : <BikeFromSide />}
    </Svg>
  );
}
