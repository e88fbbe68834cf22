import { isActive, type Receipt, type Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardName } from '@/components/account/payment-rows';
import { AppText } from '@/components/common/app-text';
import { Card, Divider } from '@/components/common/card';
import { HeadlineAmount } from '@/components/common/headline-amount';
import { RouteLine } from '@/components/common/route-line';
import { Tag } from '@/components/common/tag';
import { CityMap, useMapAvailable } from '@/components/map/city-map';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';
import type { Translate } from '@/locales/i18n';
import { useUnsentCash } from '@/services/outbox/cash';

/** In characters. A longer amount needs the drawing's room, or it would break between two digits. */
const SHORT_AMOUNT = 8;

function outcomeOf({ status, cancelledBy, viewer }: Ride, t: Translate): string {
  if (status !== 'cancelled' || !cancelledBy) return t(`common.status.${status}`);
  return t(`trip.receipt.cancelledBy.${cancelledBy === viewer ? 'you' : cancelledBy}`);
}

/** The one amount that matters most to whoever is looking, and what it is. */
function headlineAmountOf(ride: Ride, t: Translate): { amount: number; note: string } {
  if (ride.cashCollected !== null) {
    const isDue = ride.viewer === 'driver' && ride.cashCollected > 0;
    return { amount: ride.cashCollected, note: t(isDue ? 'trip.receipt.cashToCollect' : 'cash.paid') };
  }
  const cash =
    ride.paymentMethod === 'cash' && ride.finalFare !== null ? ride.finalFare + ride.balanceDue : null;
  if (ride.viewer === 'driver') {
    if (cash !== null) return { amount: cash, note: t('trip.receipt.cashToCollect') };
    return {
      amount: ride.payout ?? 0,
      note: t(ride.payout ? 'trip.receipt.yourPayout' : 'trip.receipt.nothingEarned'),
    };
  }
  if (cash !== null) return { amount: cash, note: t('trip.receipt.cashToPay') };
  if (ride.finalFare !== null)
    return {
      amount: ride.finalFare + ride.balanceDue,
      note: ride.card ? cardName(ride.card, t) : t('common.card'),
    };
  if (ride.cancelCharge === 0) return { amount: 0, note: t('trip.receipt.nothingCharged') };
  return {
    amount: ride.cancelCharge,
    note: t(
      ride.cancelCharge === ride.rates.cancelFee ? 'trip.receipt.cancelFee' : 'trip.receipt.cancelCharge',
    ),
  };
}

/** The path, the amount and both addresses. */
export function ReceiptSummary({ receipt: { ride, actual } }: { receipt: Receipt }): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const mapAvailable = useMapAvailable();
  const unsentCash = useUnsentCash(ride.id) ?? null;
  const lead = headlineAmountOf({ ...ride, cashCollected: ride.cashCollected ?? unsentCash }, t);
  const amount = format.money(lead.amount, ride.currency);
  const path = actual?.polyline
    ? { polyline: actual.polyline }
    : { polyline: ride.planned.polyline, quiet: true };
  const clockAt = (at: number | null): string | undefined => (at === null ? undefined : format.clock(at));
  return (
    <Card style={styles.card}>
      {mapAvailable && (
        <View style={styles.map}>
          <CityMap
            interactive={false}
            camera={{ frame: [ride.pickup, ride.dropoff] }}
            pickup={ride.pickup}
            dropoff={ride.dropoff}
            lines={[path]}
          />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.row}>
          <Tag label={outcomeOf(ride, t)} tone={ride.status === 'completed' ? 'success' : 'quiet'} />
          <AppText kind="small" tone="quiet">
            {optionText.name(ride.optionId, ride.option)} · {format.dateTime(ride.requestedAt)}
          </AppText>
        </View>
        {!isActive(ride.status) && (
          <View style={styles.row}>
            <View style={styles.lead}>
              <HeadlineAmount amount={amount} testID="receipt-total" />
              <AppText tone="quiet">{lead.note}</AppText>
            </View>
            {amount.length <= SHORT_AMOUNT && (
              <VehicleSideView vehicleType={ride.vehicleType} drawing={ride.option.drawing} width={80} />
            )}
          </View>
        )}
        <Divider />
        <RouteLine
          inFull
          pickup={ride.pickup.address}
          dropoff={ride.dropoff.address}
          pickupNote={clockAt(ride.startedAt)}
          dropoffNote={clockAt(ride.completedAt)}
        />
        {ride.viewer === 'rider' && ride.driver && (
          <AppText kind="small" tone="quiet">
            {[ride.driver.name, ride.driver.make, ride.driver.plate].join(' · ')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 168, overflow: 'hidden' },
  body: { gap: space.md, padding: space.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  lead: { flex: 1 },
});
