import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { alertUser } from '@/services/alert-user';
import { serverNow } from '@/services/server-time';
import { drivenRide, useDutyHealth } from '@/stores/duty';
import { dropOffer, type LiveState, useLive } from '@/stores/live';

function warn(title: string, body?: string): void {
  alertUser({ kind: 'duty', title, body }, 'Warning');
}

function alertOnChange(live: LiveState, before: LiveState): void {
  const { lastClosedOffer, driverProfile: profile } = live;
  if (
    lastClosedOffer &&
    lastClosedOffer !== before.lastClosedOffer &&
    lastClosedOffer.reason !== 'answered'
  ) {
    toast(t(`driver.request.${lastClosedOffer.reason}`), 'info');
  }

  const [ride, earlier] = [drivenRide(live), drivenRide(before)];
  if (
    ride &&
    ride.id === earlier?.id &&
    (ride.dropoff.lat !== earlier.dropoff.lat || ride.dropoff.lng !== earlier.dropoff.lng)
  ) {
    warn(t('driver.trip.dropoffChanged'), ride.dropoff.address);
  }

  if (!profile || !before.driverProfile) return;
  if (profile.status !== before.driverProfile.status && profile.status !== 'pending') {
    warn(t(`driver.standing.${profile.status}.title`));
  } else if (before.driverProfile.online && profile.offlineReason === 'silence') {
    warn(t('driver.home.setOffline'), t('driver.home.silenced'));
  }
}

/** Alerts the driver to changes of the offer, drop-off, application and GPS. Returns a function that stops. */
export function startDriverAlerts(): () => void {
  let expiry: ReturnType<typeof setTimeout> | undefined;
  const stopLive = useLive.subscribe((live, before) => {
    alertOnChange(live, before);
    const { offer } = live;
    if (offer === before.offer) return;
    // A local timer closes the offer even if the server's event is lost.
    clearTimeout(expiry);
    if (offer) expiry = setTimeout(() => dropOffer(offer.id, 'expired'), offer.expiresAt - serverNow());
  });
  const stopHealth = useDutyHealth.subscribe(({ gpsSilent }, before) => {
    if (gpsSilent && !before.gpsSilent) warn(t('driver.location.silent'));
  });
  return () => {
    clearTimeout(expiry);
    stopLive();
    stopHealth();
  };
}
