import { timing } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard } from '@ride/test-kit/cards';
import {
  acceptNext,
  book,
  drive,
  driverAt,
  fixAt,
  market,
  northOfStation,
  positionsAlong,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { appScene } from './support/app-scene';
import { choose, fill, onTop, openTab, press, see } from './support/browser';
import { addPhotos } from './support/people';
import { checked, checkScreen, expectWhole, screensAndSheets, smallPhone } from './support/screen-check';

// Maps are slow here, and the driver's ride checks the same markers as the rider's.
const withPictures = Boolean(process.env.SCREENSHOTS);

async function tour(phone) {
  const scene = await appScene({ phone: { ...phone, viewport: smallPhone } });
  const { page } = scene;
  const check = (name, shown) => checkScreen(page, name, shown);
  async function visit(button, name, shown, leave = 'Back') {
    await press(page, button);
    await check(name, shown);
    await press(page, leave);
  }
  const button = (name) => onTop(page.getByRole('button', { name, exact: true }));
  const pickMall = () =>
    page
      .getByRole('button', { name: /^\W*Lindetal/ })
      .first()
      .click();
  return { ...scene, check, visit, button, pickMall };
}

test('signing in, and applying to drive', async () => {
  const { server, page, openAs, check } = await tour({ map: false });
  await page.goto(`${server.url}/app/`);
  await check('Welcome', /By signing in you agree/);
  await openAs(await server.rider({ profile: false }));
  await press(page, 'Save and continue');
  await check('ProfileSetup', 'About you');
  await fill(page, 'Name', 'Anna-Lena Schwarzenberger');
  await fill(page, 'Phone number', '0151 12340009');
  await press(page, 'Save and continue');
  await check('Home without a map', 'No map on this device');

  await openTab(page, 'Account');
  await press(page, /^Switch to driver/);
  await check('Home invitation', 'Earn on your own hours');
  await press(page, 'Apply to drive');
  await choose(page, /^Bike/);
  await fill(page, 'Make and model', 'Honda PCX 125');
  await fill(page, 'Plate', 'NB AS 7');
  await choose(page, /^Red/);
  await check('DriverApplication vehicle', 'What do you drive?');
  await press(page, 'Next');
  await fill(page, 'Licence number', 'B072RRE2I55');
  await check('DriverApplication licence', 'Your driving licence');
  await press(page, 'Next');
  await addPhotos(page);
  await check('DriverApplication photos', 'Add three photos');
  await press(page, 'Next');
  await check('DriverApplication review', 'Is everything right?');
  await press(page, 'Submit application');
  await check('DriverApplication status', 'We are checking your documents');
  await press(page, 'Go to Driver Home');
  await page.getByRole('switch', { name: 'Online' }).click();
  await check('Home pending', 'Awaiting verification');
});

test('without leave to use the location', async () => {
  const { rider, driver, page, openAs, check, button, pickMall } = await tour({
    map: false,
    permissions: [],
  });
  await driver.api.goOffline();
  await openAs(driver);
  await page.getByRole('switch', { name: 'Online' }).click();
  await check('Home of a driver, denied', 'Open settings');
  expect((await driver.api.getDriverProfile()).profile.online).toBe(false);

  await page.evaluate(() => localStorage.clear());
  await openAs(rider);
  await check('Home denied', 'tell us where to pick you up');
  await press(page, 'Where to?');
  await fill(page, 'Pickup', 'Marktplatz 1');
  await page
    .getByRole('button', { name: /^\W*Marktplatz 1/ })
    .first()
    .click();
  await fill(page, 'Drop-off', 'Lindetalcenter');
  await pickMall();
  await check('RideOptions without a map', /^Book \w+ · €/);
  expect(await button(/^Book/).isEnabled()).toBe(true);
});

test('the tabs, and all that is under Account', async () => {
  const { rider, page, openAs, check, visit, pickMall, finishedRide } = await tour({ map: false });
  await finishedRide({ payment: await addCard(rider) });
  await rider.api.addPlace({ ...market, label: 'Gym' });
  await openAs(rider);
  await openTab(page, 'Trips');
  await check('Trips', 'Am Bahnhof 1');
  await openTab(page, 'Wallet');
  await check('Wallet', '4242');
  await openTab(page, 'Account');
  await check('Account', 'mara@example.org');
  await visit(/^Edit profile/, 'EditProfile', 'Emergency contact');
  await visit(/^Safety report/, 'SafetyReport', 'What is it about?');
  await visit(/^Appearance/, 'Display', 'Deutsch');
  await visit(/^Help/, 'Help', 'In an emergency');
  await visit(/^Terms of use/, 'Terms', 'has not published terms');
  await visit(/^Privacy policy/, 'Privacy', 'Identifiers');
  await visit(/^Delete account/, 'confirm-dialog', 'Delete your account?', 'Close');
  await press(page, /^Saved places/);
  await visit('Rename Gym', 'place-name-sheet', 'Rename Gym', 'Close');
  await press(page, 'Add a place');
  await fill(page, 'Name', 'Shops');
  await fill(page, 'Address', 'Lindetalcenter');
  await check('AddPlace', /^Lindetal/);
  await pickMall();
  await press(page, 'Save place');
  await check('SavedPlaces', 'Shops');
});

test('saving a place from the map', async () => {
  const { rider, page, openAs, check } = await tour({ map: true });
  await openAs(rider);
  await press(page, 'Save a place');
  await fill(page, 'Name', 'Allotment');
  await check('AddPlace empty', 'Set on map');
  await press(page, /Set on map/);
  await check('PinPlace', 'Confirm place');
  await press(page, 'Confirm place');
  await press(page, 'Save place');
  await see(page, 'Place saved');
  expect((await rider.api.listPlaces()).saved).toMatchObject([{ label: 'Allotment' }]);
});

test('booking', async () => {
  const { server, rider, driver, page, openAs, check, visit, button, pickMall } = await tour({ map: true });
  await addCard(rider, 'decline');
  await rider.api.addPlace({ ...market, label: 'Gym' });
  await openAs(rider);
  await check('Home', /^(Bike|Car) \d+ min/);
  await press(page, 'Where to?');
  await visit(/Set on map/, 'SetOnMap', 'Confirm drop-off');
  await fill(page, 'Drop-off', 'Lindetalcenter');
  await check('Search', /^Lindetal/);
  await pickMall();
  await choose(page, /^Car/);
  await check('RideOptions', /^Book car/);
  await visit(/Fare details/, 'fare-sheet', 'Your car fare', 'Close');
  await visit(/^Payment: /, 'payment-sheet', 'How will you pay?', 'Close');

  await page.context().setOffline(true);
  await check('RideOptions offline', 'You are offline');
  expect(await button(/^Book car/).isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await page.getByTestId('offline-banner').waitFor({ state: 'hidden' });

  async function expectRoomForMap() {
    const [trip, handle] = [
      await button(/^From .* Change$/).boundingBox(),
      await button('Show more map').boundingBox(),
    ];
    expect.soft(handle.y - trip.y - trip.height).toBeGreaterThanOrEqual(100);
    await expectWhole(onTop(page.getByRole('radio', { checked: true })));
  }
  await press(page, /^Book car/);
  await check('RideOptions declined', 'Your card was declined');
  await expectRoomForMap();
  await press(page, 'Pay with cash');

  const { api } = await server.operator();
  const table = (await api.listFareTables()).tables.find(({ vehicleType }) => vehicleType === 'car');
  await api.saveFareTable({ ...table, base: table.base + 50 });
  await driver.api.goOffline();
  await server.advance(timing.quoteMs + 1000);
  await press(page, /^Book car/);
  await check('RideOptions new price', 'The price has changed');
  await expectRoomForMap();
  await press(page, /^Book car/);
  await check('Searching', 'Finding you a car');
  await server.advance(timing.searchMs);
  await check('Searching no driver', 'No drivers nearby');
});

test('finding each other', async () => {
  const { server, rider, driver, page, openAs, check, button, pickMall } = await tour({ map: withPictures });
  await driver.api.goOffline();
  for (const unlucky of [rider, await server.rider()])
    await book(server, unlucky, { pickup: { ...station, ...northOfStation(-2000) } });
  await server.advance(timing.searchMs);
  await openAs(driver);
  await check('Home of a driver, unserved', /^2 riders found no driver/);
  await press(page, /^Add your vehicle’s colour/);
  await choose(page, /^Silver/);
  await check('add-colour', 'Colour');
  await press(page, 'Save');
  await expect.poll(async () => (await driver.api.getDriverProfile()).profile.colour).toBe('silver');

  const biker = await driverAt(server, northOfStation(600), 'bike');
  await biker.api.setVehicleColour({ colour: 'red' });
  await page.evaluate(() => localStorage.clear());
  await openAs(rider);
  await press(page, 'Where to?');
  await fill(page, 'Drop-off', 'Lindetalcenter');
  await pickMall();
  await press(page, 'Add a note');
  await fill(page, 'How to find you', 'North gate, red jacket');
  await check('note-button', 'Note for your driver');
  await press(page, 'Done');
  await check('RideOptions with a note', 'Note added');
  await press(page, /^Book bike/);
  const ride = await acceptNext(biker);
  await biker.api.sendMessage({ ...tapOn(ride), phrase: 'on_my_way' });
  await check('LiveTrip with a message', 'I’m on my way');
  for (const name of [/^Message, /, 'Call', 'SOS']) await expectWhole(button(name));
  await press(page, 'Call');
  await fill(page, 'Your message', 'I’m under the clock, next to the ticket machines');
  await press(page, 'Send');
  await check('Messages', /Sent$/);

  await rider.api.sendMessage({ ...tapOn(ride), phrase: 'coming_out' });
  await biker.api.setMode({ mode: 'driver' });
  await page.evaluate(() => localStorage.clear());
  await openAs(biker);
  await check('DriverTrip with a note', /North gate/);
});

test('a ride, as its rider', async () => {
  const { server, rider, driver, page, openAs, check, visit, button, pickMall, matchedRide } = await tour({
    map: withPictures,
  });
  await driver.api.goOnline({ fix: fixAt(northOfStation(600)) });
  const ride = await matchedRide({ payment: await addCard(rider) });
  async function expectSafetyInReach() {
    for (const name of ['Call', 'Share trip', 'SOS']) await expectWhole(button(name));
  }
  await openAs(rider);
  await check('LiveTrip matched', 'Your PIN');
  await expectSafetyInReach();
  await expectWhole(page.getByTestId('ride-pin'));
  await visit(/^Cancel · /, 'rider-cancel-sheet', 'Cancel this ride?', 'Close');
  await visit('SOS', 'sos-sheet', 'Hold to call 112', 'Close');

  await driver.api.markArrived({ ...tapOn(ride), confirmed: true });
  await drive(server, driver, [station]);
  await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin });
  await press(page, /^Change drop-off/);
  await fill(page, 'New drop-off', 'Lindetalcenter');
  await check('ChangeDropoff', /^Lindetal/);
  await pickMall();
  await check('reroute-sheet', 'New estimate');
  await press(page, 'Close');
  await press(page, 'Back');
  await check('LiveTrip under way', 'Never more than');
  await expectSafetyInReach();
  await press(page, 'Share trip');
  await check('LiveTrip shared', 'Your link is live');
  await expectSafetyInReach();
  await expectWhole(button('Stop sharing'));
  await drive(server, driver, positionsAlong(ride.planned.polyline, 60));
  await driver.api.completeTrip(tapOn(ride));
  await choose(page, '5 stars');
  await check('Receipt', 'Send rating');
  await press(page, 'Send rating');
  await see(page, 'You can change this until');
  await visit('Report an issue', 'SafetyReport of a ride', 'About your ride');

  const late = await matchedRide({ pickup: market });
  await server.advance(timing.freeCancelMs + 1000);
  await rider.api.cancelRide(tapOn(late));
  await check('Receipt cancelled', 'Cancelled by you');
});

test('a ride, as its driver', async () => {
  const { server, rider, driver, page, openAs, check, visit } = await tour({ map: true });
  await openAs(driver);
  await check('Home online', 'You’re online');
  const { id } = await book(server, rider);
  // The server's clock stands still, so each launch shows the request for another 20 s.
  await check('Home request', () => page.reload().then(() => see(page, 'Decline')));
  await acceptNext(driver);
  const { pin } = await rider.api.getRide({ rideId: id });
  await check('DriverTrip to the pickup', 'Navigate');
  await visit('Cancel', 'cancel-sheet', 'Why are you cancelling?', 'Close');
  await press(page, 'Arrived');
  await fill(page, 'Rider’s PIN', pin === '0000' ? '1111' : '0000');
  await press(page, 'Start trip');
  await check('DriverTrip wrong PIN', 'Wrong PIN');
  await fill(page, 'Rider’s PIN', pin);
  await press(page, 'Start trip');
  await check('DriverTrip under way', 'Complete trip');
  await driver.api.completeTrip({ ...tapOn({ id }), confirmed: true });
  await check('Receipt of a driver', 'Your payout');
  await press(page, 'Done');
  await visit(/^Today’s earnings/, 'Earnings', 'You owe');

  const late = await book(server, rider);
  await acceptNext(driver);
  await see(page, 'Navigate');
  await server.advance(timing.freeCancelMs + 1000);
  await rider.api.cancelRide(tapOn(late));
  await check('Home after a cancel', 'You can stop driving there');
  await openTab(page, 'Trips');
  await press(page, /Cancelled/);
  await check('Receipt cancelled, of a driver', 'Cancelled by the rider');
});

test('no screen or sheet was left out above', () => {
  expect([...checked].sort()).toEqual(screensAndSheets().sort());
});
