import 'maplibre-gl/dist/maplibre-gl.css';

import { cityMapStyle } from '@ride/client/map-style';
import { decodeLine, type LatLng } from '@ride/contract';
import { type GeoJSONSource, LngLatBounds, Map as MapLibreMap, Marker, NavigationControl } from 'maplibre-gl';

import { messages } from '../locales';
import { addDots } from './map-dots';
import type { RouteMapProps } from './route-map';

export interface RouteCanvas {
  show(drawing: RouteMapProps): void;
  close(): void;
}

const PINS = ['pickup', 'dropoff', 'position', 'sos'] as const;
/** Each layer's colour, from the bottom up. */
const LINE_COLOURS = { closed: '--danger', route: '--gold', trail: '--text' };
const DISTRICT_ZOOM = 14;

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
  const drawDots = addDots(map);
  let isFramed = false;
  let isFollowing = true;
  let centredOn: LatLng | undefined;
  const zoomButtons = new NavigationControl({ showCompass: false });

  function drawLines(source: keyof typeof LINE_COLOURS, polylines: readonly string[]): void {
    const coordinates = polylines
      .map((polyline) => decodeLine(polyline).map(({ lat, lng }) => [lng, lat]))
      .filter((line) => line.length > 1);
    map.getSource<GeoJSONSource>(source)?.setData({ type: 'MultiLineString', coordinates });
  }

  function pick({ lat, lng }: LatLng): void {
    if (!drawing.onPick) return;
    isFollowing = false;
    drawing.onPick({ lat, lng });
  }

  function draw(): void {
    drawLines('route', [drawing.polyline ?? '']);
    drawLines('trail', [drawing.trail ?? '']);
    drawLines('closed', drawing.closedStreets ?? []);

    drawDots(drawing.dots ?? []);

    const bounds = new LngLatBounds();
    if (!isFramed) for (const dot of drawing.dots ?? []) bounds.extend(dot);
    for (const point of decodeLine(drawing.polyline ?? '')) bounds.extend(point);
    for (const { name, marker } of pins) {
      const point = drawing[name];
      if (point) {
        marker.setLngLat(point).addTo(map);
        bounds.extend(point);
      } else marker.remove();
    }
    if (drawing.centre && centredOn !== drawing.centre) {
      centredOn = drawing.centre;
      map.jumpTo({ center: centredOn, zoom: Math.max(DISTRICT_ZOOM, map.getZoom()) });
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
  map.on('click', ({ lngLat }) => pick(lngLat));
  map.getCanvas().addEventListener('keydown', ({ key }) => key === 'Enter' && pick(map.getCenter()));
  // A whole new style, since only then does `style.load` put the route back.
  const restyle = (): void => void map.setStyle(currentStyle(), { diff: false });
  prefersDark.addEventListener('change', restyle);
  map.on('style.load', () => {
    for (const [id, colour] of Object.entries(LINE_COLOURS)) {
      map.addSource(id, { type: 'geojson', data: { type: 'MultiLineString', coordinates: [] } });
      map.addLayer({
        id,
        type: 'line',
        source: id,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': getComputedStyle(container).getPropertyValue(colour), 'line-width': 5 },
      });
    }
    draw();
  });

  return {
    show(next) {
      drawing = next;
      if (next.onPick && !map.hasControl(zoomButtons)) map.addControl(zoomButtons);
      draw();
    },
    close() {
      prefersDark.removeEventListener('change', restyle);
      map.remove();
    },
  };
}
