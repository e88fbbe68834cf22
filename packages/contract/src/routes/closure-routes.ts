import { z } from 'zod';
import { limits } from '../limits';
import { emptySchema, idSchema, instantSchema, pointSchema, seen } from '../models/basics';
import { route } from './define';

const stretchSchema = z.object({
  polyline: z.string(),
  lengthM: z.int(),
  /** The names of its streets, with commas between. Empty if they have none. */
  name: z.string(),
});

const closureSchema = stretchSchema.extend({
  id: idSchema,
  closedAt: instantSchema,
  /** Null until it is reopened. */
  endsAt: instantSchema.nullable(),
});
export type StreetClosure = z.infer<typeof closureSchema>;

/** The stretch takes in the whole block under each, and the streets between them. */
const points = z.array(pointSchema).min(1).max(limits.closurePoints);
const LATEST_END = Date.UTC(2200, 0);

export const closureRoutes = {
  listClosures: route(
    'operator',
    'GET /operator/closures',
    'The streets that are closed now, newest first',
    emptySchema,
    z.object({ closures: z.array(closureSchema) }),
  ),
  findStretch: route(
    'operator',
    'POST /operator/stretches',
    'The stretch of street that some points would close',
    z.object({ points }),
    stretchSchema,
  ),
  closeStreet: route(
    'operator',
    'PUT /operator/closures/:closureId',
    'Close a stretch in both directions, under an id of your choice',
    z.object({
      ...seen,
      closureId: idSchema,
      points,
      endsAt: z.int().max(LATEST_END).nullable().default(null),
    }),
    closureSchema,
  ),
  reopenStreet: route(
    'operator',
    'DELETE /operator/closures/:closureId',
    'Reopen a closed street',
    z.object({ ...seen, closureId: idSchema }),
    emptySchema,
  ),
};
