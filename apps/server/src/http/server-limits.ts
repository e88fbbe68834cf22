import type { RouteName } from '@ride/contract';

export const serverLimits = {
  bodyBytes: 64 * 1024,
  /** Terms and a privacy policy, at three bytes a character. */
  bodyBytesByRoute: { saveServiceDetails: 256 * 1024 } as Partial<Record<RouteName, number>>,
  frameBytes: 64 * 1024,
  socketsPerUser: 10,
  socketPingsPerMinute: 240,
  /** How long a shutdown waits for requests that are under way. */
  drainMs: 10_000,
} as const;

/**
 * Requests a minute, for each route. Signed-in users are counted one by one, so those who share a
 * carrier's address don't use up each other's share.
 */
export const requestRates = {
  perUser: 600,
  perAddress: 6000,
  byRoute: {
    searchPlaces: 300,
    createQuote: 120,
    quoteDropoff: 60,
    changeDropoff: 60,
    bookRide: 30,
    sendPing: 240,
    sendReport: 10,
    startCardSetup: 10,
    applyToDrive: 10,
  } as Partial<Record<RouteName, number>>,
  photoUploads: 20,
  tilesPerAddress: 30_000,
  /** Passwords tried: for one account from one address, for one account, from one address. */
  signInPerAccountAndAddress: 10,
  signInPerAccount: 60,
  signInPerAddress: 600,
  resetMailsPerAccount: 2,
} as const;
