import type { Acknowledged } from '@ride/test-kit/load';
import type { Db } from '../../src/database/open-database';

/** Each stored fact as a line of text, in the form that `factOf` gives it. */
async function readFacts(db: Db) {
  const queries = {
    ride: db.selectFrom('rides').select(['id', 'riderId', 'bookingKey']),
    fare: db.selectFrom('rides').select(['id', 'status', 'finalFare']),
    offer: db.selectFrom('ride_offers').select(['id', 'response']),
    tap: db.selectFrom('ride_events').select(['rideId', 'actorId', 'tapKey']),
    ping: db.selectFrom('location_pings').select(['rideId', 'driverId', 'lat', 'lng']),
    rating: db.selectFrom('ratings').select(['rideId', 'fromUserId', 'stars']),
    place: db.selectFrom('saved_places').select(['id', 'userId', 'label']),
    setup: db.selectFrom('card_setups').select(['id', 'userId']),
    card: db.selectFrom('cards').select(['id', 'userId']),
    report: db.selectFrom('safety_reports').select(['id', 'reporterId', 'text']),
    adjustment: db.selectFrom('adjustments').select(['id', 'operatorId']),
  };
  const facts = new Set<string>();
  for (const [kind, query] of Object.entries(queries)) {
    for (const row of await query.execute()) facts.add([kind, ...Object.values(row)].join(' '));
  }
  return facts;
}

function factsOf({ name, input, reply, userId }: Acknowledged): unknown[][] {
  switch (name) {
    case 'bookRide':
      return [['ride', reply.id, userId, input.key]];
    case 'acceptOffer':
      return [['offer', input.offerId, 'accepted']];
    case 'markArrived':
    case 'startTrip':
    case 'cancelRide':
      return [['tap', input.rideId, userId, input.key]];
    case 'completeTrip':
      return [
        ['tap', input.rideId, userId, input.key],
        ['fare', input.rideId, 'completed', reply.finalFare],
      ];
    case 'tripPing':
      return input.fixes.map(({ lat, lng }) => ['ping', input.rideId, userId, lat, lng]);
    case 'rateRide':
      return [['rating', input.rideId, userId, input.stars]];
    case 'addPlace':
      return [['place', reply.id, userId, input.label]];
    case 'startCardSetup':
      return [['setup', reply.setupId, userId]];
    case 'finishCardSetup':
      return reply.addedCardId ? [['card', reply.addedCardId, userId]] : [];
    case 'sendReport':
      return [['report', reply.reportId, userId, input.text]];
    case 'refundRide':
      return [['adjustment', `refund:${input.rideId}:${input.key}`, userId]];
    default:
      return [];
  }
}

/** The calls that leave something to look for. A ping counts if its trip went on to be completed. */
export function lastingWrites(acknowledged: readonly Acknowledged[]) {
  const completed = new Set(
    acknowledged.flatMap((call) =>
      call.name === 'completeTrip' ? `${call.input.rideId} ${call.userId}` : [],
    ),
  );
  return acknowledged.filter((call) =>
    call.name === 'tripPing'
      ? completed.has(`${call.input.rideId} ${call.userId}`)
      : factsOf(call).length > 0,
  );
}

/** One line for each acknowledged write that the database lacks. */
export async function findLostWrites(db: Db, acknowledged: readonly Acknowledged[]) {
  const stored = await readFacts(db);
  return lastingWrites(acknowledged).flatMap((call) => {
    const lost = factsOf(call).find((fact) => !stored.has(fact.join(' ')));
    return lost ? `Lost ${call.name}: ${lost.join(' ')}` : [];
  });
}
