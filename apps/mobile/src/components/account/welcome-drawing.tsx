import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { usePalette } from '@/hooks/use-palette';

const skyline =
  'M0 190v-52h26v-20l16-14 16 14v34h14V96h34v56h12v-34h14V78l12-40 12 40v40h22v30h14v-62h38v46h12v-18l18-16 18 16v22h22v54z';
const windows = [80, 92, 204, 216].flatMap((x) =>
  [106, 122, 138].map((y) => ({ x: x + (x > 200 ? 4 : 0), y: y - (x > 200 ? 10 : 0) })),
);

/** A bike and a car on a gold road, before a town. */
export function WelcomeDrawing({ width }: { width: number }): ReactElement {
  const palette = usePalette();
  const unit = width / 320;
  return (
    <View aria-hidden style={{ width, height: 210 * unit }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 210">
        <Circle cx={216} cy={78} r={70} fill={palette.goldTint} />
        <Path d={skyline} fill={palette.hairline} />
        <G fill={palette.page}>
          {windows.map(({ x, y }) => (
            <Rect key={`${x} ${y}`} x={x} y={y} width={6} height={8} rx={1} />
          ))}
          <Circle cx={144} cy={92} r={5} />
        </G>
        <Path d="M8 192h304" stroke={palette.gold} strokeWidth={5} />
        <Circle cx={8} cy={192} r={7} fill={palette.success} />
        <Rect x={305} y={185} width={14} height={14} rx={3} fill={palette.danger} />
      </Svg>
      <View style={[styles.vehicles, { bottom: 14 * unit }]}>
        <VehicleSideView vehicleType="bike" width={104 * unit} />
        <VehicleSideView vehicleType="car" width={160 * unit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  vehicles: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
});
