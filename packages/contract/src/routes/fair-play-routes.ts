import { z } from 'zod';
import { limits } from '../limits';
import {
  amountSchema,
  emptySchema,
  idempotencyKeySchema,
  idSchema,
  lineSchema,
  positiveAmountSchema,
  seen,
} from '../models/basics';
import { debtLimitSchema, linkedAccountSchema, rideRecordSchema } from '../models/operator';
import { walletSchema } from '../models/payment';
import { rideSchema } from '../models/ride';
import { route } from './define';

const rideId = z.object({ rideId: idSchema });
const reason = lineSchema(limits.commentLength);

/** Settling debts and disputes. */
export const fairPlayRoutes = {
  payBalance: route(
    'user',
    'POST /wallet/payments',
    'Pay the balance due by card, up to the amount that the rider saw',
    z.object({ cardId: idSchema, amount: positiveAmountSchema }),
    walletSchema,
  ),
  keepRide: route(
    'user',
    'POST /rides/:rideId/keep',
    'Say that the ride is still wanted, after a driver reported that the rider did not come',
    rideId,
    rideSchema,
  ),
  correctFare: route(
    'operator',
    'PUT /operator/rides/:rideId/fare',
    'Set the fare of a flagged ride, or approve its held part. `from` is the fare that the operator saw',
    rideId.extend({ ...seen, fare: amountSchema.min(0).max(limits.amount), from: amountSchema, reason }),
    rideRecordSchema,
  ),
  recordBalancePaid: route(
    'operator',
    'POST /operator/rides/:rideId/balance-payments',
    "Record that this ride's rider paid towards their balance, to the operator or to this ride's driver",
    rideId.extend({
      ...seen,
      amount: positiveAmountSchema,
      paidTo: z.enum(['operator', 'driver']),
      reason,
      key: idempotencyKeySchema,
    }),
    rideRecordSchema,
  ),
  getDebtLimit: route(
    'operator',
    'GET /operator/debt-limit',
    'What a driver may owe before cash requests stop',
    emptySchema,
    debtLimitSchema,
  ),
  saveDebtLimit: route(
    'operator',
    'PUT /operator/debt-limit',
    'Set that limit. Null goes back to the default, which follows the fares',
    z.object({ ...seen, amount: positiveAmountSchema.nullable() }),
    debtLimitSchema,
  ),
  listLinkedAccounts: route(
    'operator',
    'GET /operator/users/:userId/linked-accounts',
    'Blocked, suspended or indebted accounts with the same licence, email or phone, deleted ones too',
    z.object({ userId: idSchema }),
    z.object({ accounts: z.array(linkedAccountSchema) }),
  ),
};
