const SECOND = 1000;
const MINUTE = 60 * SECOND;
const DAY = 24 * 60 * MINUTE;

/** Every deadline and interval of the service, in milliseconds. */
export const timing = {
  quoteMs: 2 * MINUTE,
  searchMs: 120 * SECOND,
  offerMs: 20 * SECOND,
  freeCancelMs: 2 * MINUTE,
  latePickupMs: 5 * MINUTE,
  /** How long a driver waits at the pickup before they may say that the rider didn't come. */
  noShowWaitMs: 5 * MINUTE,
  /** How long after a cash trip its driver may say that it was not paid in full. */
  unpaidReportMs: DAY,
  pinLockMs: 60 * SECOND,
  idlePingMs: 5 * SECOND,
  tripPingMs: 3 * SECOND,
  reachableMs: 15 * SECOND,
  autoOfflineMs: 60 * SECOND,
  silentDriverMs: 5 * MINUTE,
  stalePositionMs: 10 * SECOND,
  tapQueueMs: 2 * MINUTE,
  requestTimeoutMs: 8 * SECOND,
  /** Of the socket. Either side notices a dead connection within two of these. */
  heartbeatMs: 5 * SECOND,
  /** How far back drivers are shown requests that found nobody. */
  unservedMs: 60 * MINUTE,
  ratingEditMs: DAY,
  pingRetentionMs: 30 * DAY,
} as const;

/** Distances in metres, counts, and sizes of what users send. */
export const limits = {
  matchRadiiM: [5000, 8000],
  surgeRadiusM: 3000,
  /** The furthest that a pickup or drop-off may be from where a vehicle can stop. */
  walkM: 500,
  closureLengthM: 5000,
  closurePoints: 20,
  closures: 200,
  farFromPickupM: 200,
  farFromDropoffM: 500,
  offersPerSearch: 5,
  pinAttempts: 3,
  /** With this many rides unpaid, a rider can't book. */
  unpaidRides: 3,
  nameLength: 80,
  labelLength: 40,
  addressLength: 300,
  /** A map link may be this long. */
  queryLength: 1500,
  listFilterLength: 120,
  commentLength: 500,
  noteLength: 140,
  messageLength: 300,
  messagesPerMinute: 10,
  messagesShown: 200,
  unservedAreaM: 1000,
  unservedAreas: 12,
  reportLength: 2000,
  savedPlaces: 50,
  operatorPlaces: 500,
  otherNames: 10,
  cards: 10,
  rideOptions: 12,
  optionNameLength: 20,
  optionDescriptionLength: 60,
  seats: 16,
  fixesPerPing: 200,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  pageSize: 20,
  amount: 1_000_000_000,
} as const;
