import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isActive, type Trip } from '@ride/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/account/paged-list';
import { TripCard } from '@/components/account/trip-card';
import { AppText } from '@/components/common/app-text';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { EmptyState } from '@/components/common/states';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';
import { showRide } from '@/navigation/follow-ride';
import { queries } from '@/services/queries';
import { accountState, amountOf } from '@/utils/ride-account';

function TripRow({ trip }: { trip: Trip }): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const { account } = trip;
  const money = (amount: number): string => format.money(amount, trip.currency);
  const amount = account?.cost ?? trip.finalFare ?? trip.cancelCharge;
  const charges = account?.charges ?? [];
  const earlier = amountOf(charges, 'earlier_balance');
  const [given, used] = [amountOf(charges, 'credit_given'), -amountOf(charges, 'credit_used')];
  const notes = [
    account && accountState(account, t, money),
    earlier > 0 && t('bill.plusBalance', { amount: money(earlier) }),
    given > 0 && t('bill.creditGiven', { amount: money(given) }),
    used > 0 && t('bill.creditUsed', { amount: money(used) }),
  ].filter(Boolean);
  const drove = trip.viewer === 'driver';
  const how = drove ? t('account.trips.drove') : optionText.name(trip.optionId, trip.option);
  return (
    <TripCard
      rideId={trip.id}
      vehicleType={trip.vehicleType}
      drawing={trip.option.drawing}
      at={trip.requestedAt}
      detail={`${how} · ${t(`common.status.${trip.status}`)}`}
      amount={amount > 0 || charges.length > 0 ? money(amount) : undefined}
      amountNote={
        drove ? t(trip.finalFare === null ? 'account.trips.charge' : 'trip.receipt.fare') : undefined
      }
      pickup={trip.pickup.address}
      dropoff={trip.dropoff.address}
      onPress={isActive(trip.status) ? showRide : undefined}
    >
      {notes.length > 0 && (
        <AppText kind="small" weight="medium" tone={account?.owed ? 'danger' : 'goldText'}>
          {notes.join(' · ')}
        </AppText>
      )}
    </TripCard>
  );
}

export function TripsScreen(): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  // The tab stays mounted, and no event tells of a refund, so coming back to it fetches a stale list again.
  const trips = useInfiniteQuery({ ...queries.trips, subscribed: useIsFocused() });
  return (
    <Page title={t('common.tabs.Trips')} leave="none" scroll={false}>
      <PagedList
        query={trips}
        keyOf={(trip) => trip.id}
        draw={(trip) => <TripRow trip={trip} />}
        empty={
          <EmptyState
            icon="map-marker-path"
            title={t('account.trips.emptyTitle')}
            body={t('account.trips.emptyBody')}
          >
            <PillButton
              kind="tinted"
              label={t('account.trips.goHome')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}
