import {
  type CountryCode,
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max/es6';

const knownCountry = (country: string): CountryCode | undefined =>
  isSupportedCountry(country) ? country : undefined;

/** A phone number as people type or paste it, as E.164; null when it is not a real number. */
export function toE164(typed: string, defaultCountry: string): string | null {
  const number = parsePhoneNumberFromString(typed.replace(/\p{Cf}/gu, ''), knownCountry(defaultCountry));
  return number?.isValid() ? number.number : null;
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
