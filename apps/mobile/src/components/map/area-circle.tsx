import { type LatLng, limits, shifted, type UnservedArea } from '@ride/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { MapMarker } from './map-marker';
import { MapStroke } from './map-stroke';
import { markerLayers } from './pins';

const RADIUS_M = limits.unservedAreaM / 2;

/** A closed line around an area. */
export function outlineOf(centre: LatLng, sides = 48): LatLng[] {
  return Array.from({ length: sides + 1 }, (_, side) => {
    const angle = (2 * Math.PI * side) / sides;
    return shifted(centre, RADIUS_M * Math.cos(angle), RADIUS_M * Math.sin(angle));
  });
}

/** Drawn to scale and with no pin, so that nobody takes its centre for an address. */
export const AreaCircle = memo(function AreaCircle({ area }: { area: UnservedArea }): ReactElement {
  const { gold } = usePalette();
  return (
    <>
      <MapStroke points={outlineOf(area)} colour={gold} width={3} />
      <MapMarker at={area} layer={markerLayers.pulse} testID="unserved-area">
        <View aria-hidden style={[styles.count, { backgroundColor: gold }]}>
          <Icon name="hail" size={16} tone="onGold" />
          <AppText kind="small" weight="semibold" tone="onGold">
            {area.riders}
          </AppText>
        </View>
      </MapMarker>
    </>
  );
});

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
