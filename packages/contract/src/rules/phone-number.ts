import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max/es6';

/** A phone number as people type or paste it, as E.164; null when it is not a real number. */
export function toE164(typed: string, defaultCountry: string): string | null {
  const number = parsePhoneNumberFromString(
    typed.replace(/\p{Cf}/gu, ''),
    isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
  );
  return number?.isValid() ? number.number : null;
}
