import { readFile } from 'node:fs/promises';
import { limits } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard, cash, dropoff, MINUTE, pickup, tapOn } from '@ride/test-kit/money';
import { fill, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

test('an operator finds a ride, reads its record and refunds a part once, though the reply is lost', async () => {
  const desk = await openDesk();
  const { page, rider, driver, rowsOf, factOf } = desk;
  for (let count = 0; count < limits.pageSize; count++)
    await rider.api.cancelRide(tapOn(await desk.book(cash)));
  const ride = await desk.ride(await addCard(rider), { takesMs: 4 * MINUTE });

  await desk.open('rides');
  await expect.poll(rowsOf('Rides')).toHaveLength(limits.pageSize);
  await press(page, 'Show more');
  await expect.poll(rowsOf('Rides')).toHaveLength(limits.pageSize + 1);
  for (const [query, found] of [
    [driver.details.email.toUpperCase(), 1],
    ['Quarz', 0],
    ['Jonas', 1],
    [rider.details.phone, limits.pageSize],
    [ride.id, 1],
  ]) {
    await fill(page, /^Ride number/, query);
    await press(page, 'Search');
    if (found) await expect.poll(rowsOf('Rides')).toHaveLength(found);
    else await see(page, /^No ride on this tab matches/);
  }
  await page.getByRole('region', { name: 'Rides' }).getByRole('link').click();

  await page.getByRole('region', { name: 'Map' }).waitFor();
  expect(await factOf('Driven')()).toMatch(/^[\d.]+ km, 4 min/);
  expect([await factOf('Total')(), await factOf('Driver’s payout')()]).toEqual(['€10.00', '€8.00']);
  expect(await rowsOf('Timeline')()).toEqual([
    '11:00:00 Requested',
    '11:00:00 Driver accepted',
    '11:00:00 Driver arrived',
    '11:00:00 Trip started',
    '11:04:00 Completed',
  ]);
  expect(await rowsOf('Offers')()).toEqual(['11:00:00 Jonas Weber Accepted']);
  expect(await rowsOf('Card payments')()).toEqual([
    'Hold 4 Mar 2026, 11:00 €10.00 Succeeded',
    'Taken from the hold 4 Mar 2026, 11:04 €10.00 Succeeded',
  ]);
  await expectUsable(page, 'ride');

  await press(page, 'Refund');
  await see(page, 'The money goes back to the rider’s card.');
  await fill(page, 'Amount (EUR)', '10,01');
  await fill(page, 'Reason', 'Goodwill');
  await press(page, 'Refund rider');
  await see(page, 'Enter an amount from €0.01 to €10.00.');
  await fill(page, 'Amount (EUR)', '1,50');
  await page.route('**/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Refund rider');
  await desk.dialog.locator('.op-problem').waitFor();
  await desk.answer({}, 'Refund rider');
  await desk.expectSoundBooks();
  expect(await desk.atGateway()).toEqual(['authorise 1000', 'capture 1000', 'refund 150']);

  await desk.expectLogged(['Olga Brandt refunded €1.50 to Mara Keller for a ride. “Goodwill”']);
  await desk.follow('a ride');
  await expect.poll(factOf('Rider’s total')).toBe('€8.50');
  expect(await rowsOf('Adjustments')()).toEqual(['Refund 4 Mar 2026, 11:04 €1.50 Goodwill Olga Brandt']);
  await expectUsable(page, 'ride-refunded');
  expect(desk.devices.crashes).toEqual([]);
});

test('an operator works through the flagged rides and the fees to refund', async () => {
  const desk = await openDesk();
  const { page, rider, follow, answer, rowsOf } = desk;
  async function openFirstOf(queue: RegExp, text: string) {
    await follow(/^Rides/);
    await follow(queue);
    const row = page.getByRole('row').filter({ hasText: text });
    await expect.poll(rowsOf('Rides')).toEqual([expect.stringContaining(text)]);
    await row.getByRole('link').click();
  }

  // Without its map, which is slow to draw in software, a ride's record must work all the same.
  await page.route('**/route-canvas-*', (route) => route.abort());
  const late = await desk.cancelLate(await addCard(rider), { afterMs: 10 * MINUTE });
  await rider.api.cancelRide(tapOn(await desk.book(cash)));
  await desk.open('rides?show=refunds');
  await see(page, 'Driver was late');
  await expectUsable(page, 'rides');
  await openFirstOf(/^Fees to refund/, 'Driver was late');
  await press(page, 'Refund');
  await fill(page, 'Reason', 'Our fault');
  await press(page, 'Refund rider');
  await expect.poll(() => desk.paymentOf(late)).toMatchObject({ refunded: 300 });
  expect(await desk.operator.api.getOverview()).toMatchObject({ feesToRefund: 0 });
  await desk.operator.api.clearFlags({ rideId: late.id });

  const abandoned = await desk.start(cash);
  await rider.api.cancelRide(tapOn(abandoned));
  await openFirstOf(/^Flagged/, 'Cancelled after the start');
  await see(page, "This browser can't show the map.");
  await press(page, 'Bill distance');
  await answer({}, 'Bill rider');
  expect(await desk.balanceDue()).toBe(1000);
  await press(page, 'Waive balance');
  await answer({ Reason: 'Goodwill' }, 'Waive it');
  expect(await desk.balanceDue()).toBe(0);
  await press(page, 'Clear flags');
  await page.getByRole('link', { name: 'Rides', exact: true }).waitFor();

  const unwanted = await desk.match(cash);
  await openFirstOf(/^Under way/, 'Not yet');
  await expect.poll(desk.factOf('Expected payout')).toBe('€8.00');
  await press(page, 'Cancel ride');
  await answer({ Reason: 'Booked twice' }, 'Cancel it');
  expect((await desk.recordOf(unwanted)).ride).toMatchObject({ cancelledBy: 'operator', cancelCharge: 0 });

  const stuck = await desk.start(cash);
  await desk.skip(6 * MINUTE);
  await openFirstOf(/^Flagged/, 'Driver went silent');
  await press(page, 'Complete ride');
  await answer({ Reason: 'The phone died' }, 'Complete it');
  expect((await desk.recordOf(stuck)).ride).toMatchObject({ status: 'completed', finalFare: 1000 });

  await desk.expectLogged([
    'Olga Brandt billed Mara Keller €10.00 for the distance driven on a ride.',
    'Olga Brandt waived €10.00 that Mara Keller owed, on a ride. “Goodwill”',
    'Olga Brandt cleared the flags of a ride booked by Mara Keller.',
    'Olga Brandt cancelled a ride booked by Mara Keller. “Booked twice”',
    'Olga Brandt completed a ride booked by Mara Keller. “The phone died”',
  ]);
  await desk.expectSoundBooks();
  expect(desk.devices.crashes).toEqual([]);
});

test('a refund tells the operator to hand back cash only where it is sure that cash was paid', async () => {
  const desk = await openDesk();
  const { page, rider, rowsOf } = desk;
  await page.route('**/route-canvas-*', (route) => route.abort());
  const paidInCash = await desk.ride(cash);
  const paidLaterByCard = await desk.cancelLate(cash);
  await desk.ride(await addCard(rider));

  await desk.open(`rides/${paidInCash.id}`);
  await press(page, 'Refund');
  await see(page, /^This ride was paid in cash/);

  await desk.open(`rides/${paidLaterByCard.id}`);
  await press(page, 'Refund');
  await see(page, /^It goes back the way it was paid/);
  await desk.answer({ Reason: 'Goodwill' }, 'Refund rider');
  await expect.poll(rowsOf('Card payments')).toEqual([expect.stringMatching(/^Refund .* €3.00/)]);
});

test('an operator sets fares, settles with a driver and downloads the ledger', async () => {
  const desk = await openDesk();
  const { page, rider, rowsOf } = desk;
  const ride = await desk.ride(cash);

  await desk.open('');
  await desk.follow('Check the fare tables');
  const bike = page.getByRole('form', { name: 'Bike fares' });
  await bike.getByLabel(/^Base/).fill('1.500');
  await press(page, 'Confirm Bike fares');
  await see(page, /could be thousands or decimals/);
  await expectUsable(page, 'fares');
  await bike.getByLabel(/^Base/).fill('1,50');
  await bike.getByLabel(/^Commission/).fill('12,5 %');
  await bike.getByText('€5.75').waitFor();
  await press(page, 'Confirm Bike fares');
  await bike.getByText('Saved', { exact: true }).waitFor();
  const { options } = await rider.api.createQuote({ pickup, dropoff });
  expect(options[0]).toMatchObject({ vehicleType: 'bike', fare: { base: 150 } });

  await desk.follow('Balances');
  await expect.poll(rowsOf('Driver balances')).toEqual([expect.stringContaining('Owes you €2.00')]);
  expect(await page.getByText('Some fares are not confirmed').count()).toBe(0);
  await expectUsable(page, 'balances');
  await press(page, 'Record receipt');
  await fill(page, 'Amount (EUR)', '5');
  await fill(page, 'Note (optional)', '=1+1');
  await press(page, 'Record settlement');
  await desk.answer({}, 'Record settlement anyway');
  await see(page, 'You owe €3.00');
  await press(page, 'Record payout');
  expect(await desk.factOf('Balance now')()).toBe('You owe €3.00');
  await press(page, 'Record settlement');
  await see(page, /^Settled$/);
  expect(await desk.driverBalance()).toBe(0);

  async function downloadLedger() {
    const [download] = await Promise.all([page.waitForEvent('download'), desk.follow('Download the CSV')]);
    return readFile(await download.path(), 'utf8');
  }
  const ledger = await downloadLedger();
  expect(ledger).toContain(ride.id);
  expect(ledger).toContain(",'=1+1");
  await fill(page, 'First day', '2026-03-05');
  expect(await downloadLedger()).not.toContain(ride.id);

  await desk.expectLogged([
    'Olga Brandt saved the Bike fares. Base €1.50, €0.55 a kilometre, €0.10 a minute, minimum €2.50, cancel fee €1.50, top surge 2×, commission 12.5%',
    'Olga Brandt recorded €5.00 received from Jonas Weber. “=1+1”',
    'Olga Brandt recorded €3.00 paid to Jonas Weber.',
    'Olga Brandt downloaded the ledger.',
    'Olga Brandt downloaded the ledger.',
  ]);
  expect(desk.devices.crashes).toEqual([]);
});
