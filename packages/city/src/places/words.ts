// Letters that Unicode doesn't split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'a',
  œ: 'o',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const CYRILLIC = 'абвгдежзиклмнопрстуфхцчшщъыьэюяієґјљњћђџ';
const LATIN =
  'a,b,v,g,d,e,zh,z,i,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya,i,ye,g,j,lj,nj,c,dj,dz'.split(',');

// Accents and the vowel points of Hebrew and Arabic are left out in typing. Indic vowel signs are not.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c2\u064b-\u065f]|[\p{Cf}\u0640]/gu;
// Chinese and Japanese have no spaces, so each character is a word.
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]\p{M}*|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])[\p{L}\p{M}\p{N}])+/gu;

/** Spells text one way however it was typed: Mühle, MUEHLE and muhle. Punctuation stays. */
export function fold(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßæœøłđðþħıςةى]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/([aou])e+/g, '$1');
}

/** A pattern for any of some comma-separated phrases, as whole words of folded text. */
export function anyOf(phrases: string): string {
  const longestFirst = fold(phrases)
    .split(/\s*,\s*/)
    .sort((a, b) => b.length - a.length);
  return `(?<![\\p{L}\\d])(?:${longestFirst.join('|')})(?!\\p{L})`;
}

export function wordsOf(text: string): string[] {
  const folded = fold(text)
    // "Hauptstr12" is two words, and "12 a" is one.
    .replace(/(\p{L}{3})(\d)/gu, '$1 $2')
    .replace(/(\d) ([a-zа-я])(?![\p{L}\p{N}.])/gu, '$1$2');
  return folded.match(WORD) ?? [];
}

const MOST_TYPED_WORDS = 14;

export function typedWords(text: string): string[] {
  return wordsOf(text).slice(0, MOST_TYPED_WORDS);
}

/** One key for all spellings of a name. */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}

/** Cyrillic words as a visitor with a Latin keyboard would type them. */
export function inLatinLetters(words: readonly string[]): string[] {
  return wordsOf(
    words.join(' ').replace(/\p{sc=Cyrillic}/gu, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter),
  );
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

// A short form that starts its word, like "Av.", is understood without an entry, if less surely.
const SHORT_FORMS = new Map(
  Object.entries({
    st: 'street saint sankt strasse',
    rd: 'road',
    blvd: 'boulevard',
    bd: 'boulevard',
    ln: 'lane',
    ct: 'court',
    hwy: 'highway',
    pkwy: 'parkway',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
    ave: 'avenue',
    str: 'strasse',
    ctr: 'centre center',
    center: 'centre',
    centre: 'center',
    hbf: 'hauptbahnhof bahnhof',
    bhf: 'bahnhof',
    bf: 'bahnhof',
    sankt: 'st',
    saint: 'st',
    doktor: 'dr',
    dr: 'doktor',
    cl: 'calle',
    cll: 'calle',
    cra: 'carrera',
    cr: 'carrera',
    kr: 'carrera',
    kra: 'carrera',
    avda: 'avenida',
    dg: 'diagonal',
    tv: 'transversal',
    sta: 'santa',
    sto: 'santo',
    pza: 'piazza plaza',
    pzza: 'piazza',
    ple: 'piazzale',
    vle: 'viale',
    cso: 'corso',
    lgo: 'largo',
    прт: 'проспект',
    пркт: 'проспект',
    бр: 'бульвар',
    прд: 'проезд',
  }).map(([short, full]) => [short, wordsOf(full)]),
);

export function longFormsOf(word: string): readonly string[] {
  return SHORT_FORMS.get(word) ?? [];
}

/** Words that only announce a house number, as in "Nr. 5". */
export const NUMBER_SIGNS = new Set(['no', 'nr', 'n', 'num', 'nro', 'д', 'дом']);
