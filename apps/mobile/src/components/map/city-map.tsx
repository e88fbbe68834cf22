import { mapColours } from '@ride/client/palette';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useScheme } from '@/hooks/use-palette';

import { AreaCircle } from './area-circle';
import { MapCredit } from './map-credit';
import { MapFallback } from './map-fallback';
import { MapMarker } from './map-marker';
import type { CityMapProps } from './map-props';
import { canDrawMap, MapSurface } from './map-surface';
import { NearbyMarkers } from './nearby-markers';
import { markerLayers, OwnDot, PIN_SIZE, StopPin } from './pins';
import { StillLine } from './route-strokes';
import type { MapSize } from './surface-props';
import { TrackedMarker } from './tracked-marker';
import { useCamera } from './use-camera';
import { WalkingLine } from './walking-line';

const NO_PADDING = { top: 0, bottom: 0 };

function DrawnMap(props: CityMapProps & { onFail(): void }): ReactElement {
  const { padding = NO_PADDING, interactive = true, ownPosition, lines, nearby, tracked, centrePin } = props;
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<MapSize>({ width, height });
  const camera = useCamera({ ...props, size, padding });
  const { ground } = mapColours[useScheme()];

  // A screen that is covered by another measures as nothing on the web.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: ground }]} onLayout={measure}>
      <MapSurface
        start={camera.start}
        size={size}
        padding={padding}
        interactive={interactive}
        pulseAt={props.pulseAt}
        onReady={camera.onReady}
        onFail={props.onFail}
        onGesture={camera.onGesture}
        onMoveStart={() => props.onMoveStart?.()}
        onRest={(centre) => props.onCentreChange?.(centre)}
      >
        {lines?.map((line, index) => (
          <StillLine key={index} {...line} />
        ))}
        {props.walks?.map((walk) => (
          <WalkingLine key={walk.end} walk={walk} ringAt={centrePin ? 'stopPoint' : 'place'} />
        ))}
        {props.areas?.map((area) => (
          <AreaCircle key={`${area.lat} ${area.lng} ${area.riders}`} area={area} />
        ))}
        {nearby && <NearbyMarkers vehicles={nearby} />}
        {ownPosition && (
          <MapMarker at={ownPosition} layer={markerLayers.own} testID="own-position">
            <OwnDot />
          </MapMarker>
        )}
        {tracked && <TrackedMarker {...tracked} onCourse={camera.onCourse} />}
        {(['pickup', 'dropoff'] as const).map((stop) => {
          const at = props[stop];
          return (
            at && (
              <MapMarker key={stop} at={at} standing layer={markerLayers.pin} testID={`${stop}-pin`}>
                <StopPin stop={stop} />
              </MapMarker>
            )
          );
        })}
      </MapSurface>
      {centrePin && (
        <View style={[styles.centre, padding]}>
          <StopPin stop={centrePin} />
        </View>
      )}
      <MapCredit bottom={padding.bottom} />
    </View>
  );
}

export function useMapAvailable(): boolean {
  return canDrawMap();
}

/** The map of every screen. It fills its parent, and shows positions as text where no map can be drawn. */
export function CityMap(props: CityMapProps): ReactElement {
  const scheme = useScheme();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed || !canDrawMap()) return <MapFallback {...props} />;
  // Neither map repaints its markers and strokes for a new theme, so it starts afresh.
  return <DrawnMap key={scheme} {...props} onFail={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  centre: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ translateY: -PIN_SIZE.height / 2 }],
    pointerEvents: 'none',
  },
});
