import { fareCap, tariffOf } from '@ride/contract';

/** What really happened in the street, and what riders were shown, none of which is asked of the server's books. */
export class Witness {
  /** By booking key: the price that the rider chose. */
  readonly shown = new Map();
  /** By ride: the highest cap that a new drop-off's estimate implied. */
  readonly raisedCaps = new Map();
  /** By ride and driver: how far the rider was carried, and when the vehicle reached the drop-off. */
  readonly drives = new Map();
  readonly ended = new Set();
  readonly leftUnpaid = new Set();
  /** Rides whose driver stayed away from the pickup on purpose. */
  readonly stalled = new Set();

  /** Who is who. A cheating driver's kind, by id. */
  readonly cheats = new Map();
  readonly runners = new Set();
  readonly debtors = new Set();
  readonly accomplices = new Map();
  readonly flooders = new Set();
  /** New accounts of people who left in debt, with the old ones. */
  readonly returned = new Map();

  constructor(private readonly world) {}

  noteRequest({ lastQuote }, name, input) {
    if (name === 'bookRide') {
      const { rates, surgeBp, maxFare } = lastQuote.options.find(
        ({ optionId }) => optionId === input.optionId,
      );
      const tariff = tariffOf(rates, lastQuote.currency, 1);
      this.shown.set(input.key, { tariff, surgeBp, maxFare, balanceDue: lastQuote.balanceDue });
    }
    if (name === 'changeDropoff') {
      const cap = Math.max(this.raisedCaps.get(input.rideId) ?? 0, fareCap(lastQuote.fare.total, 1));
      this.raisedCaps.set(input.rideId, cap);
    }
  }

  driveOf(rideId, driverId) {
    const key = `${rideId} ${driverId}`;
    if (!this.drives.has(key)) this.drives.set(key, { metres: 0, atDropoffSince: null });
    return this.drives.get(key);
  }

  /** The same movement, with its odometer read. */
  watch(movement) {
    const watched = {
      position: null,
      isAtStop: (ride) => movement.isAtStop(ride),
      move: async (phone) => {
        const before = movement.odometerM;
        const fix = await movement.move(phone);
        watched.position = { lat: fix.lat, lng: fix.lng };
        const ride = phone.activeRide;
        if (ride?.status === 'in_progress' && !this.ended.has(ride.id)) {
          const drive = this.driveOf(ride.id, phone.caller.id);
          drive.metres += movement.odometerM - before;
          drive.atDropoffSince = movement.isAtStop(ride)
            ? (drive.atDropoffSince ?? this.world.time.now())
            : null;
        }
        return fix;
      },
    };
    return watched;
  }

  /** Whether this ride's rider leaves without paying. */
  runsOff(rideId) {
    const runs = [...this.runners].some((phone) => phone.ride?.id === rideId);
    if (runs) this.leftUnpaid.add(rideId);
    return runs;
  }
}
