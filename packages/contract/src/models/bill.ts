import { z } from 'zod';
import { amountSchema, idSchema, instantSchema } from './basics';
import { earningSchema } from './payment';

const chargeSchema = z.object({
  kind: z.enum([
    'fare',
    /** The fare as it was billed, before an operator lowered it by a refund or a waiver. */
    'uncorrected_fare',
    'cancel_fee',
    /** What was driven before a cancel. */
    'distance',
    /** What a driver drove before leaving the rest to another. */
    'first_stretch',
    'earlier_balance',
    'credit_used',
    'credit_given',
    'waiver',
    'refund',
  ]),
  amount: amountSchema,
  /** The other ride that a balance or a credit comes from. */
  rideId: idSchema.nullable(),
});

const billPaymentSchema = z.object({
  /** `pending` awaits the gateway. `returned` is negative. */
  kind: z.enum(['card', 'cash', 'pending', 'owed', 'returned']),
  amount: amountSchema,
  /** The later ride with which it was paid. */
  rideId: idSchema.nullable(),
});

/** A rider's account of one ride. The charges add up to `total`, and so do the payments. */
export const rideAccountSchema = z.object({
  charges: z.array(chargeSchema),
  payments: z.array(billPaymentSchema),
  total: amountSchema,
  /** What this ride itself has cost: the total without other rides' balances and credit. */
  cost: amountSchema,
  owed: amountSchema,
});
export type RideAccount = z.infer<typeof rideAccountSchema>;

const statementLineSchema = z.object({
  kind: z.enum([
    'fare',
    'cancel_fee',
    'commission',
    /** The driver's share of a cancel fee, once the rider has paid it. */
    'fee_share',
    'fare_corrected',
    'cash_collected',
    /** Cash that the driver took for what the rider owed from other rides. */
    'debt_collected',
    'cash_not_received',
    'paid_out',
    'paid_in',
    'settlement_reversed',
  ]),
  amount: amountSchema,
});

/** One change to a driver's balance: a ride's, or a settlement. */
export const statementRowSchema = z.object({
  id: z.int(),
  at: instantSchema,
  ride: earningSchema.omit({ kind: true, at: true, fare: true, commission: true, payout: true }).nullable(),
  /** Positive lines are in the driver's favour. */
  lines: z.array(statementLineSchema),
  /** What the row adds to the driver's earnings. */
  payout: amountSchema,
  /** After this row. */
  balance: amountSchema,
});
export type StatementRow = z.infer<typeof statementRowSchema>;
