import {
  type CountryCode,
  findPhoneNumbersInText,
  isSupportedCountry,
  isValidPhoneNumber,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max/es6';

const knownCountry = (country: string): CountryCode | undefined =>
  isSupportedCountry(country) ? country : undefined;

/**
 * Where numbers vary in length, as in Germany, nearly any digits make a landline. Typed without the 0 that
 * such a number begins with, they are more likely a local number, or one whose + is missing.
 */
function isDoubtful(number: PhoneNumber, typed: string): boolean {
  const lacksPrefix =
    parseDigits(typed) === number.nationalNumber &&
    parseDigits(number.formatNational()) !== parseDigits(typed);
  const fitsOtherLengths = [`${number.number}0`, number.number.slice(0, -1)].some((other) =>
    isValidPhoneNumber(other),
  );
  return lacksPrefix && fitsOtherLengths && number.getType() !== 'MOBILE';
}

/** A phone number as people type or paste it, as E.164; null when it is not a real number, or could be several. */
export function toE164(typed: string, defaultCountry: string): string | null {
  const text = typed.replace(/\p{Cf}/gu, '').trim();
  const number = parsePhoneNumberFromString(text, knownCountry(defaultCountry));
  if (!number?.isValid()) return null;
  if (!isDoubtful(number, text)) return number.number;
  const code = number.countryCallingCode;
  const withPlus = parsePhoneNumberFromString(`+${text}`);
  const hasCode = new RegExp(`^${code}\\D`).test(text) || withPlus?.getType() === 'MOBILE';
  return withPlus?.isValid() && withPlus.countryCallingCode === code && hasCode ? withPlus.number : null;
}

/** The same, with spaces for reading. */
export function toInternational(typed: string, defaultCountry: string): string | null {
  const number = toE164(typed, defaultCountry);
  return number && (parsePhoneNumberFromString(number)?.formatInternational() ?? number);
}

/** Each way in which a text writes one E.164 number. */
export function spellingsOfNumber(phone: string, text: string, defaultCountry: string): string[] {
  // The library's search is slow, and few texts come close.
  if (!text.replace(/\D/g, '').includes(phone.slice(-4))) return [];
  return findPhoneNumbersInText(text, knownCountry(defaultCountry))
    .filter(({ number }) => number.number === phone)
    .map(({ startsAt, endsAt }) => text.slice(startsAt, endsAt));
}
