import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { fileRoutes } from '@ride/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseInput } from '../../http/parse-input';
import { requestRates } from '../../http/server-limits';
import type { CityDeps } from './deps';

const index = z
  .string()
  .regex(/^\d{1,9}$/, 'invalid')
  .transform(Number);
const tileAddress = z.object({ z: index, x: index, y: index });

/** A day, so that a newly imported map shows by the next. */
const CACHING = 'public, max-age=86400, stale-while-revalidate=604800';

export function mountTiles(app: FastifyInstance, ctx: CityDeps): void {
  const { access, path } = fileRoutes.getTile;
  app.get(
    path,
    { onRequest: app.guard(access, requestRates.tilesPerAddress) },
    async ({ params, headers }, reply) => {
      const address = parseInput(tileAddress, params);
      const tile = ctx.city.tile(address.z, address.x, address.y);
      reply.header('cache-control', CACHING);
      if (!tile) return reply.code(204).send();

      const etag = `W/"${createHash('sha1').update(tile).digest('base64url')}"`;
      reply.headers({ etag, vary: 'accept-encoding' });
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      reply.type('application/x-protobuf');
      if (!headers['accept-encoding']?.includes('gzip')) return gunzipSync(tile);
      return reply.header('content-encoding', 'gzip').send(tile);
    },
  );
}
