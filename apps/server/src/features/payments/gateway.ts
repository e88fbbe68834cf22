/** Repeating a call with the same `key` has no second effect, and gives the first call's answer. */
interface Keyed {
  key: string;
}

/** Whole minor units of an ISO 4217 currency. */
interface Money {
  amount: number;
  currency: string;
}

/**
 * `declined` is a promise that nothing happened and nothing will under this key. When in doubt, throw:
 * an error, a time-out or any other answer means "unknown", and the call is repeated until it is known.
 */
export type GatewayAnswer = { status: 'approved'; ref: string } | { status: 'declined'; reason: string };

export interface GatewayCard {
  ref: string;
  brand: string;
  last4: string;
}

/** A card processor. Card numbers are typed on its own page and never pass through this interface. */
export interface PaymentGateway {
  /** Opens a page for entering a card, which sends the browser to `returnUrl` when it is done. */
  startCardSetup(request: Keyed & { returnUrl: string }): Promise<{ setupRef: string; url: string }>;
  /** Null until a card has been entered. */
  readCardSetup(setupRef: string): Promise<GatewayCard | null>;
  /** The card can't be authorised or charged afterwards. Its payments can still be refunded. */
  forgetCard(request: Keyed & { cardRef: string }): Promise<GatewayAnswer>;

  /** Reserves money. The answer's `ref` is the `holdRef`. */
  authorise(request: Keyed & Money & { cardRef: string }): Promise<GatewayAnswer>;
  /** Takes at most the hold, once, and releases the rest. The answer's `ref` is a `paymentRef`. */
  capture(request: Keyed & Money & { holdRef: string }): Promise<GatewayAnswer>;
  /** Releases a hold that was not captured. */
  void(request: Keyed & { holdRef: string }): Promise<GatewayAnswer>;
  /** Takes money without a hold. The answer's `ref` is a `paymentRef`. */
  charge(request: Keyed & Money & { cardRef: string }): Promise<GatewayAnswer>;
  /** Gives back part or all of a payment, and in total never more than it. */
  refund(request: Keyed & Money & { paymentRef: string }): Promise<GatewayAnswer>;
}
