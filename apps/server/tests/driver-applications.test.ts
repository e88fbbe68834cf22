import { limits } from '@ride/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { asFile, draftApplication, picture } from '@ride/test-kit/applications';
import { type TestPerson, TestServer } from '@ride/test-kit/test-server';

let server: TestServer;
let operator: TestPerson;
beforeAll(async () => {
  server = await TestServer.start();
  operator = await server.operator();
});
afterAll(() => server.close());

async function applicant(changes = {}) {
  const person = await server.rider();
  const application = await draftApplication(person, changes);
  const { appliedAt } = await person.api.applyToDrive(application);
  return { person, application, decision: { userId: person.id, appliedAt } };
}

describe('review', () => {
  test('a rejected driver sees why, corrects it and is approved, live', async () => {
    const { person, application, decision } = await applicant({ plate: 'NB A 1' });
    await person.connect();
    expect((await operator.api.listDrivers({ status: 'pending' })).items).toMatchObject([
      { userId: person.id, ...application },
    ]);

    await operator.api.rejectDriver({ userId: person.id, reason: 'The licence is blurred' });
    expect(await person.next('driver.profile')).toMatchObject({
      status: 'rejected',
      rejectReason: 'The licence is blurred',
    });

    const corrected = await draftApplication(person, { plate: 'NB A 1' });
    const { appliedAt } = await person.api.applyToDrive(corrected);
    await expect(operator.api.approveDriver(decision)).rejects.toMatchObject({ code: 'application_changed' });
    await operator.api.approveDriver({ ...decision, appliedAt });
    expect(await person.next('driver.profile', ({ status }) => status === 'approved')).toMatchObject({
      rejectReason: null,
    });
    expect((await person.fetch(`/v1/photos/${application.photos.licence}`)).status).toBe(404);
  });

  test('a change of vehicle needs a new approval, and a repeated request does not', async () => {
    const { person, application, decision } = await applicant({ plate: 'NB A 2' });
    await operator.api.approveDriver(decision);
    expect((await person.api.applyToDrive(application)).status).toBe('approved');
    expect((await person.api.applyToDrive({ ...application, vehicleType: 'bike' })).status).toBe('pending');
  });

  test('plates clash whatever their case, spaces or hyphens, and only one of two parallel approvals holds', async () => {
    const both = [await applicant({ plate: 'NB XY 123' }), await applicant({ plate: 'nb-xy123' })];
    const { plateClashes } = await operator.api.getDriver({ userId: both[1].person.id });
    expect(plateClashes).toEqual([
      { userId: both[0].person.id, name: both[0].person.details.name, status: 'pending' },
    ]);

    const results = await Promise.allSettled(
      both.map(({ decision }) => operator.api.approveDriver(decision)),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'plate_taken' } },
    ]);
  });

  test('a suspension takes the driver offline, outlasts a new application, and can be ended', async () => {
    const { person, application, decision } = await applicant({ plate: 'NB A 3' });
    await operator.api.approveDriver(decision);
    await person.api.goOnline({
      fix: { ...server.ctx.city.info.centre, heading: 0, accuracyM: 5, ageMs: 0 },
    });
    await person.connect();

    await operator.api.suspendDriver({ userId: person.id, reason: 'A complaint' });
    expect(await person.next('driver.profile')).toMatchObject({
      status: 'suspended',
      online: false,
      offlineReason: 'suspended',
    });
    await expect(person.api.applyToDrive(application)).rejects.toMatchObject({ code: 'driver_suspended' });
    expect(await operator.api.reinstateDriver({ userId: person.id })).toMatchObject({
      status: 'approved',
      online: false,
    });
    expect((await operator.api.listActions()).items.slice(0, 3).map(({ action }) => action)).toEqual([
      'driver.reinstated',
      'driver.suspended',
      'driver.approved',
    ]);
  });

  test('a suspended licence is recognised after its account was deleted', async () => {
    const { person, decision } = await applicant({ plate: 'NB A 4', licenceNo: 'Z 999-1' });
    await operator.api.approveDriver(decision);
    expect(
      (await operator.api.suspendDriver({ userId: person.id, reason: 'Fraud' })).licenceWasSuspended,
    ).toBe(false);
    await person.api.deleteAccount();
    const returning = await applicant({ plate: 'NB A 5', licenceNo: 'z9991' });
    expect((await operator.api.getDriver({ userId: returning.person.id })).licenceWasSuspended).toBe(true);
  });

  test('an application needs a profile and the applicant’s own photos', async () => {
    const nameless = await server.rider({ profile: false });
    const theirs = await draftApplication(nameless);
    await expect(nameless.api.applyToDrive(theirs)).rejects.toMatchObject({ code: 'profile_incomplete' });

    const person = await server.rider();
    const own = await draftApplication(person);
    const photos = { ...own.photos, selfie: theirs.photos.selfie };
    await expect(person.api.applyToDrive({ ...own, photos })).rejects.toMatchObject({
      fields: [{ field: 'photos.selfie' }],
    });
  });
});

describe('photos', () => {
  test('a sideways photo with a GPS position is stored upright and stripped', async () => {
    const person = await server.rider();
    const original = await picture(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 25/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

    const { id } = await person.api.uploadPhoto('licence', asFile(original));
    const stored = await sharp(await (await person.fetch(`/v1/photos/${id}`)).arrayBuffer()).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 40, height: 60 });
    expect([stored.exif, stored.orientation]).toEqual([undefined, undefined]);
  });

  test('what can’t be used is refused with its cause, whatever the file is called', async () => {
    const { api } = await server.rider();
    const refusalOf = (bytes: Buffer) =>
      api.uploadPhoto('selfie', asFile(bytes)).catch((error) => error.code);
    const png = await picture().png().toBuffer();
    const vast = await picture().jpeg().toBuffer();
    // Rewrites the frame header's height and width.
    vast.writeUInt32BE(0x2000_2000, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);

    expect(await refusalOf(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'))).toBe('photo_heic');
    expect(
      await refusalOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
    ).toBe('photo_unreadable');
    expect(await refusalOf(png.subarray(0, png.length - 40))).toBe('photo_unreadable');
    expect(await refusalOf(Buffer.alloc(0))).toBe('photo_unreadable');
    expect(await refusalOf(vast)).toBe('photo_too_large');
    expect(await refusalOf(Buffer.alloc(limits.photoBytes + 1))).toBe('photo_too_large');
    expect(await refusalOf(Buffer.alloc(2 * limits.photoBytes))).toBe('photo_too_large');
  });

  test('an upload that is no form is refused by its field', async () => {
    const person = await server.rider();
    for (const type of ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x']) {
      const response = await person.fetch('/v1/photos/selfie', {
        method: 'POST',
        headers: { 'content-type': type },
        body: '{}',
      });
      expect(await response.json(), type).toMatchObject({ fields: [{ field: 'photo' }] });
    }
  });

  test('a photo is for its owner and operators, and the selfie also for the matched rider', async () => {
    const { person, application, decision } = await applicant({ plate: 'NB A 6', vehicleType: 'bike' });
    const rider = await server.rider();
    const status = async (viewer: TestPerson, id: string) => (await viewer.fetch(`/v1/photos/${id}`)).status;
    const { licence, selfie } = application.photos;
    expect([
      await status(person, licence),
      await status(operator, licence),
      await status(rider, selfie),
    ]).toEqual([200, 200, 404]);
    expect((await fetch(`${server.url}/v1/photos/${selfie}`)).status).toBe(401);

    await operator.api.approveDriver(decision);
    const pickup = { ...server.ctx.city.info.centre, address: 'Marktplatz' };
    const dropoff = { lat: pickup.lat - 0.01, lng: pickup.lng, address: 'Südstadt' };
    await person.connect();
    await person.api.goOnline({ fix: { ...pickup, heading: 0, accuracyM: 5, ageMs: 0 } });
    const { id: quoteId } = await rider.api.createQuote({ pickup, dropoff });
    const ride = await rider.api.bookRide({
      quoteId,
      vehicleType: 'bike',
      payment: { method: 'cash' },
      key: 'booking-1',
    });
    await person.api.acceptOffer({ offerId: (await person.next('offer')).id });
    expect([await status(rider, selfie), await status(rider, licence)]).toEqual([200, 404]);
    await expect(person.api.applyToDrive({ ...application, make: 'Vespa' })).rejects.toMatchObject({
      code: 'ride_active',
    });

    await rider.api.cancelRide({ rideId: ride.id, key: 'cancel-01' });
    expect(await status(rider, selfie)).toBe(404);
    expect((await rider.api.listPlaces()).recent).toEqual([ride.dropoff]);
  });

  test('unused uploads don’t pile up, and the application’s photo stays', async () => {
    const { person, application } = await applicant({ plate: 'NB A 7' });
    for (let round = 0; round < 5; round++) await draftApplication(person);
    const kept = await server.ctx.db
      .selectFrom('photos')
      .select('id')
      .where('userId', '=', person.id)
      .execute();
    expect(kept).toHaveLength(12);
    expect(kept).toContainEqual({ id: application.photos.selfie });
  });
});
