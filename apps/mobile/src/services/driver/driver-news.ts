import { toast } from '@/components/common/toasts';
import { say } from '@/locales/words';
import { serverNow } from '@/services/server-time';
import { signal } from '@/services/signal';
import { drivenRide, useDutyHealth } from '@/stores/duty';
import { dropOffer, type LiveState, useLive } from '@/stores/live';

function warn(title: string, body?: string): void {
  signal({ kind: 'duty', title, body }, 'Warning');
}

function tellOfChange(live: LiveState, before: LiveState): void {
  const { goneOffer, driverProfile: profile } = live;
  if (goneOffer && goneOffer !== before.goneOffer && goneOffer.reason !== 'answered') {
    toast(say(`driver.request.${goneOffer.reason}`), 'info');
  }

  const [ride, earlier] = [drivenRide(live), drivenRide(before)];
  if (
    ride &&
    ride.id === earlier?.id &&
    (ride.dropoff.lat !== earlier.dropoff.lat || ride.dropoff.lng !== earlier.dropoff.lng)
  ) {
    warn(say('driver.trip.dropoffChanged'), ride.dropoff.address);
  }

  if (!profile || !before.driverProfile) return;
  if (profile.status !== before.driverProfile.status && profile.status !== 'pending') {
    warn(say(`driver.standing.${profile.status}.title`));
  } else if (before.driverProfile.online && profile.offlineReason === 'silence') {
    warn(say('driver.home.setOffline'), say('driver.home.silenced'));
  }
}

/** What a driver must learn even while looking at the road. Returns a function that stops. */
export function startDriverNews(): () => void {
  let expiry: ReturnType<typeof setTimeout> | undefined;
  const stopLive = useLive.subscribe((live, before) => {
    tellOfChange(live, before);
    const { offer } = live;
    if (offer === before.offer) return;
    // The card leaves on time even if the server's word of it is lost.
    clearTimeout(expiry);
    if (offer) expiry = setTimeout(() => dropOffer(offer.id, 'expired'), offer.expiresAt - serverNow());
  });
  const stopHealth = useDutyHealth.subscribe(({ gpsSilent }, before) => {
    if (gpsSilent && !before.gpsSilent) warn(say('driver.location.silent'));
  });
  return () => {
    clearTimeout(expiry);
    stopLive();
    stopHealth();
  };
}
