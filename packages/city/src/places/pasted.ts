import { unescape } from 'node:querystring';
import {
  limits,
  metresBetween,
  searchHints,
  type LatLng,
  type SearchHint,
  type SearchReply,
} from '@ride/contract';
import { convert } from 'geo-coordinates-parser';
import plusCodes from 'pluscodes';
import type { City } from '../city';

/** A position, or the text to search for and why a link in it was of no use. */
export type Pasted = { point: LatLng } | { text: string; hint?: SearchHint };

const LINK = /(?:https?:\/\/|geo:|\b(?:www|maps)\.[a-z]|\b(?:goo\.gl|osm\.org|plus\.codes|bit\.ly)\/)\S*/i;
const SHORT_LINK =
  /^(?:https?:\/\/)?(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p\b|osm\.org\/go|(?:www\.)?waze\.com\/ul\/h|yandex\.\w+\/maps\/-|go\.2gis\.com|her\.is|bit\.ly|tinyurl\.com|t\.co|binged\.it|w3w\.co|omaps\.app)(?![.-]\w)/i;

const DEGREES = '([-+]?\\d{1,3}\\.\\d+)';
const PAIR = `${DEGREES}[ +]?[,~_/][ +]?${DEGREES}`;
const DESTINATION = '[?&](?:daddr|destination|to|q|query|address)=';
/** The pin comes before the middle of the view, which may be streets away. */
const LINK_PINS = [
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `^.*!1d${DEGREES}!2d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `${DESTINATION}(?:loc:|ll\\.)?[ +]?${PAIR}`,
  `[?&](?:coordinate|pt|whatshere\\[point\\]|poi\\[point\\]|marker)=${PAIR}`,
  `[?&](?:sp=point\\.|(?:route|rtext)=[^&]*[;~])${PAIR}`,
  `/(?:place|search|dir|geo|l)/(?:[^/@]*/)*${PAIR}(?:/@|/data|/?$|[?,])`,
  `^geo:(?!0\\.0+,0\\.0+)${PAIR}`,
  `[?&]ll=${PAIR}`,
  `[?&]lat=${DEGREES}&(?:lon|lng)=${DEGREES}`,
].map((source) => new RegExp(source, 'i'));
const LINK_TEXT = new RegExp(
  `(?:${DESTINATION}|/maps/(?:place|search)/(?!\\?)|plus\\.codes/)([^&/@#]+)`,
  'i',
);
/** The last of the stops in a link to directions. */
const LINK_LAST_STOP = /\/maps\/dir\/(?:[^/@?]*\/)+?([^/@?]+)(?:\/?$|\/@|\/data=|\/?\?)/i;
const LINK_VIEW = new RegExp(`(?:@|map=[\\d.]+/|[?&](?:center|sll|cp|m|map)=)${PAIR}`, 'i');

const DECIMAL = '(-?\\d{1,3}[.,]\\d{3,15})';
const DECIMAL_PAIR = new RegExp(
  `(?<![\\d.])${DECIMAL}(?:[ ,;/]{1,3}|[ ,;]{1,3}l[a-z]{2,8}[:= ]{1,3})${DECIMAL}(?!\\d)`,
  'i',
);
const ONLY_PAIR = /^\(?(-?\d{1,3}[.,]\d+)[ ,;]{1,3}(-?\d{1,3}[.,]\d+)\)?$/;
const ANGLE = `-?\\d{1,3}(?:[.,]\\d{1,15})?(?: ?°)?(?: ?\\d{1,2}(?:[.,]\\d{1,8})? ?['"]?){0,2}`;
const WITH_HEMISPHERES = new RegExp(
  `(?<![A-Z\\d.])(?:[NS] ?${ANGLE}[ ,;]{1,3}[EWO] ?${ANGLE}|${ANGLE} ?[NS][ ,;]{0,3}${ANGLE} ?[EWO](?![A-Z]))`,
);
const WITH_DEGREE_SIGNS = new RegExp(`^(?=.{1,20}°.{1,30}°)${ANGLE}[ ,;]{1,3}${ANGLE}$`);
const PLUS_CODE =
  /(?<![\w+])((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})([2-9CFGHJMPQRVWX]{0,5})(?![\w+])/i;
const FULL_CODE_LENGTH = 11;
const NEARBY_M = 150_000;

function pairIn(text: string, pattern: RegExp): LatLng[] {
  const [, first, second] = pattern.exec(text) ?? [];
  if (!first) return [];
  const [lat, lng] = [first, second].map((degrees) => Number(degrees.replace(',', '.')));
  // Yandex, 2GIS and GeoJSON put the longitude first.
  return [
    { lat, lng },
    { lat: lng, lng: lat },
  ];
}

function anglesIn(text: string): LatLng[] {
  const plain = text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .toUpperCase();
  const angles = (WITH_HEMISPHERES.exec(plain) ?? WITH_DEGREE_SIGNS.exec(plain))?.[0];
  // "12 N 5 E" is an address.
  if (!angles || !/°|\d[.,]\d{3}|\d \d+ \d/.test(angles)) return [];
  // O is east in German and west in Spanish.
  return ['E', 'W'].flatMap((side) => {
    try {
      const { decimalLatitude, decimalLongitude } = convert(angles.replace('O', side), 6);
      // The library drops the sign of "-0°".
      const signed = (degrees: number, isNegative: boolean): number =>
        isNegative ? -Math.abs(degrees) : degrees;
      return [
        {
          lat: signed(decimalLatitude, angles.startsWith('-')),
          lng: signed(decimalLongitude, /.-/.test(angles)),
        },
      ];
    } catch {
      return [];
    }
  });
}

function plusCodeIn(text: string, centre: LatLng): LatLng[] {
  const [, start, rest] = PLUS_CODE.exec(text.toUpperCase()) ?? [];
  if (!start) return [];
  // A short code repeats about every 100 km, so the city's centre settles which is meant.
  const full =
    start.length < FULL_CODE_LENGTH
      ? plusCodes.expand(start, { latitude: centre.lat, longitude: centre.lng })
      : start;
  const cell = full && plusCodes.decode(full + rest);
  return cell ? [{ lat: cell.latitude, lng: cell.longitude }] : [];
}

/** Of the ways to read a position, the first that is near the city, or else the first that is on Earth. */
function likeliest(readings: readonly LatLng[], centre: LatLng): LatLng | undefined {
  const onEarth = readings.filter(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
  return onEarth.find((point) => metresBetween(point, centre) < NEARBY_M) ?? onEarth[0];
}

function pointInText(text: string, centre: LatLng): LatLng | undefined {
  const readings = [
    anglesIn(text),
    pairIn(text, ONLY_PAIR),
    pairIn(text, DECIMAL_PAIR),
    plusCodeIn(text, centre),
  ];
  return likeliest(readings.flat(), centre);
}

function readLink(link: string, centre: LatLng): Pasted {
  if (SHORT_LINK.test(link)) return { text: '', hint: 'short_link' };
  // Twice, for a link inside a link. A stray % is left as it is.
  const url = unescape(unescape(link));
  const pin = LINK_PINS.map((pattern) => pairIn(url, pattern)).find(({ length }) => length > 0);
  const named = (LINK_TEXT.exec(url) ?? LINK_LAST_STOP.exec(url))?.[1] ?? '';
  const view = pairIn(url, LINK_VIEW);
  const text = named.replaceAll('+', ' ').trim();
  const point =
    likeliest(pin ?? [], centre) ??
    likeliest(plusCodeIn(named.replace(/(?<=\+\w{2,3})\+/, ' '), centre), centre) ??
    pointInText(text, centre) ??
    // A search's view says only where the map was, while a place's is centred on it.
    (text && !url.includes('/place/') ? undefined : likeliest(view, centre));
  if (point) return { point };
  return text ? { text } : { text, hint: 'link_without_place' };
}

/** Finds coordinates, a map link or a plus code anywhere in some text. Links are parsed, never fetched. */
export function readPasted(query: string, centre: LatLng): Pasted {
  const text = query.slice(0, limits.queryLength).replace(/\s+/g, ' ').replaceAll('−', '-').trim();
  const link = LINK.exec(text)?.[0];
  const linked = link === undefined ? { text: '' } : readLink(link, centre);
  if ('point' in linked) return linked;
  const around = link === undefined ? text : text.replace(link, '').trim();
  const point = pointInText(around, centre);
  return point ? { point } : { ...linked, text: linked.text || around };
}

/** Why what was pasted leads to no place. */
export function searchHint(query: string, city: Pick<City, 'info' | 'contains'>): SearchReply['hint'] {
  const pasted = readPasted(query, city.info.centre);
  const code = 'point' in pasted ? !city.contains(pasted.point) && 'outside_city' : pasted.hint;
  return code ? { code, message: searchHints[code] } : undefined;
}
