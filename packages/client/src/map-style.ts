import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { type MapColours, mapColours } from './palette';

export interface MapStyleOptions {
  /** The server that has the tiles, such as `https://ride.example.org`. */
  origin: string;
  scheme: keyof typeof mapColours;
  /** A CSS font family that the page has loaded. The browser draws the labels, so no glyphs are fetched. */
  font?: string;
}

export const mapCreditUrl = 'https://www.openstreetmap.org/copyright';

const source = 'city';
const ofClass = (...classes: string[]): ExpressionSpecification => [
  'match',
  ['get', 'class'],
  classes,
  true,
  false,
];

/** Pixels at zooms 10, 14 and 18, from the least road to the greatest, which is also the order of drawing. */
const ROADS = [
  { classes: ['service'], widths: [0, 0.6, 8], main: false },
  { classes: ['street'], widths: [0, 2.2, 17], main: false },
  { classes: ['tertiary'], widths: [0.4, 3.6, 21], main: false },
  { classes: ['secondary', 'runway'], widths: [1, 5, 24], main: true },
  { classes: ['primary', 'motorway'], widths: [1.6, 6, 28], main: true },
];

function byZoom([far, middle, near]: number[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 14, middle, 18, near];
}

function line(
  id: string,
  layer: string,
  classes: string[],
  colour: string,
  widths: number[],
  dashes?: number[],
): LayerSpecification {
  return {
    id,
    type: 'line',
    source,
    'source-layer': layer,
    filter: ofClass(...classes),
    layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': colour,
      'line-width': byZoom(widths),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

function groundLayers(colours: MapColours): LayerSpecification[] {
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': colours.ground } },
    ...(['built', 'grass', 'sand', 'wood', 'park'] as const).map((cover): LayerSpecification => ({
      id: cover,
      type: 'fill',
      source,
      'source-layer': 'land',
      filter: ofClass(cover),
      paint: { 'fill-color': colours[cover] },
    })),
    line('stream', 'waterway', ['stream'], colours.water, [0, 1, 5]),
    line('river', 'waterway', ['river'], colours.water, [0.8, 3, 18]),
    { id: 'water', type: 'fill', source, 'source-layer': 'water', paint: { 'fill-color': colours.water } },
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      paint: {
        'fill-color': colours.building,
        'fill-outline-color': colours.buildingEdge,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 14, 0.2, 15.5, 1],
      },
    },
  ];
}

function wayLayers(colours: MapColours): LayerSpecification[] {
  const edge = [0.5, 1.3, 2.5];
  return [
    { ...line('path', 'road', ['path'], colours.path, [0, 0.5, 2], [2.5, 1.5]), minzoom: 14.5 },
    line('rail', 'rail', ['rail'], colours.rail, [0.6, 1, 2.2]),
    ...ROADS.map(({ classes, widths, main }) =>
      line(
        `${classes[0]}-edge`,
        'road',
        classes,
        main ? colours.mainRoadEdge : colours.streetEdge,
        widths.map((width, i) => width && width + Math.min(width, edge[i])),
      ),
    ),
    ...ROADS.map(({ classes, widths, main }) =>
      line(classes[0], 'road', classes, main ? colours.mainRoad : colours.street, widths),
    ),
    { ...line('tram', 'rail', ['tram'], colours.rail, [0, 0.3, 1]), minzoom: 15.5 },
  ];
}

/** A later layer wins where labels would collide. */
function labelLayers(colours: MapColours, font: string): LayerSpecification[] {
  const label = (
    classes: string[],
    colour: string,
    sizes: number[],
    [minzoom, maxzoom]: number[],
    layout: SymbolLayerSpecification['layout'] = {},
  ): SymbolLayerSpecification => ({
    id: `${classes[0]}-name`,
    type: 'symbol',
    source,
    'source-layer': layout['symbol-placement'] ? 'road' : 'label',
    minzoom,
    maxzoom,
    filter: ofClass(...classes),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [font],
      'text-size': ['interpolate', ['linear'], ['zoom'], 11, sizes[0], 17, sizes[1]],
      'text-max-width': 8,
      'text-padding': 8,
      ...layout,
    },
    paint: { 'text-color': colour, 'text-halo-color': colours.ground, 'text-halo-width': 1.2 },
  });
  const alongRoad = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-max-angle': 30,
    'text-padding': 2,
  } as const;
  const spaced = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 } as const;
  return [
    label(['spot'], colours.quietText, [10, 11], [16.5, 24], { 'text-padding': 14 }),
    label(['street', 'service'], colours.quietText, [9, 12], [14.6, 24], alongRoad),
    label(
      ['primary', 'motorway', 'secondary', 'tertiary'],
      colours.quietText,
      [9.5, 13],
      [13, 24],
      alongRoad,
    ),
    label(['park'], colours.parkText, [10, 13], [13, 24]),
    label(['water'], colours.waterText, [12, 13], [10, 24], { 'text-letter-spacing': 0.06 }),
    label(['landmark'], colours.text, [10, 12.5], [14.4, 24], { 'text-padding': 16 }),
    label(['neighbourhood'], colours.quietText, [9, 12], [13.5, 16], spaced),
    label(['district'], colours.quietText, [9.5, 13], [11, 15], spaced),
    label(['city'], colours.text, [14, 20], [8, 11.5]),
  ];
}

/** A MapLibre style for the server's own tiles. */
export function cityMapStyle({ origin, scheme, font = 'sans-serif' }: MapStyleOptions): StyleSpecification {
  const colours = mapColours[scheme];
  return {
    version: 8,
    sources: {
      [source]: {
        type: 'vector',
        tiles: [`${origin}/v1/tiles/{z}/{x}/{y}.pbf`],
        minzoom: 8,
        maxzoom: 14,
        attribution: `<a href="${mapCreditUrl}" target="_blank" rel="noopener">© OpenStreetMap contributors</a>`,
      },
    },
    layers: [...groundLayers(colours), ...wayLayers(colours), ...labelLayers(colours, font)],
  };
}
