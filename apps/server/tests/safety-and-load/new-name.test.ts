import { driverAt, fixAt, refused, rideIn, startRideServer, station } from '@ride/test-kit/ride-steps';
import { expect, test } from 'vitest';

const rename = (person, name) => person.api.saveProfile({ name, phone: person.details.phone });

test('an approved driver who takes another name is offline until it has been reviewed', async () => {
  const server = await startRideServer();
  const [driver, { api }] = [await driverAt(server, station), await server.operator()];
  const userId = driver.id;
  await rename(driver, driver.details.name.toUpperCase());
  expect((await api.getDriver({ userId })).status).toBe('approved');

  await rename(driver, 'Someone Else');
  await driver.next('driver.profile', ({ status, online }) => status === 'pending' && !online);
  await expect(driver.api.goOnline({ fix: fixAt(station) })).rejects.toMatchObject({ status: 403 });
  const [{ appliedAt, ...waiting }] = (await api.listDrivers({ status: 'pending' })).items;
  expect(waiting).toMatchObject({ name: 'Someone Else', formerName: driver.details.name.toUpperCase() });

  await rename(driver, 'A Third');
  await expect(api.approveDriver({ userId, appliedAt })).rejects.toMatchObject(
    refused('application_changed'),
  );
  const seen = await api.getDriver({ userId });
  expect(await api.approveDriver({ userId, appliedAt: seen.appliedAt })).toMatchObject({
    status: 'approved',
    formerName: null,
  });
});

test('a driver on a ride, or suspended, keeps the name that was approved', async () => {
  const { server, driver, rider } = await rideIn('matched');
  await expect(rename(driver, 'Someone Else')).rejects.toMatchObject(refused('ride_active'));
  expect((await rename(rider, 'Someone Else')).name).toBe('Someone Else');
  const suspended = await server.driver({ status: 'suspended' });
  await expect(rename(suspended, 'Someone Else')).rejects.toMatchObject(refused('driver_suspended'));
  expect((await suspended.api.getAccount()).name).toBe(suspended.details.name);
});
