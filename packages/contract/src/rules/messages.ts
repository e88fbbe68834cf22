import { limits } from '../limits';
import { type MessageContent, phrases, type RideMessage } from '../models/message';
import type { RideStatus } from '../models/ride';
import { Refusal } from '../refusal';
import { hasDriver, isActive } from './ride-states';

const HIDDEN = '•••';
/** Seven digits or more in any script, however spaced. Shape alone decides: a local number is not a valid one. */
const PHONE_NUMBER = /[+＋(]{0,2}\p{Nd}(?:[\s\p{Pd}\p{Cf}\p{M}./()_·−]{0,3}\p{Nd}){6,}/gu;
const DATE_OR_TIME_SPAN = /^\(?(\d\d?[./]\d\d?[./]20\d\d|[0-2]?\d\.[0-5]\d ?[-–] ?[0-2]?\d\.[0-5]\d)$/;
const HOUSE_AND_POSTCODE = /^[1-9]\d{0,2} \d{5,6}$/;
const GRID_ADDRESS = /^[1-9]\d{0,2} \d{1,3} ?[-–] ?\d{1,3}( \d{3,6})?$/;
const GRID_STREET = /\b(calle|cll?|carrera|cra?|kra?|avenida|av|diagonal|dg|transversal|tv)\.? $/i;

/** "Hauptstraße 14 17033 Neubrandenburg" or "Calle 100 15-30". The same digits without those words may be a phone's. */
function isInAddress(before: string, digits: string, after: string): boolean {
  if (GRID_ADDRESS.test(digits)) return GRID_STREET.test(before);
  return HOUSE_AND_POSTCODE.test(digits) && /\p{L}\.? $/u.test(before) && /^,? \p{Lu}/u.test(after);
}

/** Neither side of a ride is ever shown the other's phone number, even one that they typed. */
export function hidePhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER, (digits, start: number) =>
    DATE_OR_TIME_SPAN.test(digits) ||
    isInAddress(text.slice(0, start), digits, text.slice(start + digits.length))
      ? digits
      : HIDDEN,
  );
}

/** What is stored and shown of a booking's note. */
export function noteBody(note: string | null | undefined): string | null {
  return note ? hidePhoneNumbers(note.replace(/\s+/g, ' ')) : null;
}

/** What is stored and shown of a message. */
export function messageBody({ text, phrase }: MessageContent): Pick<RideMessage, 'text' | 'phrase'> {
  if (phrase && text) throw Refusal.ofField('text', 'invalid');
  if (phrase) return { phrase, text: phrases[phrase] };
  if (!text) throw Refusal.ofField('text', 'required');
  return { phrase: null, text: hidePhoneNumbers(text) };
}

/** `writtenFor` is the match that the sender knew of. A message that waited offline must not reach the next driver. */
export function assertMayMessage(
  ride: { status: RideStatus; acceptedAt: number | null },
  writtenFor: number | undefined,
): void {
  if (!isActive(ride.status)) throw new Refusal('ride_ended');
  if (!hasDriver(ride.status) || (writtenFor ?? ride.acceptedAt) !== ride.acceptedAt)
    throw new Refusal('wrong_ride_state');
}

/** `sentAts` are the times of the sender's earlier messages. */
export function assertMessageRate(sentAts: number[], now: number): void {
  if (sentAts.filter((at) => at > now - 60_000).length >= limits.messagesPerMinute)
    throw new Refusal('too_many_requests');
}
