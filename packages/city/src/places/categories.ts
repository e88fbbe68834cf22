import type { PlaceKind } from '@ride/contract';
import type { Tags } from '../osm/extract';

export interface Category {
  kind: PlaceKind;
  /** How likely a rider is to mean a place like this, from 0 to 1. */
  fame: number;
  /** What people call such a place, whatever its name. */
  words: string;
}

type Rule = [key: string, values: RegExp, kind: PlaceKind, fame: number, words: string];

// The first rule that fits decides.
const RULES: Rule[] = [
  ['place', /^(city|town)$/, 'district', 0.9, 'centre center zentrum innenstadt centro центр'],
  ['place', /^(village|suburb|borough|quarter|island)$/, 'district', 0.7, ''],
  ['place', /^(neighbourhood|hamlet)$/, 'district', 0.5, ''],
  [
    'aeroway',
    /^(aerodrome|terminal)$/,
    'airport',
    1,
    'airport flughafen flugplatz aeropuerto aeroporto aéroport аэропорт',
  ],
  ['station', /^subway$/, 'station', 0.8, 'station metro subway underground ubahn метро станция'],
  [
    'railway',
    /^(station|halt)$/,
    'station',
    1,
    'station train railway central main bahnhof hauptbahnhof estación tren stazione gare вокзал станция',
  ],
  [
    'amenity',
    /^bus_station$/,
    'station',
    0.7,
    'bus station busbahnhof zob terminal estación autostazione автовокзал',
  ],
  ['amenity', /^ferry_terminal$/, 'station', 0.6, 'ferry fähre anleger traghetto паром'],
  [
    'amenity',
    /^hospital$/,
    'hospital',
    0.9,
    'hospital emergency clinic krankenhaus klinik notaufnahme clínica ospedale hôpital больница',
  ],
  [
    'amenity',
    /^(clinic|doctors)$/,
    'hospital',
    0.3,
    'doctor clinic arzt praxis médico clínica врач поликлиника',
  ],
  ['amenity', /^dentist$/, 'hospital', 0.2, 'dentist zahnarzt dentista стоматология'],
  ['amenity', /^pharmacy$/, 'pharmacy', 0.3, 'pharmacy chemist apotheke farmacia droguería pharmacie аптека'],
  [
    'amenity',
    /^(university|college)$/,
    'school',
    0.8,
    'university college universität hochschule universidad università университет',
  ],
  ['amenity', /^school$/, 'school', 0.4, 'school schule colegio escuela scuola école школа'],
  ['amenity', /^kindergarten$/, 'school', 0.2, 'kindergarten nursery kita asilo'],
  ['amenity', /^library$/, 'school', 0.4, 'library bibliothek bücherei biblioteca библиотека'],
  [
    'tourism',
    /^(hotel|hostel|motel|guest_house)$/,
    'hotel',
    0.5,
    'hotel hostel pension albergo hostal отель гостиница',
  ],
  [
    'amenity',
    /^(restaurant|fast_food|food_court)$/,
    'food',
    0.3,
    'restaurant food essen imbiss restaurante ristorante ресторан',
  ],
  ['amenity', /^(cafe|ice_cream)$/, 'food', 0.3, 'cafe coffee kaffee cafetería caffè кафе'],
  ['amenity', /^(bar|pub|biergarten|nightclub)$/, 'food', 0.3, 'bar pub club kneipe бар'],
  [
    'shop',
    /^(mall|department_store)$/,
    'shop',
    0.8,
    'mall shopping einkaufszentrum centro comercial commerciale тц',
  ],
  [
    'shop',
    /^(supermarket|convenience)$/,
    'shop',
    0.4,
    'supermarket groceries supermarkt supermercado supermercato супермаркет',
  ],
  ['shop', /^bakery$/, 'shop', 0.2, 'bakery bäckerei bäcker panadería panetteria пекарня'],
  ['shop', /^hairdresser$/, 'shop', 0.2, 'hairdresser barber friseur peluquería parrucchiere парикмахерская'],
  ['amenity', /^marketplace$/, 'shop', 0.5, 'market markt mercado mercato рынок'],
  ['amenity', /^(bank|atm)$/, 'place', 0.3, 'bank atm geldautomat banco cajero banca банк'],
  ['amenity', /^fuel$/, 'fuel', 0.3, 'fuel petrol gas tankstelle gasolinera benzina азс'],
  ['amenity', /^post_office$/, 'place', 0.3, 'post office correo posta почта'],
  ['amenity', /^police$/, 'place', 0.5, 'police polizei policía polizia полиция'],
  ['amenity', /^townhall$/, 'place', 0.6, 'town city hall rathaus alcaldía ayuntamiento municipio mairie'],
  ['amenity', /^place_of_worship$/, 'worship', 0.4, ''],
  ['amenity', /^cinema$/, 'leisure', 0.6, 'cinema movies kino cine кино'],
  ['amenity', /^theatre$/, 'leisure', 0.6, 'theatre theater teatro театр'],
  ['amenity', /^parking$/, 'place', 0.1, 'parking parkplatz parkhaus parqueadero parcheggio парковка'],
  ['tourism', /^(museum|gallery)$/, 'leisure', 0.6, 'museum museo musée музей'],
  ['tourism', /^(attraction|zoo|theme_park)$/, 'leisure', 0.6, ''],
  ['leisure', /^stadium$/, 'leisure', 0.7, 'stadium stadion estadio stadio стадион'],
  ['leisure', /^(sports_centre|fitness_centre)$/, 'leisure', 0.3, 'gym fitness sport gimnasio palestra'],
  ['leisure', /^(swimming_pool|water_park)$/, 'leisure', 0.4, 'swimming pool schwimmbad piscina бассейн'],
  ['leisure', /^(park|garden)$/, 'leisure', 0.5, 'park parque parco parc парк'],
  ['natural', /^beach$/, 'leisure', 0.5, 'beach strand playa spiaggia plage пляж'],
  ['highway', /^bus_stop$/, 'bus_stop', 0.1, 'bus stop haltestelle parada fermata остановка'],
  ['railway', /^tram_stop$/, 'bus_stop', 0.2, 'tram stop haltestelle fermata остановка'],
  ['shop', /./, 'shop', 0.2, 'shop'],
  ...['amenity', 'tourism', 'leisure', 'office', 'craft', 'healthcare', 'historic'].map((key): Rule => [
    key,
    /./,
    'place',
    0.2,
    '',
  ]),
  ...[
    'building',
    'place',
    'public_transport',
    'man_made',
    'natural',
    'landuse',
    'sport',
    'club',
    'addr:housenumber',
  ].map((key): Rule => [key, /./, 'place', 0.05, '']),
];

const WORSHIP_WORDS = new Map([
  ['christian', 'church kirche iglesia chiesa église церковь храм'],
  ['muslim', 'mosque moschee mezquita moschea мечеть'],
  ['jewish', 'synagogue synagoge sinagoga синагога'],
  ['hindu', 'temple'],
  ['buddhist', 'temple'],
]);

export function categoryOf(tags: Tags): Category | undefined {
  const rule = RULES.find(([key, values]) => tags[key] !== undefined && values.test(tags[key]));
  if (!rule) return undefined;
  const [, , kind, fame, words] = rule;
  const worship = tags.amenity === 'place_of_worship' ? WORSHIP_WORDS.get(tags.religion ?? '') : undefined;
  return {
    kind,
    fame: fame + (tags.wikipedia || tags.wikidata ? 0.2 : 0),
    words: [words, worship, tags.cuisine, tags.brand].filter(Boolean).join(' '),
  };
}
