import { z } from 'zod';

/** Every way the API says no: the HTTP status and the English sentence. The app translates by code. */
export const refusals = {
  invalid_input: [400, 'Some of what you entered needs another look.'],
  signed_out: [401, 'Please sign in again.'],
  forbidden: [403, 'You are not allowed to do that.'],
  account_blocked: [403, 'This account is blocked. Please contact the operator.'],
  not_found: [404, 'We could not find that.'],
  too_large: [413, 'That is too large to send.'],
  too_many_requests: [429, 'Too many requests. Please wait a moment.'],
  server_error: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'The service is unavailable right now. Please try again shortly.'],
  changed_meanwhile: [409, 'This has changed since you saw it, so nothing was done. Look at it again.'],
  key_reused: [409, 'Your first try went through, with the details that it had then. This one did not.'],

  profile_incomplete: [409, 'Add your name and phone number first.'],
  too_many_places: [409, 'You have saved as many places as you can. Delete one first.'],

  outside_city: [422, 'That place is outside our service area.'],
  no_route: [422, 'We could not find a road between those places.'],
  far_from_road: [422, 'That place is too far from any road where a driver can stop. Move the pin closer.'],
  no_street_there: [422, 'There is no street for cars or motorbikes there. Zoom in and choose again.'],
  stretch_too_long: [422, 'No stretch of 5 km or less joins those points. Close them one by one.'],
  too_many_closures: [409, 'No more streets can be closed. Reopen one first.'],
  trip_too_short: [422, 'The pickup and the drop-off are the same place.'],
  fares_unconfirmed: [
    409,
    'Booking is not open yet: the fares are still being set. Please contact the operator.',
  ],
  quote_expired: [409, 'That price has expired. Check the new one before you book.'],

  too_many_options: [409, 'There are as many ride options as a service can have. Edit one that is off.'],
  last_option: [409, 'This is the only option that riders can book. Switch another on first.'],

  cards_unavailable: [409, 'This service takes cash only.'],
  card_declined: [402, 'Your card was declined. Pay with cash or another card.'],
  card_unconfirmed: [402, 'We could not confirm your card. Try again, or pay with cash or another card.'],
  card_owes: [402, 'A payment with this card failed. Pay your balance in the Wallet, or pay another way.'],
  balance_unpaid: [402, 'Three rides are unpaid. Settle your balance in the Wallet to book again.'],
  payment_pending: [409, 'A payment for this ride is still on its way. Try again shortly.'],
  fare_over_cap: [409, 'That is more than the rider was told this journey could cost.'],
  unpaid_report_closed: [409, 'An unpaid fare can be reported for 24 hours only.'],
  card_in_use: [409, 'This card is held for a ride. You can delete it once that is settled.'],
  too_many_cards: [409, 'You have saved as many cards as you can. Delete one first.'],
  refund_too_large: [409, 'That is more than is left to refund on this ride.'],
  nothing_due: [409, 'There is nothing to settle here.'],

  ride_active: [409, 'Finish or cancel your current ride first.'],
  ride_ended: [409, 'This ride has already ended.'],
  wrong_ride_state: [409, 'That step does not fit where the ride is now.'],
  request_delayed: [409, 'That took too long to reach us. Please try again.'],
  offer_gone: [409, 'This request is no longer available.'],
  wrong_pin: [422, 'That PIN is wrong. Ask the rider again.'],
  pin_locked: [423, 'Too many wrong PINs. Start is locked for a minute.'],
  far_from_pickup: [409, 'You are far from the pickup. Confirm that you have arrived.'],
  far_from_dropoff: [409, 'You are far from the drop-off. Confirm that the trip ends here.'],
  no_show_too_soon: [409, 'Wait 5 minutes at the pickup before you say that the rider didn’t come.'],
  rating_closed: [409, 'A rating can be changed for 24 hours only.'],
  call_unavailable: [409, 'Call unavailable'],

  not_a_driver: [403, 'Apply to drive first.'],
  awaiting_verification: [403, 'Awaiting verification'],
  application_rejected: [403, 'Your application was not approved. Correct it and apply again.'],
  driver_suspended: [403, 'Your driver account is suspended. Please contact the operator.'],
  licence_expired: [403, 'Your driving licence has expired. Show the operator your new one.'],
  application_changed: [409, 'This application has changed. Look at it again before you decide.'],
  plate_taken: [409, 'Another approved driver already has this plate.'],
  photo_unreadable: [422, 'We could not read that photo. Use a JPEG, PNG or WebP picture.'],
  photo_heic: [422, 'That photo is in HEIC format. Save it as a JPEG and try again.'],
  photo_too_large: [413, 'That photo is too large. The most we take is 10 MB and 50 megapixels.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof refusals;

/** What can be wrong with one field. Schemas use these keys as their messages, so forms translate them. */
export const fieldProblems = {
  required: 'Fill this in.',
  too_long: 'That is too long.',
  invalid: 'That is not a valid value.',
  phone_invalid: 'Enter a full phone number, with its area code.',
  email_invalid: 'Enter an email address, such as name@example.com.',
  plate_invalid: 'Enter the plate with letters and digits only.',
  pin_invalid: 'Enter the 4 digits of the PIN.',
} as const;

export type FieldProblem = keyof typeof fieldProblems;

export const refusalBodySchema = z.object({
  code: z.enum(Object.keys(refusals) as [RefusalCode, ...RefusalCode[]]),
  message: z.string(),
  fields: z.array(z.object({ field: z.string(), problem: z.string(), message: z.string() })).optional(),
});

export type RefusalBody = z.infer<typeof refusalBodySchema>;
export type FieldRefusal = NonNullable<RefusalBody['fields']>[number];

/** A no that users may read. The server throws it, and the client throws it again on the other side. */
export class Refusal extends Error {
  readonly status: number;
  readonly fields?: FieldRefusal[];

  constructor(
    readonly code: RefusalCode,
    detail: { message?: string; fields?: FieldRefusal[] } = {},
  ) {
    // A newer server may send a code that this client lacks.
    const [status, sentence] = refusals[code] ?? refusals.invalid_input;
    super(detail.message ?? sentence);
    this.name = 'Refusal';
    this.status = status;
    this.fields = detail.fields;
  }

  static ofField(field: string, problem: FieldProblem): Refusal {
    return Refusal.ofIssues([{ path: [field], message: problem }]);
  }

  /** From a schema's issues: names each field that is wrong. */
  static ofIssues(issues: readonly { path: readonly PropertyKey[]; message: string }[]): Refusal {
    const fields = issues.slice(0, 10).map(({ path, message }) => ({
      field: path.join('.') || 'body',
      ...(Object.hasOwn(fieldProblems, message)
        ? { problem: message, message: fieldProblems[message as FieldProblem] }
        : { problem: 'invalid', message }),
    }));
    const message = fields.map((entry) => `${entry.field}: ${entry.message}`).join(' ');
    return new Refusal('invalid_input', { message, fields });
  }

  toBody(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
