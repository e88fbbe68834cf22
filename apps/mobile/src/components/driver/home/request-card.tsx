import { NO_SURGE_BP, type Offer } from '@ride/contract';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/common/app-text';
import { Divider } from '@/components/common/card';
import { HeadlineAmount } from '@/components/common/headline-amount';
import { MapPanel } from '@/components/common/map-panel';
import { PillButton } from '@/components/common/pill-button';
import { RouteLine } from '@/components/common/route-line';
import { StarAverage } from '@/components/common/stars';
import { Tag } from '@/components/common/tag';
import { NoShowNotice } from '@/components/trip/no-show-notice';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';

import { CountdownRing } from './countdown-ring';
import { useOfferAnswer } from './use-offer-answer';

const riseFrom = 400;

interface Props {
  offer: Offer;
  onHeightChange: (height: number) => void;
}

export function RequestCard({ offer, onHeightChange }: Props): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const { accept, decline, accepting, connected } = useOfferAnswer(offer);
  const { toPickup, trip, currency, surgeBp } = offer;

  const below = useSharedValue(riseFrom);
  useEffect(() => below.set(withTiming(0, { duration: 320, easing: Easing.out(Easing.cubic) })), [below]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: below.get() }] }));

  const sizeOf = ({ durationS, distanceM }: Offer['trip']): Record<string, string> => ({
    duration: format.duration(durationS),
    distance: format.distance(distanceM),
  });

  return (
    <Animated.View testID="request-card" style={[styles.layer, rising]}>
      <MapPanel
        maxShare={0.78}
        onHeightChange={onHeightChange}
        header={
          <View style={styles.top}>
            <View style={styles.money}>
              <View role="heading" aria-label={t('driver.request.title')} style={styles.tags}>
                <Tag label={optionText.name(offer.optionId, offer.option)} />
                <Tag label={t(`common.${offer.paymentMethod}`)} />
                {surgeBp > NO_SURGE_BP && (
                  <Tag
                    tone="success"
                    label={t('driver.request.surge', { factor: format.exact(surgeBp / NO_SURGE_BP) })}
                  />
                )}
                <StarAverage rating={offer.riderRatingAvg} />
              </View>
              <HeadlineAmount amount={format.money(offer.payout, currency)} maxFontSizeMultiplier={1.4} />
              <AppText kind="small" tone="quiet">
                {t('driver.request.payout', { fare: format.money(offer.fare, currency) })}
              </AppText>
            </View>
            <CountdownRing expiresAt={offer.expiresAt} />
          </View>
        }
        footer={
          <View style={styles.answers}>
            <PillButton
              kind="outline"
              size="large"
              label={t('driver.request.decline')}
              disabled={accepting}
              onPress={decline}
              style={styles.decline}
            />
            <PillButton
              size="large"
              label={t('driver.request.accept')}
              busy={accepting}
              disabled={!connected}
              onPress={accept}
              style={styles.accept}
            />
          </View>
        }
      >
        <NoShowNotice noShow={offer.noShow} />
        <Divider />
        <RouteLine
          pickup={offer.pickup.address}
          pickupNote={t('driver.request.away', sizeOf(toPickup))}
          dropoff={offer.dropoff.address}
          dropoffNote={t('driver.request.trip', sizeOf(trip))}
        />
      </MapPanel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  money: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: space.xs,
  },
  answers: { flexDirection: 'row', gap: space.sm },
  decline: { flexShrink: 1, paddingHorizontal: space.lg },
  accept: { flex: 1, minWidth: '55%' },
});
