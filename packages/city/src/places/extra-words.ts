import { anyOf } from './words';

/** These may also follow a place, to name a landmark beside it. */
const BESIDE = anyOf(`near, next to, beside, opposite, outside, in front of, across from, behind, close to,
  gegenüber, gegenüber von, neben, hinter, nähe, in der nähe, in der nähe von, vor,
  frente a, frente al, enfrente de, enfrente del, en frente de, al frente de, al frente del, al lado de, al lado del,
  cerca de, cerca del, cerca a, cerca al, junto a, junto al, detrás de, detrás del, delante de, delante del,
  diagonal a, diagonal al, afuera de, afuera del, davanti, di fronte, vicino, accanto, dietro, presso, fuori,
  devant, en face, près, à côté, derrière, em frente, perto, ao lado, junto, atrás,
  около, возле, напротив, рядом с, перед`);
const AT = anyOf('at, by, to, inside, am, an, bei, beim, im, zum, zur, en, al, chez, у, к, за');
const ARTICLE =
  anyOf(`the, of, of the, from, der, die, das, dem, den, des, vom, von, el, la, los, las, de, del, de la,
  a, ai, al, alla, allo, alle, il, lo, della, dello, da, dal, dalla, du, le, les, ao, do, o`);

const ENTRANCE = `(?:${anyOf(`entrance, entry, exit, door, gate, lobby, entrada, salida, puerta, portería, ingresso,
  entrata, uscita, entrée, sortie, saída, portão, вход, выход`)}|\\b[a-z]*(?:eingang|ausgang|einfahrt)\\b)`;
const WHICH_BEFORE = anyOf(`main, side, back, rear, front, north, south, east, west, staff, visitor, visitors,
  hinterer, vorderer, главный, центральный, служебный, боковой`);
const WHICH_AFTER =
  anyOf(`north, south, east, west, nord, süd, ost, hinten, vorne, vorn, links, rechts, principal,
  principale, lateral, laterale, trasera, posterior, posteriore, norte, sur, este, oeste, est, ovest, ouest, sul`);

const FLOOR = anyOf('floor, fl, etage, og, obergeschoss, stock, piso, planta, piano, andar, этаж');
const UNIT =
  anyOf(`apt, apartment, flat, unit, suite, ste, room, level, whg, wohnung, zimmer, top, stiege, apto, ap,
  apartamento, depto, dpto, oficina, ofc, local, torre, bloque, interior, int, casa, interno, scala, appartamento,
  appartement, appt, bâtiment, sala, bloco, кв, квартира, подъезд, офис`);
const SIDE =
  anyOf(`left, right, links, rechts, mitte, li, re, izquierda, derecha, izq, dcha, sinistra, destra,
  gauche, droite, esq, esquerdo, dto, direito`);
const NTH = `(?:\\d{1,2}(?:\\.|°|-?\\p{L}{1,3})|${anyOf('ground, first, second, third, top, primer, segundo, primo, secondo')})`;
/** 12, 4B, B or B2. */
const ID = '(?:\\d{1,4}[a-z]?|[a-z]\\d{0,3})(?![\\p{L}\\d])';

const pattern = (source: string): RegExp => new RegExp(source, 'gu');

// In order: "3rd floor 21 Main St" and "Calle 5 piso 3" each keep the right number.
const DETAILS = [
  pattern(`(?<![\\p{L}\\d])${NTH} ?${FLOOR}(?: ${SIDE})?`),
  pattern(`(?:${UNIT}|${FLOOR})\\.? ?(?:(?:#|no|nr)\\.? ?)?${ID}(?: ${SIDE})?`),
  pattern(`, ?\\d{1,2}(?: ${FLOOR}(?: ${SIDE})?|[.°o]* ?${SIDE})`),
  pattern(`${anyOf('eg, erdgeschoss, hinterhaus, vorderhaus, hinterhof')}(?: ${SIDE})?`),
  pattern(`(?:${WHICH_BEFORE} )?${ENTRANCE}(?: ${WHICH_AFTER})?(?: ${ARTICLE}| ${ID})?`),
  // "#305-21 Main St", "3/21 Main St", "#305, 21 Main St" and "21 Main St #305".
  /^(?:# ?\d\w{0,4} ?[-–/, ]|\d\w{0,4} ?[-–/]) ?(?=\d+[a-z]? \d*\p{L})/gu,
  /#(?<=^\d[^#]{4,60}#) ?\w{1,5}/gu,
];
const LEADING = pattern(`^(?:${BESIDE}|${AT}) `);
const LEADING_ARTICLE = pattern(`^${ARTICLE} `);
const TRAILING = pattern(` ${BESIDE}.*`);

/** A block, "Carrera 20 entre calles 15 y 16", is found by its first corner. */
const BETWEEN = pattern(
  ` ${anyOf('between, zwischen, entre, tra, fra, между')} (?:(?:las )?(calle|carrera)s )?(.{1,40}?) ${anyOf('and, und, y, e, et, и')} .*`,
);

const tidy = (text: string): string => text.replace(/^[\s,.;:–-]+|[\s,;:–-]+$/g, '');

/** Leaves out a flat, a floor and an entrance. */
function withoutDetails(folded: string): string {
  return (
    DETAILS.reduce((text, detail) => tidy(text.replace(detail, ',')), folded)
      // Maps write "41 строение 1" as "41 с1".
      .replace(/(?<=\d),? ?(с(?=тр)|к(?=орп|[. ]))\p{L}*\.? ?(?=\d)/gu, ' $1')
      // The W of "12 W 4th Ave" is not the house's letter, and U.P.T.C. is one word.
      .replace(/^(\d+) ([nsew] )/, '$1, $2')
      .replace(/(?<!\p{L})(?:\p{L}\.){2,}\p{L}(?!\p{L})/gu, (initials) => initials.replaceAll('.', ''))
  );
}

/** Each step leaves out more than the one before, at a cost. */
const STEPS: [shorten: (text: string) => string, cost: number][] = [
  [withoutDetails, 0.2],
  [(text) => text.replace(LEADING, ''), 0.3],
  [(text) => text.replace(LEADING_ARTICLE, ''), 0.2],
  [(text) => text.replace(BETWEEN, ' & $1 $2'), 0.1],
  [(text) => text.replace(TRAILING, ''), 0.6],
  // Whatever else follows an address or a name: "Rosenring 7, ring twice".
  [(text) => /^.*?\p{L}{3}[^,(]*(?:, ?\d+\p{L}?(?= ?[,(]))?/u.exec(text)?.[0] ?? text, 1.5],
];

export interface Phrasing {
  text: string;
  cost: number;
}

/**
 * Folded text as it is, then with fewer and fewer of the words that are probably no part of a name.
 * All are searched for, since a café may well be called The Back Door.
 */
export function phrasingsOf(folded: string): Phrasing[] {
  const phrasings = [{ text: folded, cost: 0 }];
  for (const [shorten, extraCost] of STEPS) {
    const last = phrasings[phrasings.length - 1];
    const text = tidy(shorten(last.text));
    if (text !== '' && text !== tidy(last.text)) phrasings.push({ text, cost: last.cost + extraCost });
  }
  return phrasings;
}
