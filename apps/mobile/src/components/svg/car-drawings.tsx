import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { vehiclePaint as paint } from './vehicle-paint';
import { ROAD_Y, Wheel } from './wheel';

const CAR_BODY =
  'M6 45c-2-1-3-4-2.5-8l1-6.5c.2-1.4 1.2-2 2.5-2.1l8-.6c6-5.5 13-10.3 25-10.3h8c9 0 15 4.5 22 10.3 9 .7 17 2.2 22 4.5 3.5 1.6 4.7 4.2 4.5 8-.1 3-1.5 5.2-4.5 5.2z';

function Sedan({ body, sill }: { body: string; sill: string }): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Ellipse cx={50} cy={ROAD_Y} rx={47} ry={2.4} fill={paint.shadow} />
      <Path d={CAR_BODY} fill={body} />
      <Path d="M3.6 39.5h92.9c0 3.5-1.5 5.5-4.5 5.5H6c-1.6-.8-2.5-2.8-2.4-5.5z" fill={sill} />
      <Path d="M21 28c5-4.5 11-7.5 19-7.5h8c7 0 12 3.5 17.5 8.5z" fill={paint.glass} />
      <Path d="M50 20.7l3.5.5-4.5 7.4h-4zM34 21l2.5-.3-4.5 7.5h-2.5z" fill={paint.glint} />
      <Path d="M42.5 20v9" stroke={body} strokeWidth={1.6} />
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
      <Path d="M60.5 26.8h3c1 0 1.5 2.7 0 2.7h-3z" fill={body} stroke={paint.outline} strokeWidth={0.6} />
      <Path d="M37 17.6l1-3h7l1 3z" fill={paint.gold} stroke={paint.outline} strokeWidth={0.7} />
      <Path d="M13.3 45a9.8 9.8 0 1 1 19.4 0zM67.3 45a9.8 9.8 0 1 1 19.4 0z" fill={paint.outline} />
      <Wheel x={23} r={8.2} />
      <Wheel x={77} r={8.2} />
    </G>
  );
}

export const Saloon = (): ReactElement => <Sedan body={paint.body} sill={paint.shade} />;
export const Premium = (): ReactElement => <Sedan body={paint.gold} sill={paint.goldShade} />;

const VAN_BODY =
  'M6 45c-2-.5-3-2.5-3-5.5L4.5 17c.3-4 2.5-6.5 7-6.5H62c5 0 8 1.5 11.5 5.5L83 27c5 1 9 2.2 11 4 2 1.8 2.7 5 2.5 9-.1 3-1.5 5-4.5 5z';

export function Van(): ReactElement {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Ellipse cx={50} cy={ROAD_Y} rx={47} ry={2.4} fill={paint.shadow} />
      <Path d={VAN_BODY} fill={paint.body} />
      <Path d="M3 39.5h93.5c0 3.5-1.5 5.5-4.5 5.5H6c-2-.5-3-2.5-3-5.5z" fill={paint.shade} />
      <Path d="M9 26l.7-9c.2-1.8 1-2.5 2.8-2.5H62c3.5 0 5.5 1 8 3.8l7.5 9z" fill={paint.glass} />
      <Path d="M63 14.5l3 .8-6 11.4h-4zM42 14.5h3l-6 12h-3z" fill={paint.glint} />
      <Path d="M29 14v13M53 14v13" stroke={paint.body} strokeWidth={2} />
      <Path d="M53 27.5V43M33 27.5v8" stroke={paint.metal} strokeWidth={0.5} />
      <Path d="M35 36.5h29" stroke={paint.gold} strokeWidth={2} />
      <Path d="M46.5 31H50M56 31h3.5" stroke={paint.metal} strokeWidth={1.1} />
      <Path
        d="M87 31l5.5 1.5c1.5.8 2.5 1.8 3 3.5l-6-1z"
        fill={paint.headlight}
        stroke={paint.goldShade}
        strokeWidth={0.5}
      />
      <Path d="M3.8 28H7v7H3.4z" fill={paint.tailLight} />
      <Path d={VAN_BODY} fill="none" stroke={paint.outline} strokeWidth={0.9} />
      <Path d="M46 10.5l1-3h7l1 3z" fill={paint.gold} stroke={paint.outline} strokeWidth={0.7} />
      <Path d="M13.3 45a9.8 9.8 0 1 1 19.4 0zM67.3 45a9.8 9.8 0 1 1 19.4 0z" fill={paint.outline} />
      <Wheel x={23} r={8.2} />
      <Wheel x={77} r={8.2} />
    </G>
  );
}
