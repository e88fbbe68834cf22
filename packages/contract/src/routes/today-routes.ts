import { z } from 'zod';
import { amountSchema, cursorSchema, emptySchema, idSchema, pageSchema, seen } from '../models/basics';
import { driverRecordSchema } from '../models/operator';
import { daySchema, ratingRecordSchema, todaySchema } from '../models/today';
import { route } from './define';

export const todayRoutes = {
  getToday: route(
    'operator',
    'GET /operator/today',
    'The city now, what waits, and the totals of some days. `to` is today and `from` is `to`, unless given',
    z.object({ from: daySchema.optional(), to: daySchema.optional() }),
    todaySchema,
  ),
  setLicenceExpiry: route(
    'operator',
    'PUT /operator/drivers/:userId/licence',
    "Record the last day of a driver's licence. Null is a licence that never expires",
    z.object({ ...seen, userId: idSchema, licenceExpiresOn: daySchema.nullable() }),
    driverRecordSchema,
  ),
  listRideRatings: route(
    'operator',
    'GET /operator/rides/:rideId/ratings',
    'How the two sides rated a ride',
    z.object({ rideId: idSchema }),
    z.object({ ratings: z.array(ratingRecordSchema) }),
  ),
  listUserRatings: route(
    'operator',
    'GET /operator/users/:userId/ratings',
    'The ratings that someone was given, newest first',
    cursorSchema.extend({ userId: idSchema }),
    pageSchema(ratingRecordSchema),
  ),
  getBalanceTotals: route(
    'operator',
    'GET /operator/balance-totals',
    'What all drivers together are owed, and owe',
    emptySchema,
    z.object({ owedToDrivers: amountSchema, owedByDrivers: amountSchema }),
  ),
};
