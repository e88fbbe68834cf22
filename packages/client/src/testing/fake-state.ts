import {
  type Account,
  type DriverLocation,
  type DriverProfile,
  type DropoffQuote,
  type FareTable,
  type FoundPlace,
  isActive,
  type LatLng,
  type LiveRoute,
  type Offer,
  type PaymentSummary,
  type Quote,
  type Rating,
  type Receipt,
  Refusal,
  type Ride,
  type RideMessage,
  type RideOption,
  type RouteArgs,
  type RouteName,
  type RouteReply,
  type SafetyReport,
  type SavedCard,
  type SavedPlace,
  type ServerEventName,
  type ServerEventPayload,
  type ServiceInfo,
  standardOptions,
  startingFareTable,
  type TripSize,
  utcOffsetsOf,
} from '@ride/contract';

export interface FakeClock {
  now(): number;
  after(ms: number, run: () => void): unknown;
}

export interface FakeUser {
  account: Account;
  places: SavedPlace[];
  /** The rides whose drop-offs are not listed as recent. */
  hiddenRides: string[];
  cards: (SavedCard & { declines: boolean })[];
  balanceDue: number;
  credit?: number;
  onlineS?: number;
  driver: DriverProfile | null;
  position: (LatLng & { heading: number; at: number }) | null;
  lastPingAt: number;
}

export interface FakeRide {
  /** The rider's view, with its PIN at every stage. */
  ride: Ride;
  riderId: string;
  driverId: string | null;
  commissionBp: number;
  /** The longest ago first. */
  offeredTo: string[];
  answeredBy: Set<string>;
  /** By driver. */
  messages: Map<string, RideMessage[]>;
  offersMade: number;
  offer: { driverId: string; card: Offer } | null;
  /** What each driver who cancelled was left with. */
  formerViews: Map<string, Ride>;
  /** The driver's positions since Start. */
  track: LatLng[];
  route: LiveRoute | null;
  location: DriverLocation | null;
  final: Receipt['final'];
  actual: Receipt['actual'];
  payment: PaymentSummary;
  ratings: Map<string, Rating>;
  /** Each user's trip link. */
  sharedBy: Map<string, string>;
}

export type FakeHandlers<Name extends RouteName> = {
  [Route in Name]: (state: FakeState, input: RouteArgs<Route>, user: FakeUser) => RouteReply<Route>;
};

export const fakePlaces = {
  station: { name: 'Hauptbahnhof', address: 'Am Bahnhof 3', kind: 'station', lat: 53.562, lng: 13.2614 },
  mall: { name: 'Lindetalcenter', address: 'Juri-Gagarin-Ring 1', kind: 'shop', lat: 53.5536, lng: 13.2946 },
  hospital: { name: 'Klinikum', address: 'Allendestraße 30', kind: 'hospital', lat: 53.5487, lng: 13.3057 },
  gym: { name: 'Sportpark', address: 'Parkstraße 2', kind: 'leisure', lat: 53.5502, lng: 13.2531 },
} satisfies Record<string, FoundPlace>;

const berlinOffsets = utcOffsetsOf('Europe/Berlin', Date.now());

/** All that the fake knows. Tests may read and change any of it. */
export class FakeState {
  /** What a driver may owe before cash requests stop. */
  debtLimit: number | null = 9200;
  city: ServiceInfo = {
    name: 'Neubrandenburg',
    country: 'DE',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    utcOffsets: berlinOffsets,
    emergencyNumber: '112',
    centre: { lat: 53.5574, lng: 13.2603 },
    bounds: [13.12, 53.46, 13.4, 53.64],
    credit: '© OpenStreetMap contributors',
    fareStep: 1,
    service: { name: 'Bike Car Ride', supportPhone: '', supportEmail: '', settlingUp: '' },
    demo: false,
    cardsAccepted: true,
  };
  options: RideOption[] = Object.values(standardOptions);
  /** By option id. */
  fareTables: Record<string, FareTable> = {
    bike: startingFareTable('bike', 'EUR'),
    car: startingFareTable('car', 'EUR'),
  };
  legalTexts = { terms: '', privacyPolicy: '' };
  places: FoundPlace[] = Object.values(fakePlaces);
  /** When set, every quoted trip has this size. */
  tripSize: TripSize | null = null;
  /** When set, every completed trip has this size instead of its planned one. */
  drivenSize: TripSize | null = null;
  /** When set, replaces the counts that surge is worked out from. */
  demand: { openRequests: number; idleDrivers: number } | null = null;
  busyHour = false;
  maskedNumber: string | null = null;
  /** What the gateway's page does with the next card setup; null is a user who closed it. */
  nextCard: { brand: string; last4: string; declines: boolean } | null = {
    brand: 'Visa',
    last4: '4242',
    declines: false,
  };

  readonly users = new Map<string, FakeUser>();
  readonly rides = new Map<string, FakeRide>();
  readonly quotes = new Map<string, Quote>();
  readonly dropoffQuotes = new Map<string, DropoffQuote>();
  readonly reports: {
    id: string;
    reporterId: string;
    category: SafetyReport['category'];
    text: string;
    rideId?: string;
    answer?: string;
  }[] = [];
  private lastId = 0;

  constructor(
    readonly clock: FakeClock,
    readonly emit: <Name extends ServerEventName>(
      userId: string,
      name: Name,
      payload: ServerEventPayload<Name>,
    ) => void,
  ) {}

  newId(kind: string): string {
    return `${kind}-${++this.lastId}`;
  }

  user(userId: string): FakeUser {
    return found(this.users.get(userId));
  }

  activeRideOf(userId: string): FakeRide | undefined {
    return this.ridesOf(userId).find(({ ride }) => isActive(ride.status));
  }

  /** Newest first. */
  ridesOf(userId: string): FakeRide[] {
    return [...this.rides.values()]
      .filter((held) => held.riderId === userId || held.driverId === userId)
      .reverse();
  }

  offerTo(driverId: string): FakeRide | undefined {
    return [...this.rides.values()].find((held) => held.offer?.driverId === driverId);
  }
}

export function found<Thing>(thing: Thing | null | undefined): Thing {
  if (thing === null || thing === undefined) throw new Refusal('not_found');
  return thing;
}
