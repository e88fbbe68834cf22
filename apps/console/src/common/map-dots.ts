import type { LatLng } from '@ride/contract';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

export interface Dot extends LatLng {
  /** A CSS variable. */
  colour: string;
  /** How many things it stands for. */
  count: number;
  onOpen?(): void;
}

const LAYER = 'dots';

/** A layer, since hundreds of markers would slow the page. Returns what draws a new set. */
export function addDots(map: MapLibreMap): (dots: readonly Dot[]) => void {
  let shown: readonly Dot[] = [];
  map.on('style.load', () => {
    map.addSource(LAYER, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({
      id: LAYER,
      type: 'circle',
      source: LAYER,
      paint: {
        'circle-color': ['get', 'colour'],
        'circle-radius': ['min', 16, ['+', 5, ['sqrt', ['get', 'count']]]],
        'circle-stroke-color': '#ffffff',
        'circle-stroke-width': 1.5,
      },
    });
    draw(shown);
  });
  map.on('click', LAYER, ({ features }) => shown[Number(features?.[0].id)]?.onOpen?.());
  map.on('mouseenter', LAYER, () => (map.getCanvas().style.cursor = 'pointer'));
  map.on('mouseleave', LAYER, () => (map.getCanvas().style.cursor = ''));

  function draw(dots: readonly Dot[]): void {
    shown = dots;
    const style = getComputedStyle(map.getContainer());
    map.getSource<GeoJSONSource>(LAYER)?.setData({
      type: 'FeatureCollection',
      features: dots.map(({ lat, lng, colour, count }, id) => ({
        type: 'Feature',
        id,
        geometry: { type: 'Point', coordinates: [lng, lat] },
        properties: { colour: style.getPropertyValue(colour), count },
      })),
    });
  }
  return draw;
}
