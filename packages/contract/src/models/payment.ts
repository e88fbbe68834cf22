import { z } from 'zod';
import { amountSchema, idSchema, instantSchema, vehicleTypeSchema } from './basics';
import { optionLabelSchema } from './ride-option';

export const cardFaceSchema = z.object({ brand: z.string(), last4: z.string() });
export const savedCardSchema = cardFaceSchema.extend({ id: idSchema, isDefault: z.boolean() });
export type SavedCard = z.infer<typeof savedCardSchema>;

export const walletSchema = z.object({
  cards: z.array(savedCardSchema),
  balanceDue: amountSchema,
  /** Cash paid beyond earlier fares. It comes off the next ride. */
  credit: amountSchema,
  /** Too many rides are unpaid, and booking waits until the balance is settled. */
  bookingPaused: z.boolean(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const paymentMethodSchema = z.enum(['card', 'cash']);
export const paymentChoiceSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('cash') }),
  z.object({ method: z.literal('card'), cardId: idSchema }),
]);
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

/** What became of a ride's money. Only what the gateway has confirmed counts. */
export const paymentSummarySchema = z.object({
  /** `pending` while a call to the gateway is still unanswered. */
  state: z.enum(['pending', 'settled']),
  held: amountSchema,
  charged: amountSchema,
  released: amountSchema,
  paidInCash: amountSchema,
  refunded: amountSchema,
  /** What could not be collected, and went to the rider's balance. */
  due: amountSchema,
});
export type PaymentSummary = z.infer<typeof paymentSummarySchema>;

const earningsTotalSchema = z.object({ payout: amountSchema, rides: z.int() });

const workedTotalSchema = earningsTotalSchema.extend({
  /** What the driver took in cash, riders' earlier balances included. */
  cash: amountSchema,
  onlineS: z.int(),
});

export const earningsSchema = z.object({
  currency: z.string(),
  today: workedTotalSchema,
  /** Monday to Sunday, in the city's time. Dates are YYYY-MM-DD. */
  week: workedTotalSchema.extend({ days: z.array(earningsTotalSchema.extend({ date: z.string() })) }),
  /** Positive: the operator owes the driver. Negative: the driver owes commission. */
  balance: amountSchema,
  /** Once the driver owes this much, they get no cash requests. */
  debtLimit: amountSchema.nullable(),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const earningSchema = z.object({
  rideId: idSchema,
  kind: z.enum(['fare', 'cancel_fee']),
  at: instantSchema,
  vehicleType: vehicleTypeSchema,
  optionId: idSchema,
  option: optionLabelSchema,
  pickupAddress: z.string(),
  dropoffAddress: z.string(),
  paymentMethod: paymentMethodSchema,
  fare: amountSchema,
  commission: amountSchema,
  payout: amountSchema,
});
export type Earning = z.infer<typeof earningSchema>;
