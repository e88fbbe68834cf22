import { isRefusal, routes } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard } from './support/cards';
import { hospital, rideIn } from './support/ride-steps';

const names = (text) => text.trim().split(/\s+/);

// Who may call each route. A new route fails the first test until it is listed here.
const table = {
  anyone: names('getCity getSharedTrip getDemo demoSignIn'),
  anyUser:
    names(`searchPlaces namePoint getAccount saveProfile setMode signOut deleteAccount listPlaces addPlace
    getWallet startCardSetup getSnapshot listNearby createQuote bookRide listTrips getDriverProfile applyToDrive
    goOnline goOffline sendPing getEarnings listEarnings getDemoPin`),
  owner:
    names(`renamePlace deletePlace finishCardSetup setDefaultCard deleteCard getRide getReceipt quoteDropoff
    changeDropoff markArrived startTrip completeTrip cancelRide rateRide shareTrip stopSharing getCallRoute raiseSos
    sendReport acceptOffer declineOffer`),
  operator:
    names(`getOverview listDrivers getDriver approveDriver rejectDriver suspendDriver reinstateDriver listUsers
    setUserBlocked issueResetLink listFareTables saveFareTable listRides getRideRecord refundRide waiveBalance
    billDistance endRide clearFlags listReports setReportStatus listBalances recordSettlement listActions`),
};

const outcome = (call) =>
  call.then(
    () => 'allowed',
    (error) => (isRefusal(error) ? error.code : String(error)),
  );
const anyIds = Object.fromEntries(
  names('rideId placeId cardId setupId offerId userId reportId vehicleType').map((id) => [id, 'x']),
);

test('the table lists every route, as the contract declares it', () => {
  const declared = (access) =>
    Object.keys(routes)
      .filter((name) => routes[name].access === access)
      .sort();
  expect(table.anyone.toSorted()).toEqual(declared('public'));
  expect([...table.anyUser, ...table.owner].sort()).toEqual(declared('user'));
  expect(table.operator.toSorted()).toEqual(declared('operator'));
});

test('strangers are asked to sign in, and only operators reach the operator routes', async () => {
  const { server, rider, driver } = await rideIn('matched');
  for (const name of [...table.anyUser, ...table.owner, ...table.operator].filter(
    (name) => name !== 'getDemoPin',
  )) {
    expect([name, await outcome(server.stranger[name](anyIds))]).toEqual([name, 'signed_out']);
  }
  for (const { api } of [rider, driver]) {
    for (const name of table.operator)
      expect([name, await outcome(api[name](anyIds))]).toEqual([name, 'forbidden']);
  }
});

test('another rider, another driver and an operator can neither see nor change what a user owns', async () => {
  const { server, rider, driver, ride, current } = await rideIn('driver_arrived');
  const rideId = ride.id;
  const input = {
    ...{
      rideId,
      key: 'some-key-1',
      label: 'Mine',
      pin: ride.pin,
      stars: 1,
      dropoff: hospital,
      position: null,
    },
    ...{ reason: 'other', category: 'other', text: 'Not my ride', confirmed: true },
    placeId: (await rider.api.addPlace({ ...hospital, label: 'Work' })).id,
    cardId: (await addCard(rider)).cardId,
    setupId: (await rider.api.startCardSetup({ returnTo: 'web' })).setupId,
    quoteId: (await rider.api.quoteDropoff({ rideId, dropoff: hospital })).id,
    offerId: driver.received('offer')[0].id,
  };
  const owned = () => Promise.all([current(), rider.api.listPlaces(), rider.api.getWallet()]);
  const before = await owned();
  // These two answer the same whether or not there was anything of the caller's to remove.
  const quiet = ['declineOffer', 'deletePlace'];
  for (const { api } of [await server.rider(), await server.driver(), await server.operator()]) {
    for (const name of table.owner) {
      const result = await outcome(api[name](input));
      if (!quiet.includes(name))
        expect(`${name} ${result}`).toMatch(/ (not_found|offer_gone|quote_expired)$/);
    }
  }
  expect(await owned()).toEqual(before);
});
