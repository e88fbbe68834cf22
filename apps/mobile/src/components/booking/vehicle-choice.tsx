import { vehicleTypes } from '@ride/contract';
import type { Quote, VehicleQuote } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/common/notice';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { useTripDraft } from '@/stores/trip-draft';

import { VehicleCard } from './vehicle-card';

const minutesToArrive = ({ pickupEtaS, durationS }: VehicleQuote): number =>
  pickupEtaS === null ? Infinity : Math.round((pickupEtaS + durationS) / 60);

const lowScreenHeight = 660;

/** On a low screen, one card above the other would leave no map once a notice shows. */
function useSideBySide(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < lowScreenHeight && fontScale <= 1.2;
}

/** A tag is shown only when the option is strictly better than the other. */
function tagsOf(option: VehicleQuote, options: VehicleQuote[]): ('cheaper' | 'quicker')[] {
  const competitor = options.find((other) => other !== option);
  if (!competitor) return [];
  return [
    ...(option.fare.total < competitor.fare.total ? (['cheaper'] as const) : []),
    ...(minutesToArrive(option) < minutesToArrive(competitor) ? (['quicker'] as const) : []),
  ];
}

export function VehicleChoice({ quote, chosen }: { quote: Quote; chosen: VehicleQuote }): ReactElement {
  const t = useTranslation();
  const sideBySide = useSideBySide() && quote.options.length > 1;
  return (
    <View
      role="radiogroup"
      aria-label={t('booking.options.title')}
      style={[styles.cards, sideBySide && styles.row]}
    >
      {vehicleTypes.map((vehicleType) => {
        const option = quote.options.find((offered) => offered.vehicleType === vehicleType);
        if (!option)
          return (
            <Notice
              key={vehicleType}
              text={t('booking.options.noRoute', { vehicle: t(`common.vehicle.${vehicleType}`) })}
            />
          );
        return (
          <VehicleCard
            key={vehicleType}
            option={option}
            currency={quote.currency}
            tags={tagsOf(option, quote.options)}
            compact={sideBySide}
            selected={option === chosen}
            onPress={() => useTripDraft.setState({ vehicleType })}
          />
        );
      })}
    </View>
  );
}

/** The cards' outlines while the fares are worked out, so that the panel keeps its height. */
export function VehicleChoiceSkeleton(): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const sideBySide = useSideBySide();
  return (
    <View
      role="progressbar"
      aria-label={t('booking.options.pricing')}
      style={[styles.cards, sideBySide && styles.row]}
    >
      {vehicleTypes.map((vehicleType) => (
        <View
          key={vehicleType}
          style={[styles.ghost, sideBySide && styles.half, { backgroundColor: palette.page }]}
        >
          <VehicleSideView vehicleType={vehicleType} width={56} />
          {!sideBySide && <View style={[styles.bar, { backgroundColor: palette.hairline }]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md + 2, paddingTop: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1, height: 84, gap: 0, justifyContent: 'center' },
  ghost: {
    height: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.option,
    opacity: 0.7,
  },
  bar: { width: '45%', height: space.md, borderRadius: radius.pill },
});
