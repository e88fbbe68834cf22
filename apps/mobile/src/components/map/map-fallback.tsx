import type { LatLng } from '@ride/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { IconDisc } from '@/components/common/icon';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import type { CityMapProps, TrackedVehicle } from './map-props';
import { useTracking } from './use-tracking';

function coordinatesOf({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function Position({ label, text, testID }: { label: string; text: string; testID?: string }): ReactElement {
  return (
    <View accessible style={styles.position}>
      <AppText kind="small" tone="quiet">
        {label}
      </AppText>
      <AppText kind="small" weight="medium" testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

function TrackedPosition({ vehicleType, source }: TrackedVehicle): ReactElement | null {
  const words = useTranslation();
  const text = useTracking(source, ({ fix }) => fix && coordinatesOf(fix));
  return text ? (
    <Position label={words(`common.vehicle.${vehicleType}`)} text={text} testID="tracked-vehicle" />
  ) : null;
}

/** What the map would show, as text. */
export function MapFallback({
  padding,
  ownPosition,
  pickup,
  dropoff,
  nearby,
  tracked,
}: CityMapProps): ReactElement {
  const words = useTranslation();
  const { page } = usePalette();
  return (
    <View
      testID="map-stand-in"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: page, paddingTop: padding?.top, paddingBottom: padding?.bottom },
      ]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          {tracked && <TrackedPosition {...tracked} />}
          {ownPosition && <Position label={words('map.you')} text={coordinatesOf(ownPosition)} />}
          {pickup && <Position label={words('common.pickup')} text={coordinatesOf(pickup)} />}
          {dropoff && <Position label={words('common.dropoff')} text={coordinatesOf(dropoff)} />}
          {nearby && nearby.length > 0 && (
            <AppText kind="small" tone="quiet">
              {words('map.nearby', { count: nearby.length })}
            </AppText>
          )}
          {/* Last, so that a small screen shows the positions without scrolling. */}
          <View style={styles.reason}>
            <IconDisc name="map-outline" size={40} />
            <View style={styles.words}>
              <AppText kind="small" weight="medium">
                {words('map.unavailable')}
              </AppText>
              <AppText kind="caption" tone="quiet">
                {words('map.stillWorks')}
              </AppText>
            </View>
          </View>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { gap: space.xs },
  reason: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xs },
  words: { flex: 1 },
  position: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
