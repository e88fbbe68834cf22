import { screen } from '@testing-library/react-native';

import { pass, phone, restartApp, setNetwork, tap } from '../support/app';
import { activeStatuses, euros, riderAt } from './scenes';

test('AC9 a cancel 3 min after the match shows the fee first, then charges it', async () => {
  const { rider, ride } = await riderAt('matched');
  const fee = euros(ride().rates.cancelFee);
  await pass(180_000);
  await tap(`Cancel · ${fee} fee`);
  expect(screen.getByText(/It is added to your next ride/)).toBeVisible();
  expect(ride().status).toBe('matched');

  await tap('The wait is too long');
  await tap(`Cancel ride and pay ${fee}`);
  await pass(500);
  expect(ride()).toMatchObject({ status: 'cancelled', cancelReason: 'waiting_too_long' });
  expect(rider.user.balanceDue).toBe(ride().rates.cancelFee);
  expect(screen.getByText('Receipt')).toBeVisible();
  expect(screen.getAllByText(fee)[0]).toBeVisible();
});

test('a cancel in the first 2 min is free, whatever the phone’s clock says', async () => {
  jest.setSystemTime(Date.now() + 3_600_000);
  const { rider, ride } = await riderAt('matched');
  await pass(30_000);
  await tap(/^Cancel · free for 1:2\d$/);
  await tap('Keep my ride');
  expect(ride().status).toBe('matched');

  await tap(/^Cancel · free for/);
  await tap('Cancel ride for free');
  expect(ride().status).toBe('cancelled');
  expect(rider.user.balanceDue).toBe(0);
});

test('a fee that begins while the question is open is not bought by a tap already on its way', async () => {
  const { ride } = await riderAt('matched');
  await pass(112_000);
  await tap(/^Cancel · free for/);
  for (let waited = 0; waited < 20 && screen.queryByText('Cancel ride for free'); waited++) await pass(500);
  await tap(/^Cancel ride and pay/);
  expect(ride().status).toBe('matched');
  await pass(2000);
  expect(screen.getByRole('button', { name: /^Cancel ride and pay/ })).toBeEnabled();
});

test('a trip under way is never called free to cancel, since its distance may be billed', async () => {
  const { ride } = await riderAt('in_progress');
  await tap('Cancel trip');
  expect(screen.getByText(/may bill the distance driven/)).toBeVisible();
  expect(screen.queryByText(/free/)).toBeNull();
  await tap('Cancel ride');
  expect(ride().status).toBe('cancelled');
});

test.each(activeStatuses)(
  'an offline cancel of a %s ride is pending until it is delivered',
  async (status) => {
    const { ride } = await riderAt(status);
    await pass(2000);
    await setNetwork('down');
    await tap(/^Cancel (· free|trip)/);
    if (status !== 'requested') await tap(/^Cancel ride/);
    await pass(2000);
    expect(screen.getByText(/^Cancel pending/)).toBeVisible();

    await restartApp();
    await pass(2000);
    expect(screen.getByText(/^Cancel pending/)).toBeVisible();
    expect(ride().status).toBe(status);

    await setNetwork('up');
    await pass(6000);
    expect(ride().status).toBe('cancelled');
    expect(screen.queryByText(/^Cancel pending/)).toBeNull();
    expect(phone.server.state.rides.size).toBe(1);
  },
);
