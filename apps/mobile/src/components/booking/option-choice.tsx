import { vehicleTypes } from '@ride/contract';
import type { Quote, QuotedOption } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/common/notice';
import { RevealingScrollView, ScrollTarget } from '@/components/common/revealing-scroll-view';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { radius, space } from '@/constants/theme';
import { useOptionText } from '@/hooks/use-option-text';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { useTripDraft } from '@/stores/trip-draft';
import { tagsOf } from '@/utils/option-tags';

import { OptionCard } from './option-card';

const lowScreenHeight = 660;
/** Of the screen's width, so that a third card peeks in and shows that the row scrolls. */
const cardShare = 0.4;
/** A longer name would wrap in such a card, and make the whole row taller. */
const longName = { letters: 8, cardShare: 0.68 };

/** On a low screen, one card above the other would leave no map once a notice shows. */
export function useSideBySide(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < lowScreenHeight && fontScale <= 1.2;
}

export function OptionChoice({ quote, chosen }: { quote: Quote; chosen: QuotedOption }): ReactElement {
  const t = useTranslation();
  const { width } = useWindowDimensions();
  const { options } = quote;
  const sideBySide = useSideBySide() && options.length > 1;
  const scrolls = sideBySide && options.length > 2;
  const text = useOptionText();
  const widthOf = (option: QuotedOption): number =>
    width * (text.name(option.optionId, option).length > longName.letters ? longName.cardShare : cardShare);
  const cards = (
    <View
      role="radiogroup"
      aria-label={t('booking.options.title')}
      style={[styles.cards, sideBySide && styles.row]}
    >
      {options.map((option) => (
        <ScrollTarget
          key={option.optionId}
          active={option === chosen}
          style={sideBySide && [styles.row, scrolls ? { width: widthOf(option) } : styles.fill]}
        >
          <OptionCard
            option={option}
            currency={quote.currency}
            tags={tagsOf(option, options).slice(0, scrolls ? 1 : 2)}
            compact={sideBySide}
            selected={option === chosen}
            onPress={() =>
              useTripDraft.setState({ vehicleType: option.vehicleType, optionId: option.optionId })
            }
          />
        </ScrollTarget>
      ))}
    </View>
  );
  return (
    <>
      {scrolls ? (
        <RevealingScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.toEdges}
          contentContainerStyle={styles.inset}
        >
          {cards}
        </RevealingScrollView>
      ) : (
        cards
      )}
      {quote.unroutable.map((type) => (
        <Notice key={type} text={t('booking.options.noRoute', { vehicle: t(`common.vehicle.${type}`) })} />
      ))}
    </>
  );
}

/** The cards' outlines while the fares are worked out, so that the panel keeps its height. */
export function OptionChoiceSkeleton(): ReactElement {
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
  fill: { flex: 1 },
  toEdges: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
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
