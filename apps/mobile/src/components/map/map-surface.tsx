import { mapColours } from '@ride/client/palette';
import { Fragment, type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { buildSettings } from '@/constants/build-settings';
import { useScheme } from '@/hooks/use-palette';

import { offsetOnScreen, zoomAcross } from './framing';
import { googleStyle, toCamera } from './google-map';
import { PULSE_SIZE, PulseRings } from './pulse-rings';
import type { SurfaceProps, Viewpoint } from './surface-props';

/** Google's logo has the corner. */
export const CREDIT_INSET = 80;

/** Mounting Google's map without a key crashes Android. */
export function canDrawMap(): boolean {
  return buildSettings.hasMapsKey === true;
}

export function MapSurface(props: SurfaceProps): ReactElement {
  const { start, size, padding, interactive, pulseAt, onReady, onGesture, onRest, children } = props;
  const colours = mapColours[useScheme()];
  const style = useMemo(() => googleStyle(colours), [colours]);
  const map = useRef<MapView>(null);
  const [timesReady, setTimesReady] = useState(0);
  const [shown, setShown] = useState(start);

  const viewpointOf = ({ latitude, longitude, longitudeDelta }: Region): Viewpoint => ({
    centre: { lat: latitude, lng: longitude },
    zoom: zoomAcross(longitudeDelta, size.width),
  });
  const becomeReady = (): void => {
    setTimesReady((times) => times + 1);
    onReady({
      moveTo(viewpoint, duration) {
        if (duration > 0) map.current?.animateCamera(toCamera(viewpoint), { duration });
        else map.current?.setCamera(toCamera(viewpoint));
      },
    });
  };
  // A marker is a still picture on Android, so the rings lie over the map and follow it.
  const pulse = pulseAt && offsetOnScreen(pulseAt, shown);

  return (
    <>
      <MapView
        ref={map}
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={style}
        loadingBackgroundColor={colours.ground}
        initialCamera={toCamera(start)}
        // Android has no map to pad before it is ready.
        mapPadding={timesReady > 0 ? { ...padding, left: 0, right: 0 } : undefined}
        paddingAdjustmentBehavior="never"
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={becomeReady}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture) onGesture();
          props.onMoveStart();
        }}
        onRegionChange={pulseAt ? (region) => setShown(viewpointOf(region)) : undefined}
        onRegionChangeComplete={(region) => {
          setShown(viewpointOf(region));
          onRest(viewpointOf(region).centre);
        }}
      >
        {/* Android makes its map anew after another screen covered it, and gives each line its first points again. */}
        <Fragment key={Math.max(1, timesReady)}>{children}</Fragment>
      </MapView>
      {pulse && (
        <View
          style={[
            styles.pulse,
            {
              left: (size.width - PULSE_SIZE) / 2 + pulse.x,
              top: (size.height + padding.top - padding.bottom - PULSE_SIZE) / 2 + pulse.y,
            },
          ]}
        >
          <PulseRings />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', pointerEvents: 'none' },
});
