import type { VehicleType } from '@ride/contract';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { vehiclePaint as paint } from './vehicle-paint';

function CarFromAbove(): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Rect x={12.5} y={2.5} width={23} height={44} rx={9} fill={paint.shadow} />
      <Path d="M15 17.5l-2.6 1.2M33 17.5l2.6 1.2" stroke={paint.outline} strokeWidth={2} />
      <Path
        d="M24 4c6 0 9.3 2 9.3 7.5V38c0 4.5-2.8 6-9.3 6s-9.3-1.5-9.3-6V11.5C14.7 6 18 4 24 4z"
        fill={paint.body}
        stroke={paint.outline}
        strokeWidth={1.1}
      />
      <Path d="M16.5 16c4.5-2.7 10.5-2.7 15 0l-.3 21.5c-4 2.6-10.4 2.6-14.4 0z" fill={paint.glass} />
      <Path d="M18.3 21c3.5-1 7.9-1 11.4 0v12.8c-3.5.8-7.9.8-11.4 0z" fill={paint.body} />
      <Path
        d="M16.5 16l1.8 5M31.5 16l-1.8 5M16.8 37.5l1.5-3.7M31.2 37.5l-1.5-3.7"
        stroke={paint.body}
        strokeWidth={0.8}
      />
      <Rect x={20.5} y={24.5} width={7} height={3} rx={1.2} fill={paint.gold} />
      <Path d="M20 7l-.8 5.5M28 7l.8 5.5" stroke={paint.shade} strokeWidth={0.9} />
      <Path d="M16.4 8.2l2.2-2M31.6 8.2l-2.2-2" stroke={paint.gold} strokeWidth={1.5} />
      <Path d="M16.8 41.2l3 1.2M31.2 41.2l-3 1.2" stroke={paint.tailLight} strokeWidth={1.5} />
    </G>
  );
}

function BikeFromAbove(): ReactElement {
  return (
    <G stroke={paint.outline} strokeWidth={1} strokeLinejoin="round" strokeLinecap="round">
      <Ellipse cx={24} cy={24.5} rx={8.5} ry={21} fill={paint.shadow} stroke="none" />
      <Rect
        x={22.2}
        y={4.5}
        width={3.6}
        height={39}
        rx={1.8}
        fill={paint.tyre}
        stroke={paint.tyreEdge}
        strokeWidth={0.7}
      />
      <Path
        d="M24 8.5c3 0 4.5 3 4.5 7v16c0 4-1.5 8.5-4.5 8.5s-4.5-4.5-4.5-8.5v-16c0-4 1.5-7 4.5-7z"
        fill={paint.body}
      />
      <Path d="M22.4 10.8h3.2" stroke={paint.gold} strokeWidth={1.6} />
      <Path d="M22.7 38.4h2.6" stroke={paint.tailLight} strokeWidth={1.6} />
      <Rect x={21.4} y={26} width={5.2} height={10} rx={2.5} fill={paint.glass} stroke="none" />
      <Path d="M14.5 16.2L24 14l9.5 2.2" fill="none" strokeWidth={1.9} />
      <Path
        d="M15 16.5l2.6-.4 1.9 5.4h9l1.9-5.4 2.6.4-.8 8c-.4 3.7-4.2 5-8.2 5s-7.8-1.3-8.2-5z"
        fill={paint.gold}
      />
      <Circle cx={24} cy={22.6} r={4.2} fill={paint.body} />
      <Path d="M21.5 20.6c1.4-1.4 3.6-1.4 5 0" fill="none" stroke={paint.glass} strokeWidth={1.6} />
    </G>
  );
}

interface Props {
  vehicleType: VehicleType;
  size?: number;
}

/** Points north. */
export const VehicleTopView = memo(function VehicleTopView({ vehicleType, size = 48 }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {vehicleType === 'car' ? <CarFromAbove /> : <BikeFromAbove />}
    </Svg>
  );
});
