import { shifted, timing } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard, cash, MINUTE } from '@ride/test-kit/money';
import {
  acceptNext,
  book,
  driverAt,
  fixAt,
  northOfStation,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';
import { appScene } from './support/app-scene';
import { onTop, openTab, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';
import { checkScreen, smallPhone } from './support/screen-check';

const phone = { viewport: smallPhone };

test('a rider is asked after a no-show, told of a fee under review, warned of a debt, and pays it', async () => {
  const { server, page, rider, driver, openAs, matchedRide } = await appScene({ phone });
  await addCard(rider);
  const ride = await matchedRide();
  await driver.api.markArrived(tapOn(ride));
  await wait(server, timing.noShowWaitMs, driver);
  await driver.api.cancelRide({ ...tapOn(ride), reason: 'rider_no_show' });
  await openAs(rider);
  await checkScreen(page, 'Searching after a no-show', /Do you still want this ride/);
  await press(page, 'Yes, I still want it');
  await expect.poll(async () => (await rider.api.getRide({ rideId: ride.id })).noShow).toBe('still_wanted');

  const staller = await driverAt(server, northOfStation(2000));
  await acceptNext(staller);
  await wait(server, 3 * MINUTE, staller);
  await rider.api.cancelRide(tapOn(ride));
  await checkScreen(
    page,
    'Receipt under review',
    /Your driver was not getting closer\. This fee is under review/,
  );
  await press(page, 'Done');

  await openTab(page, 'Account');
  await press(page, /^Delete account/);
  await checkScreen(page, 'question in debt', /You still owe €3\.00/);
  await press(page, 'Close');
  await openTab(page, 'Wallet');
  await checkScreen(page, 'Wallet in debt', /You owe €3\.00/);
  await press(page, 'Pay now');
  await see(page, 'Pay €3.00 now?');
  await page.getByRole('dialog').getByRole('button', { name: 'Pay now' }).click();
  await see(page, 'Balance paid');
  expect((await rider.api.getWallet()).balanceDue).toBe(0);
});

test('a driver is warned of their debt and of a no-show, must wait, and reports a rider who did not pay', async () => {
  const { server, page, rider, driver, openAs, finishedRide } = await appScene({ phone });
  await finishedRide();
  await (await server.operator()).api.saveDebtLimit({ amount: 90 });
  await driver.api.goOffline();
  const first = await driverAt(server, station);
  const ride = await book(server, rider);
  await acceptNext(first);
  await first.api.markArrived(tapOn(ride));
  await wait(server, timing.noShowWaitMs, first);
  await openAs(driver);
  await checkScreen(page, 'Home near the debt limit', /You owe the operator €0\.67\. At €0\.90/);

  await driver.api.goOnline({ fix: fixAt(station) });
  await first.api.cancelRide({ ...tapOn(ride), reason: 'rider_no_show' });
  await server.settle();
  await see(page, /the rider didn’t come\. They have not answered/);
  await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer!.id });
  await checkScreen(page, 'DriverTrip after a no-show', /the rider didn’t come/);
  await driver.api.markArrived(tapOn(ride));
  await see(page, /^Waiting/);
  await press(page, /^Cancel/);
  await checkScreen(page, 'cancel-sheet while waiting', /^Wait another \d:\d\d at the pickup/);
  await press(page, 'Close');

  await driver.api.startTrip({ ...tapOn(ride), pin: (await rider.api.getRide({ rideId: ride.id })).pin! });
  await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  await press(page, /Rider didn’t pay/);
  await checkScreen(page, 'question unpaid', /The rider will owe €4\.50/);
  await press(page, 'Report as unpaid');
  await checkScreen(page, 'Receipt unpaid', /You reported this ride as unpaid/);
  expect((await rider.api.getWallet()).balanceDue).toBe(450);
});

test('a driver who is blocked during a trip reopens the app, sends an SOS, ends the trip, and is then told', async () => {
  const { server, page, rider, driver, openAs, matchedRide } = await appScene({ phone });
  // Chromium would ask which app dials, and take no input until it is answered.
  await page.addInitScript(() =>
    navigation.addEventListener(
      'navigate',
      (e) => e.destination.url.startsWith('tel:') && e.preventDefault(),
    ),
  );
  const ride = await matchedRide();
  await driver.api.markArrived(tapOn(ride));
  await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin });
  await openAs(driver);
  await server.advance(1000);
  await (await server.operator()).api.setUserBlocked({ userId: driver.id, blocked: true });
  await server.advance(1000);
  await page.reload();
  for (const name of ['SOS', 'I can’t hold the button', 'Call 112 now']) await press(page, name);
  await see(page, 'The operator has your report');
  for (const name of ['Close', 'Complete trip', 'End trip here']) await press(page, name);
  await see(page, 'Cash to collect');
  expect((await rider.api.getRide({ rideId: ride.id })).status).toBe('completed');

  await press(page, 'Done');
  const sos = await onTop(page.getByRole('button', { name: 'SOS' })).boundingBox();
  const card = await onTop(page.getByTestId('tracked-vehicle')).boundingBox();
  expect(sos.y + sos.height).toBeLessThan(card.y);
  await server.advance(30 * MINUTE);
  await checkScreen(page, 'Welcome when blocked', 'This account is blocked');
});

test('an operator approves and corrects a fare, records a payment, sets the debt limit and sees who is back', async () => {
  const desk = await openDesk();
  const { server, page, rider, open, answer, factOf } = desk;
  await desk.setFares({ perMin: 10 });
  const ride = await desk.start(cash);
  const dropoff = { ...ride.dropoff, ...shifted(ride.dropoff, 1, 0) };
  const quote = await rider.api.quoteDropoff({ rideId: ride.id, dropoff });
  await rider.api.changeDropoff({ rideId: ride.id, quoteId: quote.id });
  await desk.skip(45 * MINUTE);
  await desk.complete(ride);

  await open(`rides/${ride.id}`);
  await see(page, 'Waiting for your approval');
  await expectUsable(page, 'ride-with-held-fare');
  await press(page, /^Approve €/);
  await answer({ Reason: 'The rider asked him to wait' }, 'Charge rider');
  await expect.poll(factOf('Total')).toBe('€14.50');
  await press(page, 'Correct fare');
  await answer({ 'Fare (EUR)': '14', Reason: 'Rounded down' }, 'Set fare');
  await press(page, 'Record payment');
  await answer({ 'Amount (EUR)': '0,10', Note: 'At the office' }, 'Record as paid');

  await open('balances');
  await press(page, 'Change limit');
  await answer({ 'Limit (EUR)': '250' }, 'Save limit');
  await see(page, 'Debt limit: €250.00');
  await expectUsable(page, 'balances-with-limit');
  await desk.expectLogged([
    'Olga Brandt set the fare of a ride booked by Mara Keller to €14.00. “Rounded down”',
    'Olga Brandt recorded €0.10 paid by Mara Keller, on a ride. “At the office”',
    'Olga Brandt set the drivers’ debt limit to €250.00.',
  ]);

  await rider.api.deleteAccount();
  const back = await server.driver({ status: 'pending', phone: rider.details.phone });
  await open(`drivers/${back.id}`);
  await see(page, /Same phone as a deleted account that owes €/);
  await expectUsable(page, 'driver-who-is-back');
});
