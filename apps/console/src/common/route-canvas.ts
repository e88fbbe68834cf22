import 'maplibre-gl/dist/maplibre-gl.css';

import { cityMapStyle } from '@ride/client/map-style';
import { decodeLine } from '@ride/contract';
import { type GeoJSONSource, LngLatBounds, Map as MapLibreMap, Marker } from 'maplibre-gl';

import { messages } from '../locales';
import type { RouteMapProps } from './route-map';

export interface RouteCanvas {
  show(drawing: RouteMapProps): void;
  close(): void;
}

const PINS = ['pickup', 'dropoff', 'position'] as const;

function createPin(name: string): Marker {
  const element = document.createElement('div');
  element.className = `route-pin route-pin-${name}`;
  element.setAttribute('aria-hidden', 'true');
  return new Marker({ element });
}

/** Throws in a browser without WebGL. */
export function openRouteCanvas(container: HTMLElement): RouteCanvas {
  const prefersDark = matchMedia('(prefers-color-scheme: dark)');
  const currentStyle = (): ReturnType<typeof cityMapStyle> =>
    cityMapStyle({ origin: location.origin, scheme: prefersDark.matches ? 'dark' : 'light', font: 'Outfit' });
  const map = new MapLibreMap({
    container,
    style: currentStyle(),
    maxPitch: 0,
    dragRotate: false,
    attributionControl: { compact: false },
    locale: { 'Map.Title': messages.mapLabel },
  });
  const pins = PINS.map((name) => ({ name, marker: createPin(name) }));
  let drawing: RouteMapProps = {};
  let isFramed = false;
  let isFollowing = true;

  function draw(): void {
    const line = decodeLine(drawing.polyline ?? '');
    const coordinates = line.length > 1 ? [line.map(({ lat, lng }) => [lng, lat])] : [];
    map.getSource<GeoJSONSource>('route')?.setData({ type: 'MultiLineString', coordinates });

    const bounds = new LngLatBounds();
    for (const point of line) bounds.extend(point);
    for (const { name, marker } of pins) {
      const point = drawing[name];
      if (point) {
        marker.setLngLat(point).addTo(map);
        bounds.extend(point);
      } else marker.remove();
    }
    if (!isFollowing || bounds.isEmpty()) return;
    map.fitBounds(bounds, { padding: 56, maxZoom: 16, linear: true, animate: isFramed });
    isFramed = true;
  }

  map.touchZoomRotate.disableRotation();
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) isFollowing = false;
  });
  map.on('wheel', () => (isFollowing = false));
  map.on('resize', draw);
  // A whole new style, since only then does `style.load` put the route back.
  const restyle = (): void => void map.setStyle(currentStyle(), { diff: false });
  prefersDark.addEventListener('change', restyle);
  map.on('style.load', () => {
    map.addSource('route', { type: 'geojson', data: { type: 'MultiLineString', coordinates: [] } });
    map.addLayer({
      id: 'route',
      type: 'line',
      source: 'route',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': getComputedStyle(container).getPropertyValue('--gold'), 'line-width': 5 },
    });
    draw();
  });

  return {
    show(next) {
      drawing = next;
      draw();
    },
    close() {
      prefersDark.removeEventListener('change', restyle);
      map.remove();
    },
  };
}
