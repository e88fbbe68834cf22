import { NO_SURGE_BP } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Checkout } from '@/components/booking/checkout';
import { MapTopBar } from '@/components/booking/map-top-bar';
import { PickupNotice } from '@/components/booking/pickup-notice';
import { QuoteProblem } from '@/components/booking/quote-problem';
import { VehicleChoice, VehicleChoiceWaiting } from '@/components/booking/vehicle-choice';
import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { Icon } from '@/components/common/icon';
import { MapPanel } from '@/components/common/map-panel';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { RoundButton } from '@/components/common/round-button';
import { StopMark } from '@/components/common/stop-mark';
import { CityMap } from '@/components/map/city-map';
import { radius, softShadow, space } from '@/constants/look';
import { useFormat } from '@/hooks/use-format';
import { useHere } from '@/hooks/use-here';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useCity } from '@/hooks/use-me';
import { useNearby } from '@/hooks/use-nearby';
import { useQuote } from '@/hooks/use-quote';
import { useWords } from '@/hooks/use-words';
import type { ScreenProps } from '@/navigation/screen-params';
import { useOnline } from '@/stores/connectivity';
import { useTripDraft } from '@/stores/trip-draft';

export function RideOptionsScreen({ navigation }: ScreenProps<'RideOptions'>): ReactElement {
  const t = useWords();
  const format = useFormat();
  const city = useCity();
  const frame = useMapFrame();
  // Large text needs the room more than the map does.
  const largeText = useWindowDimensions().fontScale > 1;
  const { pickup: chosenPickup, dropoff, vehicleType } = useTripDraft();
  const here = useHere();
  // Held still, since a pickup that followed the GPS would keep changing the price.
  const [heldPosition, holdPosition] = useState(here.stop);
  if (!heldPosition && here.stop) holdPosition(here.stop);
  const pickup = chosenPickup ?? heldPosition;

  const quoting = useQuote(pickup && dropoff && { pickup, dropoff });
  const online = useOnline();
  // Offline, the last fares stay under the banner. Otherwise fares that could not be renewed give way to the reason.
  const quote = quoting.isError && online ? undefined : quoting.data;
  const option = quote?.options.find((offered) => offered.vehicleType === vehicleType) ?? quote?.options[0];
  const nearby = useNearby(pickup ?? city.centre)?.filter(
    (vehicle) => vehicle.vehicleType === option?.vehicleType,
  );
  const addresses = {
    pickup: pickup?.address ?? t('booking.search.useHere'),
    dropoff: dropoff?.address ?? '',
  };
  const changePlaces = (): void => navigation.popTo('Search', { editing: pickup ? 'dropoff' : 'pickup' });

  function fares(): ReactElement {
    if (quote && option) return <VehicleChoice quote={quote} chosen={option} />;
    if (quoting.isError)
      return <QuoteProblem error={quoting.error} onRetry={quoting.refetch} onChangePlaces={changePlaces} />;
    if (pickup || here.state === 'locating') return <VehicleChoiceWaiting />;
    return (
      <>
        <PickupNotice here={here} />
        <PillButton
          kind="tinted"
          size="small"
          label={t('booking.home.searchPickup')}
          onPress={changePlaces}
        />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <CityMap
        camera={{ frame: [pickup, dropoff].filter((stop) => stop !== null), key: frame.cameraKey }}
        padding={frame.padding}
        pickup={pickup}
        dropoff={dropoff}
        lines={option ? [{ polyline: option.polyline }] : []}
        nearby={nearby}
        onUserPan={frame.onUserPan}
      />
      <MapTopBar onBack={navigation.goBack} onHeightChange={frame.onTopHeight}>
        <Card
          aria-label={t('booking.options.changeTrip', addresses)}
          onPress={changePlaces}
          style={styles.trip}
        >
          <View style={styles.stops}>
            {(['pickup', 'dropoff'] as const).map((end) => (
              <View key={end} style={styles.stop}>
                <StopMark end={end} />
                <Copy
                  kind="small"
                  weight="medium"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.address}
                >
                  {format.address(addresses[end])}
                </Copy>
              </View>
            ))}
          </View>
          <Icon name="pencil-outline" size={20} tone="goldText" />
        </Card>
      </MapTopBar>
      <MapPanel
        maxShare={largeText ? 0.85 : 0.68}
        onHeightChange={frame.onPanelHeight}
        floating={
          frame.panned && (
            <RoundButton
              kind="floating"
              icon="fit-to-screen-outline"
              label={t('booking.options.showRoute')}
              onPress={frame.recentre}
            />
          )
        }
        footer={
          <Checkout
            quoting={quoting}
            option={option}
            label={(amount) =>
              option && amount
                ? t(`booking.options.bookFor.${option.vehicleType}`, { amount })
                : t('booking.options.book')
            }
          />
        }
      >
        {fares()}
        {option && option.surgeBp > NO_SURGE_BP && (
          <Notice
            icon="trending-up"
            text={t('booking.options.surgeShort', { factor: format.decimal(option.surgeBp / NO_SURGE_BP) })}
          />
        )}
        {option?.pickupEtaS === null && (
          <Copy kind="small" tone="quiet">
            {t('booking.options.noDriverHelp', { vehicle: t(`common.vehicle.${option.vehicleType}`) })}
          </Copy>
        )}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  trip: {
    ...softShadow,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.option,
  },
  stops: { flex: 1, gap: space.xs },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  address: { flex: 1 },
});
