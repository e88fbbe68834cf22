import { randomUUID } from 'node:crypto';
import { defaultServiceDetails, type RouteName, standardOptions } from '@ride/contract';
import { draftApplication } from '@ride/test-kit/applications';
import { addCard } from '@ride/test-kit/cards';
import { bookingFor, fixAt, hospital, market, station } from '@ride/test-kit/ride-steps';
import { roles, type Row, users } from './rows';
import type { Scene, Stage } from './scene';

const rowFor =
  (...allowed: Row['allowed']) =>
  (input?: Row['input'], stage?: Stage, othersGet?: Row['othersGet']): Row => ({
    allowed,
    input,
    stage,
    othersGet,
  });

const anyone = rowFor(...roles);
/** These act on the caller's own data, and name nobody else's. */
const anyUser = rowFor(...users);
const anyDriver = rowFor('driver', 'otherDriver');
const itsRider = rowFor('rider');
const itsDriver = rowFor('driver');
const bothSides = rowFor('rider', 'driver');
const operators = rowFor('operator');

const key = () => ({ key: randomUUID() });
const given = (fields: object) => () => fields;
const onRide =
  (fields = {}) =>
  ({ rideId }: Scene) => ({ rideId, ...key(), ...fields });
const onDriver =
  (fields = {}) =>
  ({ driver }: Scene) => ({ userId: driver.id, ...key(), ...fields });
const reason = { reason: 'other' };
const point = { lat: station.lat, lng: station.lng };
/** Far from every trip of these scenes. */
const sideStreet = { lat: 53.5536, lng: 13.2946 };
const rates = { base: 100, perKm: 55, perMin: 10, minimum: 250, cancelFee: 150 };

const place = async ({ rider }: Scene) => ({
  placeId: (await rider.api.addPlace({ ...hospital, label: 'Work' })).id,
  label: 'Gym',
});
const card = ({ rider }: Scene) => addCard(rider);
const offer = ({ driver }: Scene) => ({ offerId: driver.received('offer')[0].id });
const report = { category: 'other', text: 'Something happened' } as const;
const driverWho =
  (status) =>
  async ({ server }: Scene) => {
    const { id, api } = await server.driver({ status });
    return { userId: id, appliedAt: (await api.getDriverProfile()).profile!.appliedAt, ...reason };
  };

/** Who may call each JSON route. It is written apart from the contract's `access`, so that it checks it. */
export const apiTable: Record<RouteName, Row> = {
  getCity: anyone(),
  getServiceDetails: anyone(),
  searchPlaces: anyUser(given({ query: 'Markt', ...point })),
  namePoint: anyUser(given(point)),

  getAccount: anyUser(),
  saveProfile: anyUser((_scene, { details }) => ({ name: details.name, phone: details.phone })),
  setMode: anyUser(given({ mode: 'driver' })),
  signOut: anyUser(),
  deleteAccount: anyUser(),
  listPlaces: anyUser(),
  addPlace: anyUser(given({ ...market, label: 'Gym' })),
  renamePlace: itsRider(place),
  deletePlace: itsRider(place, 'idle', 'nothing'),
  removeRecentPlace: anyUser(given({ address: 'Nowhere 1' })),

  getWallet: anyUser(),
  startCardSetup: anyUser(given({ returnTo: 'web' })),
  finishCardSetup: itsRider(({ rider }) => rider.api.startCardSetup({ returnTo: 'web' })),
  setDefaultCard: itsRider(card),
  deleteCard: itsRider(card),
  payBalance: itsRider(async (scene) => ({ ...(await card(scene)), amount: 100 }), 'cut_short'),

  getSnapshot: anyUser(undefined, 'matched'),
  listNearby: anyUser(given(point), 'offered'),
  createQuote: anyUser(given({ pickup: station, dropoff: hospital })),
  bookRide: anyUser((_scene, caller) => bookingFor(caller)),
  listTrips: anyUser(undefined, 'matched'),
  getRide: bothSides(onRide(), 'matched'),
  getReceipt: bothSides(onRide(), 'completed'),
  quoteDropoff: itsRider(onRide({ dropoff: market }), 'started'),
  changeDropoff: itsRider(async ({ rider, rideId }) => {
    return { rideId, quoteId: (await rider.api.quoteDropoff({ rideId, dropoff: market })).id };
  }, 'started'),
  markArrived: itsDriver(onRide(), 'matched'),
  startTrip: itsDriver(
    async ({ rideId, ride }) => ({ rideId, ...key(), pin: (await ride()).pin }),
    'arrived',
  ),
  completeTrip: itsDriver(onRide({ confirmed: true }), 'started'),
  recordCash: itsDriver(onRide({ amount: 800 }), 'paid_in_cash'),
  cancelRide: bothSides(onRide(reason), 'matched'),
  keepRide: itsRider(onRide(), 'matched'),
  rateRide: bothSides(onRide({ stars: 4 }), 'completed'),

  shareTrip: bothSides(onRide(), 'matched'),
  stopSharing: bothSides(
    ({ rider, rideId }) => rider.api.shareTrip({ rideId }).then(() => ({ rideId })),
    'matched',
  ),
  getSharedTrip: anyone(async ({ rider, rideId }) => {
    return { token: (await rider.api.shareTrip({ rideId })).url.split('/').at(-1) };
  }, 'matched'),
  sendMessage: bothSides(onRide({ text: 'By the kiosk' }), 'matched'),
  listMessages: bothSides(onRide(), 'matched'),
  markMessagesSeen: bothSides(onRide({ upTo: 1 }), 'matched'),
  getCallRoute: bothSides(onRide(), 'matched'),
  raiseSos: bothSides(onRide({ position: point }), 'matched'),
  listReportAnswers: anyUser(),
  sendReport: bothSides(onRide(report), 'matched'),

  getDriverProfile: anyUser(),
  applyToDrive: anyUser((_scene, caller) => draftApplication(caller)),
  setVehicleColour: anyDriver(given({ colour: 'red' }), 'idle', 'not_a_driver'),
  listUnservedAreas: anyDriver(undefined, 'idle', 'not_a_driver'),
  goOnline: anyDriver(given({ fix: fixAt(market) }), 'idle', 'not_a_driver'),
  goOffline: anyDriver(undefined, 'offered', 'not_a_driver'),
  sendPing: rowFor('driver', ...users.filter((user) => user !== 'driver'))(
    given({ fixes: [fixAt(market)] }),
    'matched',
  ),
  acceptOffer: itsDriver(offer, 'offered', 'offer_gone'),
  declineOffer: itsDriver(offer, 'offered', 'nothing'),
  getEarnings: anyUser(undefined, 'completed'),
  listEarnings: anyUser(undefined, 'completed'),
  listStatement: anyUser(undefined, 'completed'),

  getOverview: operators(),
  getToday: operators(given({ from: '2026-03-01', to: '2026-03-31' }), 'matched'),
  setLicenceExpiry: operators(onDriver({ licenceExpiresOn: '2030-01-31' })),
  listRideRatings: operators(onRide(), 'completed'),
  listUserRatings: operators(onDriver(), 'completed'),
  getBalanceTotals: operators(undefined, 'completed'),
  listDrivers: operators(given({ status: 'approved' })),
  getDriver: operators(onDriver()),
  approveDriver: operators(driverWho('pending')),
  rejectDriver: operators(driverWho('pending')),
  suspendDriver: operators(driverWho('approved')),
  reinstateDriver: operators(driverWho('suspended')),
  reconsiderDriver: operators(driverWho('approved')),
  listUsers: operators(given({ query: 'Number' })),
  setUserBlocked: operators(onDriver({ blocked: true })),
  issueResetLink: operators(onDriver()),
  listFareTables: operators(),
  saveFareTable: operators(given({ ...rates, vehicleType: 'bike', surgeCap: 2, commissionBp: 1500 })),
  listRideOptions: anyUser(),
  listRideOptionRecords: operators(),
  saveRideOption: operators(given({ ...standardOptions.car, optionId: 'van', seats: 6, enabled: true })),
  saveOptionFares: operators(given({ ...rates, optionId: 'bike', surgeCap: 2, commissionBp: 1500 })),
  allowOptions: operators(onDriver({ optionIds: ['car'] })),
  takeOptions: anyDriver(given({ optionIds: ['car'] }), undefined, 'not_a_driver'),
  listClosures: operators(),
  findStretch: operators(given({ points: [sideStreet] })),
  closeStreet: operators(given({ closureId: 'works', points: [sideStreet] })),
  reopenStreet: operators(given({ closureId: 'works' })),
  listOperatorPlaces: operators(),
  saveOperatorPlace: operators(given({ ...point, placeId: 'rank', name: 'Taxi rank' })),
  deleteOperatorPlace: operators(given({ placeId: 'rank' })),
  listRides: operators(({ rideId }) => ({ query: rideId }), 'matched'),
  getRideRecord: operators(onRide(), 'matched'),
  refundRide: operators(onRide({ amount: 1, ...reason }), 'completed'),
  waiveBalance: operators(onRide(reason), 'cut_short'),
  recordBalancePaid: operators(onRide({ amount: 1, paidTo: 'operator', ...reason }), 'cut_short'),
  correctFare: operators(
    async ({ rideId, ride }) => ({ rideId, from: (await ride()).finalFare, fare: 500, ...reason }),
    'completed',
  ),
  getDebtLimit: operators(),
  saveDebtLimit: operators(given({ amount: 50_000 })),
  listLinkedAccounts: operators(onDriver()),
  billDistance: operators(onRide(), 'cut_short'),
  endRide: operators(onRide({ outcome: 'complete', ...reason }), 'started'),
  clearFlags: operators(onRide(), 'cut_short'),
  listReports: operators(given({ status: 'open' })),
  setReportStatus: operators(async ({ rider }) => {
    return { ...(await rider.api.sendReport({ ...report, ...key() })), status: 'closed' };
  }),
  getReport: operators(({ rider }) => rider.api.sendReport({ ...report, ...key() })),
  answerReport: operators(async ({ rider }) => {
    return { ...(await rider.api.sendReport({ ...report, ...key() })), answer: 'We have it' };
  }),
  listRideOutcomes: operators(undefined, 'completed'),
  listBalances: operators(undefined, 'completed'),
  recordSettlement: operators(onDriver({ direction: 'paid', amount: 1 }), 'completed'),
  listSettlements: operators(onDriver(), 'completed'),
  reverseSettlement: operators(async ({ driver, operator }) => {
    const userId = driver.id;
    await operator.api.recordSettlement({ userId, direction: 'paid', amount: 1, ...key() });
    const { settlements } = await operator.api.listSettlements({ userId });
    return { userId, settlementId: settlements[0].id, ...reason };
  }, 'completed'),
  saveServiceDetails: operators(given({ ...defaultServiceDetails, supportPhone: '030 23125000' })),
  getFirstRun: operators(),
  confirmEmergencyNumber: operators(given({ number: '112' })),
  freeEmail: operators(onDriver()),
  listActions: operators(),

  getDemo: anyone(),
  demoSignIn: anyone(given({ role: 'rider' })),
  getDemoPin: itsDriver(onRide(), 'matched'),
};
