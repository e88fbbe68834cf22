import { z } from 'zod';
import { emptySchema, idSchema, seen } from '../models/basics';
import { driverProfileSchema } from '../models/driver';
import {
  driverRecordSchema,
  fareFiguresSchema,
  fareTableRecordSchema,
  rideOptionRecordSchema,
} from '../models/operator';
import { optionIdsSchema, rideOptionSchema } from '../models/ride-option';
import { route } from './define';

export const optionRoutes = {
  listRideOptions: route(
    'user',
    'GET /ride-options',
    'The options that riders can book',
    emptySchema,
    z.object({ options: z.array(rideOptionSchema) }),
  ),
  takeOptions: route(
    'user',
    'PUT /driver/options',
    'Choose which of the allowed options to take',
    z.object({ optionIds: optionIdsSchema }),
    driverProfileSchema,
  ),

  listRideOptionRecords: route(
    'operator',
    'GET /operator/ride-options',
    'Every ride option with its fare table',
    emptySchema,
    z.object({ options: z.array(rideOptionRecordSchema) }),
  ),
  saveRideOption: route(
    'operator',
    'PUT /operator/ride-options/:optionId',
    'Add or change an option. A new one is offered once its fares are saved',
    rideOptionRecordSchema.omit({ fares: true }).extend(seen),
    rideOptionRecordSchema,
  ),
  saveOptionFares: route(
    'operator',
    'PUT /operator/ride-options/:optionId/fares',
    "Save and confirm an option's fare table",
    fareFiguresSchema.extend({ ...seen, optionId: idSchema }),
    fareTableRecordSchema,
  ),
  allowOptions: route(
    'operator',
    'PUT /operator/drivers/:userId/options',
    "Say which options a driver's vehicle may serve",
    z.object({ ...seen, userId: idSchema, optionIds: optionIdsSchema }),
    driverRecordSchema,
  ),
};
