import * as german from 'n2words/de-DE';
import * as english from 'n2words/en-US';
import * as spanish from 'n2words/es-ES';
import * as french from 'n2words/fr-FR';
import * as italian from 'n2words/it-IT';
import * as portuguese from 'n2words/pt-PT';
import * as russian from 'n2words/ru-RU';
import { keyOf } from './words';

const HIGHEST = 99;
/** Dates and rulers: Via XXV Aprile, Rua Dom João I. */
const HIGHEST_ROMAN = 31;
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
/** What follows the digits of an ordinal: 4th, 4.ª, 4e, 4-я. */
const ORDINAL_ENDINGS = ['st', 'nd', 'rd', 'th', 'e', 'er', 'eme', 'o', 'ta', 'ra', 'da', 'я', 'и', 'е'];

/** The library gives an ordinal in one gender, and streets have the others too. */
function genders(ordinal: string): string[] {
  return [
    ordinal,
    ordinal.replace(/o\b/g, 'a'),
    ordinal.replace(/te$/, 'ter'),
    ordinal.replace(/ier$/, 'ière'),
    ordinal.replace(/[ыо]й$/, 'ая').replace(/ий$/, 'ья'),
  ];
}

function wordsFor(number: number): string[] {
  const spelt = [english, german, spanish, french, italian, portuguese, russian].flatMap((language) => [
    language.toCardinal(number),
    ...genders(language.toOrdinal(number)),
  ]);
  if (number <= HIGHEST_ROMAN) spelt.push('x'.repeat(number / 10) + ROMAN_UNITS[number % 10]);
  return [...new Set(spelt.map(keyOf))];
}

/** The ways to write the numbers in streets' names: Fourth, 4th, 4 and IV. */
export class Numerals {
  private readonly words = Array.from({ length: HIGHEST + 1 }, (_, number) =>
    number ? wordsFor(number) : [],
  );
  private readonly values = new Map(
    this.words.flatMap((words, number) => words.map((word) => [word, number])),
  );

  /** The number that a word stands for, unless it is a house's, like 4b. */
  valueOf(word: string): number | undefined {
    const [, digits, ending] = /^(\d+)(\D*)$/.exec(word) ?? [];
    if (digits) return ending === '' || ORDINAL_ENDINGS.includes(ending) ? Number(digits) : undefined;
    // A single letter is an initial far more often than a Roman number.
    return word.length > 1 ? this.values.get(word) : undefined;
  }

  inDigits(number: number): string[] {
    return ['', ...ORDINAL_ENDINGS].map((ending) => number + ending);
  }

  inWords(number: number): readonly string[] {
    return this.words[number] ?? [];
  }
}
