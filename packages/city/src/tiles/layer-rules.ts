import type { Tags } from '../osm/extract';

/** Where a feature is drawn. The map style reads the same layer and class names. */
export interface Placement {
  layer: 'land' | 'water' | 'waterway' | 'building' | 'rail' | 'road' | 'label';
  class: string;
  minZoom: number;
}

type Rule = [key: string, values: RegExp, layer: Placement['layer'], className: string, minZoom: number];

const AREAS: Rule[] = [
  ['building', /^(?!no$)/, 'building', 'building', 14],
  ['natural', /^water$/, 'water', 'lake', 8],
  ['waterway', /^(riverbank|dock)$/, 'water', 'river', 8],
  ['landuse', /^(reservoir|basin)$/, 'water', 'lake', 11],
  ['natural', /^(wood|scrub)$/, 'land', 'wood', 8],
  ['landuse', /^forest$/, 'land', 'wood', 8],
  ['leisure', /^(park|garden|golf_course|pitch|playground|stadium|common)$/, 'land', 'park', 11],
  ['landuse', /^(cemetery|recreation_ground|village_green)$/, 'land', 'park', 11],
  ['landuse', /^(grass|meadow|allotments|orchard|vineyard)$/, 'land', 'grass', 11],
  ['natural', /^(grassland|heath|wetland)$/, 'land', 'grass', 11],
  ['natural', /^(beach|sand)$/, 'land', 'sand', 12],
  ['landuse', /^(residential|commercial|retail|industrial|railway|garages)$/, 'land', 'built', 8],
  ['amenity', /^(hospital|school|university|college)$/, 'land', 'built', 13],
  ['aeroway', /^(aerodrome|apron)$/, 'land', 'built', 10],
];

const LINES: Rule[] = [
  ['highway', /^(motorway|trunk)$/, 'road', 'motorway', 8],
  ['highway', /^primary$/, 'road', 'primary', 8],
  ['highway', /^secondary$/, 'road', 'secondary', 9],
  ['highway', /^(tertiary|\w+_link)$/, 'road', 'tertiary', 11],
  ['highway', /^(residential|unclassified|living_street|road)$/, 'road', 'street', 12],
  ['highway', /^(service|pedestrian|busway)$/, 'road', 'service', 14],
  ['highway', /^(footway|path|cycleway|track|steps)$/, 'road', 'path', 14],
  ['aeroway', /^runway$/, 'road', 'runway', 10],
  ['railway', /^(rail|light_rail|narrow_gauge)$/, 'rail', 'rail', 10],
  ['railway', /^tram$/, 'rail', 'tram', 14],
  ['waterway', /^(river|canal)$/, 'waterway', 'river', 9],
  ['waterway', /^(stream|ditch)$/, 'waterway', 'stream', 13],
];

const LABELS: Rule[] = [
  ['place', /^(city|town)$/, 'label', 'city', 8],
  ['place', /^(village|suburb|borough)$/, 'label', 'district', 11],
  ['place', /^(quarter|neighbourhood|hamlet)$/, 'label', 'neighbourhood', 13],
  ['natural', /^(water|bay)$/, 'label', 'water', 14],
  ['leisure', /^(park|garden)$/, 'label', 'park', 14],
  ['aeroway', /^aerodrome$/, 'label', 'landmark', 11],
  ['railway', /^(station|halt)$/, 'label', 'landmark', 13],
  ['amenity', /^(hospital|university|bus_station|townhall|theatre|ferry_terminal)$/, 'label', 'landmark', 14],
  ['tourism', /^(attraction|museum|zoo)$/, 'label', 'landmark', 14],
  ['shop', /^mall$/, 'label', 'landmark', 14],
  ['leisure', /^stadium$/, 'label', 'landmark', 14],
  ['amenity', /^(?!parking|bicycle_|recycling|vending|post_box|atm)/, 'label', 'spot', 14],
  ['tourism', /^(hotel|hostel|guest_house)$/, 'label', 'spot', 14],
  ['shop', /./, 'label', 'spot', 14],
];

function place(rules: Rule[], tags: Tags): Placement | undefined {
  for (const [key, values, layer, className, minZoom] of rules) {
    const value = tags[key];
    if (value && values.test(value)) return { layer, class: className, minZoom };
  }
  return undefined;
}

export function placeArea(tags: Tags): Placement | undefined {
  return place(AREAS, tags);
}

export function placeLine(tags: Tags): Placement | undefined {
  const placement = tags.area === 'yes' ? undefined : place(LINES, tags);
  if (!placement || placement.layer === 'road') return placement;
  if (tags.tunnel && tags.tunnel !== 'no') return undefined;
  // Yards and sidings would be a grey smear from afar.
  return tags.service ? { ...placement, minZoom: 14 } : placement;
}

/** A lake or a park is named from further out the larger it is. */
export function placeLabel(tags: Tags, squareM = 0): Placement | undefined {
  const placement = tags.name ? place(LABELS, tags) : undefined;
  if (placement?.class !== 'water' && placement?.class !== 'park') return placement;
  return { ...placement, minZoom: squareM > 3e6 ? 10 : squareM > 2e5 ? 13 : placement.minZoom };
}
