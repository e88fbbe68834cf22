import multipart, { type MultipartFile } from '@fastify/multipart';
import { fileRoutes, idSchema, limits, photoKindSchema, Refusal } from '@ride/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requestRates } from '../../http/server-limits';
import { photosWaiting } from './clean-photo';
import type { DriversDeps } from './deps';
import { readPhoto, storePhoto } from './photos';

/** Room for the form around the photo. */
const FORM_BYTES = 16 * 1024;
/** Each holds up to 10 MB while it waits to be decoded. */
const MOST_WAITING = 12;

/** A fast link delivers megabytes in one turn of the event loop, unless the reader takes its time. */
async function readInSteps({ clock }: DriversDeps, { file }: MultipartFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    chunks.push(chunk);
    await clock.giveWay();
  }
  return Buffer.concat(chunks);
}

async function receivePhoto(ctx: DriversDeps, request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > limits.photoBytes + FORM_BYTES) {
    throw new Refusal('photo_too_large');
  }
  const invalid = (): never => {
    throw Refusal.ofField('photo', 'invalid');
  };
  const part = await request.file({ throwFileSizeLimit: false }).catch(invalid);
  if (!part) throw Refusal.ofField('photo', 'required');
  const bytes = await readInSteps(ctx, part).catch(invalid);
  if (part.file.truncated) throw new Refusal('photo_too_large');
  return bytes;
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
      const bytes = await receivePhoto(ctx, request);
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
