import { type DriverApplication, photoKinds } from '@ride/contract';
import { sql } from 'kysely';
import sharp from 'sharp';
import type { TestPerson, TestServer } from './test-server';

export const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const asFile = (bytes: Buffer) =>
  new File([new Uint8Array(bytes)], 'photo.jpg', { type: 'image/jpeg' });

/** An application whose three photos are uploaded. */
export async function draftApplication(person: TestPerson, changes: Partial<DriverApplication> = {}) {
  const file = asFile(await picture().jpeg().toBuffer());
  const photos = { licence: '', registration: '', selfie: '' };
  for (const kind of photoKinds) photos[kind] = (await person.api.uploadPhoto(kind, file)).id;
  const vehicle = {
    vehicleType: 'car' as const,
    make: 'VW Golf',
    plate: 'NB XY 123',
    licenceNo: 'B072RRE2I55',
  };
  return { ...vehicle, photos, ...changes };
}

/** Every row of every table, as lower-case text. */
export async function dumpDatabase({ ctx: { db } }: TestServer) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db)));
  return JSON.stringify(rows).toLowerCase();
}
