import './maplibre.css';

import { cityMapStyle } from '@ride/client/map-style';
import type { Map as MapLibreMap, MapLibreEvent } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { serverAddress } from '@/constants/server-address';
import { space, fontFamilies } from '@/constants/theme';
import { useScheme } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import { ZOOM_RANGE } from './framing';
import { MapMarker } from './map-marker';
import { type LoadedMap, MapLibreContext } from './maplibre-context';
import { markerLayers } from './pins';
import { PulseRings } from './pulse-rings';
import type { SurfaceProps, Viewpoint } from './surface-props';

export const CREDIT_INSET = space.md;

let hasWebGl: boolean | undefined;

export function canDrawMap(): boolean {
  if (hasWebGl === undefined) {
    const context = document.createElement('canvas').getContext('webgl2');
    context?.getExtension('WEBGL_lose_context')?.loseContext();
    hasWebGl = context !== null;
  }
  return hasWebGl;
}

export function MapSurface(props: SurfaceProps): ReactElement {
  const { start, padding, interactive, pulseAt, children } = props;
  const scheme = useScheme();
  const words = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<LoadedMap | null>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const latest = useEffectEvent(() => ({ ...props, scheme, title: words('map.label') }));

  useEffect(() => {
    let map: MapLibreMap | undefined;
    let isRemoved = false;

    const open = async (): Promise<void> => {
      // MapLibre is as large as the rest of the app, so it loads when a map is first shown.
      const { Map, Marker } = await import('maplibre-gl');
      if (isRemoved || !container.current) return;
      const opened = (map = new Map({
        container: container.current,
        style: cityMapStyle({ origin: serverAddress, scheme: latest().scheme, font: fontFamilies.medium }),
        center: start.centre,
        zoom: start.zoom,
        minZoom: ZOOM_RANGE.least,
        maxZoom: ZOOM_RANGE.most,
        maxPitch: 0,
        interactive,
        dragRotate: false,
        attributionControl: false,
        locale: { 'Map.Title': latest().title },
      }));
      opened.touchZoomRotate.disableRotation();
      opened.keyboard.disableRotation();
      const moveTo = ({ centre, zoom }: Viewpoint, duration: number): void => {
        opened.easeTo({ center: centre, zoom, duration, padding: latest().padding });
      };
      const onGestureStart = ({ originalEvent }: MapLibreEvent<unknown>): void => {
        if (originalEvent) latest().onGesture();
      };

      opened.on('movestart', onGestureStart);
      opened.on('movestart', () => latest().onMoveStart());
      opened.on('wheel', onGestureStart);
      opened.on('moveend', () => {
        const { size, padding: covered, onRest } = latest();
        const { lat, lng } = opened.unproject([
          size.width / 2,
          (size.height + covered.top - covered.bottom) / 2,
        ]);
        onRest({ lat, lng });
      });
      // Without a network tiles fail, and the map keeps what it has. That is no fault to report.
      opened.on('error', () => undefined);
      opened.once('load', () => setIsDrawn(true));
      opened.once('style.load', () => {
        setLoaded({ map: opened, Marker, isRemoved: () => isRemoved });
        latest().onReady({ moveTo });
      });
    };
    open().catch(() => latest().onFail());

    return () => {
      isRemoved = true;
      map?.remove();
    };
  }, [start, interactive]);

  // Keeps the chosen point under the centre pin when the panel changes height.
  useEffect(() => {
    if (loaded && !loaded.map.isMoving())
      loaded.map.easeTo({ padding: { top: padding.top, bottom: padding.bottom }, duration: 200 });
  }, [loaded, padding.top, padding.bottom]);

  return (
    <div ref={container} data-testid="city-map" data-ready={isDrawn} style={fill}>
      {loaded && (
        <MapLibreContext value={loaded}>
          {pulseAt && (
            <MapMarker at={pulseAt} layer={markerLayers.pulse}>
              <PulseRings />
            </MapMarker>
          )}
          {children}
        </MapLibreContext>
      )}
    </div>
  );
}

// Isolated, so that the markers' order among themselves doesn't lift them over the panel.
const fill = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;
