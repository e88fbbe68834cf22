import { findOption, NO_SURGE_BP, type QuotedOption } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Checkout } from '@/components/booking/checkout';
import { MapTopBar } from '@/components/booking/map-top-bar';
import { PickupNotice } from '@/components/booking/pickup-notice';
import { QuoteProblem } from '@/components/booking/quote-problem';
import { OptionChoice, OptionChoiceSkeleton, useSideBySide } from '@/components/booking/option-choice';
import { WalkRow } from '@/components/booking/walk-row';
import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { MapPanel } from '@/components/common/map-panel';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { RoundButton } from '@/components/common/round-button';
import { StopMark } from '@/components/common/stop-mark';
import { CityMap } from '@/components/map/city-map';
import { radius, softShadow, space } from '@/constants/theme';
import { useCity } from '@/hooks/use-account';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useFormat } from '@/hooks/use-format';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useNearby } from '@/hooks/use-nearby';
import { useQuote } from '@/hooks/use-quote';
import { useOptionText } from '@/hooks/use-option-text';
import { useStopPoints } from '@/hooks/use-stop-points';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { useOnline } from '@/stores/connectivity';
import { useTripDraft } from '@/stores/trip-draft';
import type { Walk } from '@/utils/walks';

export function RideOptionsScreen({ navigation }: ScreenProps<'RideOptions'>): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const city = useCity();
  const frame = useMapFrame();
  // Large text needs the room more than the map does.
  const largeText = useWindowDimensions().fontScale > 1;
  const [hasProblem, setHasProblem] = useState(false);
  // On a low screen a problem takes the room of what the map and the cards show anyway.
  const isCramped = useSideBySide() && hasProblem;
  const { pickup: chosenPickup, dropoff, vehicleType, optionId } = useTripDraft();
  const here = useCurrentLocation();
  // Frozen, since a pickup that followed the GPS would keep changing the price.
  const [frozenPosition, setFrozenPosition] = useState(here.stop);
  if (!frozenPosition && here.stop) setFrozenPosition(here.stop);
  const pickup = chosenPickup ?? frozenPosition;

  const quoting = useQuote(pickup && dropoff && { pickup, dropoff });
  const online = useOnline();
  // Offline, the last fares stay under the banner. Otherwise a failed refresh replaces them with its error.
  const quote = quoting.isError && online ? undefined : quoting.data;
  const options = quote?.options ?? [];
  const option =
    options.find((offered) => offered.optionId === optionId) ??
    findOption(options, { vehicleType }) ??
    options.at(0);
  const nearby = useNearby(pickup ?? city.centre)?.filter(
    (vehicle) => vehicle.vehicleType === option?.vehicleType,
  );
  const stops = useStopPoints(pickup, dropoff, option?.polyline);
  const [closeUpEnd, setCloseUpEnd] = useState<Walk['end'] | null>(null);
  const closeUp = stops.walks.find(({ end }) => end === closeUpEnd);
  const framed = closeUp
    ? [closeUp.place, closeUp.stopPoint]
    : [pickup, dropoff].filter((stop) => stop !== null);
  const addresses = {
    pickup: pickup?.address ?? t('booking.search.useHere'),
    dropoff: dropoff?.address ?? '',
  };
  const changePlaces = (): void => navigation.popTo('Search', { editing: pickup ? 'dropoff' : 'pickup' });

  function show(end: Walk['end'] | null): void {
    setCloseUpEnd(end);
    frame.recentre();
  }

  function bookLabel(chosen: QuotedOption, amount: string): string {
    return optionText.isPlain(chosen.optionId, chosen)
      ? t(`booking.options.bookFor.${chosen.vehicleType}`, { amount })
      : t('options.bookFor', { name: optionText.name(chosen.optionId, chosen), amount });
  }

  function fares(): ReactElement {
    if (quote && option) return <OptionChoice quote={quote} chosen={option} />;
    if (quoting.isError)
      return <QuoteProblem error={quoting.error} onRetry={quoting.refetch} onChangePlaces={changePlaces} />;
    if (pickup || here.state === 'locating') return <OptionChoiceSkeleton />;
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
        camera={{ frame: framed, isCloseUp: closeUp !== undefined, key: frame.cameraKey }}
        padding={frame.padding}
        {...stops}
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
                <AppText
                  kind="small"
                  weight="medium"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.address}
                >
                  {format.address(addresses[end])}
                </AppText>
              </View>
            ))}
          </View>
          <Icon name="pencil-outline" size={20} tone="goldText" />
        </Card>
      </MapTopBar>
      <MapPanel
        maxShare={largeText || hasProblem ? 0.85 : 0.68}
        onHeightChange={frame.onPanelHeight}
        floating={
          (frame.panned || closeUp) && (
            <RoundButton
              kind="floating"
              icon="fit-to-screen-outline"
              label={t('booking.options.showRoute')}
              onPress={() => show(null)}
            />
          )
        }
        footer={
          <Checkout
            quoting={quoting}
            onProblem={setHasProblem}
            option={option}
            label={(amount) => (option && amount ? bookLabel(option, amount) : t('booking.options.book'))}
          />
        }
      >
        {stops.walks.length > 0 && !isCramped && (
          <View style={styles.walks}>
            {stops.walks.map((walk) => (
              <WalkRow key={walk.end} walk={walk} onPress={() => show(walk.end)} />
            ))}
          </View>
        )}
        {fares()}
        {option && option.surgeBp > NO_SURGE_BP && (
          <Notice
            icon="trending-up"
            text={t('booking.options.surgeShort', { factor: format.exact(option.surgeBp / NO_SURGE_BP) })}
          />
        )}
        {option?.pickupEtaS === null && !isCramped && (
          <AppText kind="small" tone="quiet">
            {t('booking.options.noDriverHelp', { vehicle: optionText.name(option.optionId, option) })}
          </AppText>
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
  walks: { flexDirection: 'row', gap: space.md, marginBottom: -space.sm },
  stops: { flex: 1, gap: space.xs },
  stop: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  address: { flex: 1 },
});
