import multipart from '@fastify/multipart';
import { fileRoutes, idSchema, limits, photoKindSchema, Refusal } from '@ride/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requestRates } from '../../http/server-limits';
import { errorCode } from '../../runtime/error-code';
import { photosWaiting } from './clean-photo';
import type { DriversDeps } from './deps';
import { readPhoto, storePhoto } from './photos';

/** Room for the form around the photo. */
const FORM_BYTES = 16 * 1024;
/** Each holds up to 10 MB while it waits to be decoded. */
const MOST_WAITING = 12;

async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > limits.photoBytes + FORM_BYTES) {
    throw new Refusal('photo_too_large');
  }
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal('photo_too_large');
    throw Refusal.ofField('photo', 'invalid');
  }
  throw Refusal.ofField('photo', 'required');
}

export async function mountPhotoRoutes(app: FastifyInstance, ctx: DriversDeps): Promise<void> {
  const { uploadPhoto, getPhoto } = fileRoutes;
  await app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, fields: 4, fieldSize: 1024 },
  });

  app.post<{ Params: { kind: string } }>(
    uploadPhoto.path,
    { onRequest: app.guard(uploadPhoto.access, requestRates.photoUploads) },
    async (request) => {
      const kind = photoKindSchema.safeParse(request.params.kind).data;
      if (!kind) throw Refusal.ofField('kind', 'invalid');
      const bytes = await receivePhoto(request);
      if (photosWaiting() >= MOST_WAITING) throw new Refusal('unavailable');
      return { id: await storePhoto(ctx, request.user.id, kind, bytes) };
    },
  );

  app.get<{ Params: { photoId: string } }>(
    getPhoto.path,
    { onRequest: app.guard(getPhoto.access, requestRates.perUser, 'getPhoto') },
    async ({ params, user }, reply) => {
      if (!idSchema.safeParse(params.photoId).success) throw Refusal.ofField('photoId', 'invalid');
      const jpeg = await readPhoto(ctx, params.photoId, user);
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );
}
