import { z } from 'zod';
import { limits } from '../limits';
import {
  cursorSchema,
  emptySchema,
  idempotencyKeySchema,
  idSchema,
  instantSchema,
  lineSchema,
  pageSchema,
  paragraphSchema,
  positiveAmountSchema,
  seen,
} from '../models/basics';
import { driverStatusSchema } from '../models/driver';
import { fareTableSchema } from '../models/fare';
import {
  driverBalanceSchema,
  driverRecordSchema,
  fareTableRecordSchema,
  operatorActionSchema,
  rideOutcomeSchema,
  rideRecordSchema,
  rideRowSchema,
  settlementSchema,
  userRecordSchema,
} from '../models/operator';
import { rideStatusSchema } from '../models/ride';
import { optionIdsSchema } from '../models/ride-option';
import { daySchema, overviewSchema } from '../models/today';
import { route } from './define';

const userId = z.object({ userId: idSchema });
const rideId = z.object({ rideId: idSchema });
const reason = lineSchema(limits.commentLength);
const search = cursorSchema.extend({ query: paragraphSchema(limits.listFilterLength).optional() });

export const operatorRoutes = {
  getOverview: route(
    'operator',
    'GET /operator/overview',
    'What waits for an operator. Counts stop at 100',
    emptySchema,
    overviewSchema,
  ),

  listDrivers: route(
    'operator',
    'GET /operator/drivers',
    'Drivers by status, approved ones whose licence is `expiring`, or those of any status that `query` finds',
    search.extend({ status: z.enum([...driverStatusSchema.options, 'expiring']) }),
    pageSchema(driverRecordSchema),
  ),
  getDriver: route('operator', 'GET /operator/drivers/:userId', 'One driver', userId, driverRecordSchema),
  approveDriver: route(
    'operator',
    'POST /operator/drivers/:userId/approve',
    'Approve the application that was sent at `appliedAt`',
    userId.extend({
      ...seen,
      appliedAt: instantSchema,
      optionIds: optionIdsSchema.optional(),
      licenceExpiresOn: daySchema.nullable().optional(),
    }),
    driverRecordSchema,
  ),
  rejectDriver: route(
    'operator',
    'POST /operator/drivers/:userId/reject',
    'Reject an application',
    userId.extend({ ...seen, reason }),
    driverRecordSchema,
  ),
  suspendDriver: route(
    'operator',
    'POST /operator/drivers/:userId/suspend',
    'Suspend a driver',
    userId.extend({ ...seen, reason }),
    driverRecordSchema,
  ),
  reinstateDriver: route(
    'operator',
    'POST /operator/drivers/:userId/reinstate',
    'End a suspension',
    userId.extend(seen),
    driverRecordSchema,
  ),
  reconsiderDriver: route(
    'operator',
    'POST /operator/drivers/:userId/reconsider',
    'Take back an approval or a rejection, so that the application waits again',
    userId.extend(seen),
    driverRecordSchema,
  ),

  listUsers: route(
    'operator',
    'GET /operator/users',
    'Find users by name, email, phone, plate or id',
    search,
    pageSchema(userRecordSchema),
  ),
  setUserBlocked: route(
    'operator',
    'PUT /operator/users/:userId/blocked',
    'Block or unblock a user',
    userId.extend({ ...seen, blocked: z.boolean() }),
    userRecordSchema,
  ),
  issueResetLink: route(
    'operator',
    'POST /operator/users/:userId/reset-link',
    'A link that sets a new password',
    userId,
    z.object({ url: z.string() }),
  ),

  listFareTables: route(
    'operator',
    'GET /operator/fares',
    "The standard options' fare tables",
    emptySchema,
    z.object({ tables: z.array(fareTableRecordSchema) }),
  ),
  saveFareTable: route(
    'operator',
    'PUT /operator/fares/:vehicleType',
    "Save and confirm a standard option's fare table",
    fareTableSchema.omit({ currency: true }).extend(seen),
    fareTableRecordSchema,
  ),

  listRides: route(
    'operator',
    'GET /operator/rides',
    "A queue of rides, or those found by ride id or number, or by a user's name, email, phone, plate or id",
    search.extend({
      queue: z.enum(['all', 'active', 'flagged', 'refunds', 'ratings']).default('all'),
      status: z.enum([...rideStatusSchema.options, 'unserved']).optional(),
      /** The first and last day of the request, in the city's time zone. */
      from: daySchema.optional(),
      to: daySchema.optional(),
    }),
    pageSchema(rideRowSchema),
  ),
  getRideRecord: route(
    'operator',
    'GET /operator/rides/:rideId',
    'All about one ride',
    rideId,
    rideRecordSchema,
  ),
  refundRide: route(
    'operator',
    'POST /operator/rides/:rideId/refunds',
    'Give money back',
    rideId.extend({ ...seen, amount: positiveAmountSchema, reason, key: idempotencyKeySchema }),
    rideRecordSchema,
  ),
  waiveBalance: route(
    'operator',
    'POST /operator/rides/:rideId/waive',
    "Waive the balance due of this ride's rider",
    rideId.extend({ ...seen, reason }),
    rideRecordSchema,
  ),
  billDistance: route(
    'operator',
    'POST /operator/rides/:rideId/bill-distance',
    'Bill what was driven before a cancel',
    rideId.extend(seen),
    rideRecordSchema,
  ),
  endRide: route(
    'operator',
    'POST /operator/rides/:rideId/end',
    'Complete or cancel a stuck ride',
    rideId.extend({ ...seen, outcome: z.enum(['complete', 'cancel']), reason }),
    rideRecordSchema,
  ),
  clearFlags: route(
    'operator',
    'POST /operator/rides/:rideId/clear-flags',
    'Take a ride off the queues',
    rideId.extend(seen),
    rideRecordSchema,
  ),

  listRideOutcomes: route(
    'operator',
    'GET /operator/ride-outcomes',
    'The estimate and the outcome of the latest completed rides',
    emptySchema,
    z.object({ rides: z.array(rideOutcomeSchema) }),
  ),

  listBalances: route(
    'operator',
    'GET /operator/balances',
    'What each driver is owed or owes',
    search.extend({ sort: z.enum(['owes_most', 'owed_most']).optional() }),
    pageSchema(driverBalanceSchema),
  ),
  recordSettlement: route(
    'operator',
    'POST /operator/balances/:userId/settlements',
    'Record money paid to or received from a driver',
    userId.extend({
      ...seen,
      direction: z.enum(['paid', 'received']),
      amount: positiveAmountSchema,
      note: paragraphSchema(limits.commentLength).optional(),
      key: idempotencyKeySchema,
    }),
    driverBalanceSchema,
  ),
  listSettlements: route(
    'operator',
    'GET /operator/balances/:userId/settlements',
    "A driver's latest settlements that have not been reversed",
    userId,
    z.object({ settlements: z.array(settlementSchema) }),
  ),
  reverseSettlement: route(
    'operator',
    'POST /operator/balances/:userId/reversals',
    'Take back a settlement that was recorded in error',
    userId.extend({ ...seen, settlementId: z.int(), reason }),
    driverBalanceSchema,
  ),

  listActions: route(
    'operator',
    'GET /operator/actions',
    "The log of operators' actions: all, or those of one kind, by one operator or about one thing",
    cursorSchema.extend({
      action: z
        .string()
        .regex(/^[a-z_.]{1,64}$/, 'invalid')
        .optional(),
      operatorId: idSchema.optional(),
      targetId: idSchema.optional(),
    }),
    pageSchema(operatorActionSchema),
  ),
};
