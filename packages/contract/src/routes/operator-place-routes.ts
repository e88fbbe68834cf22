import { z } from 'zod';
import { emptySchema, idSchema, seen } from '../models/basics';
import { operatorPlaceSchema } from '../models/place';
import { route } from './define';

export const operatorPlaceRoutes = {
  listOperatorPlaces: route(
    'operator',
    'GET /operator/places',
    "The operator's own places, which search ranks first",
    emptySchema,
    z.object({ places: z.array(operatorPlaceSchema) }),
  ),
  saveOperatorPlace: route(
    'operator',
    'PUT /operator/places/:placeId',
    'Add a place under an id of your choice, or change it',
    operatorPlaceSchema.omit({ id: true }).extend({ placeId: idSchema }).extend(seen),
    operatorPlaceSchema,
  ),
  deleteOperatorPlace: route(
    'operator',
    'DELETE /operator/places/:placeId',
    "Delete one of the operator's places",
    z.object({ ...seen, placeId: idSchema }),
    emptySchema,
  ),
};
