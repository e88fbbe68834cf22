import { isActive, type Receipt, type Ride, rideNumber } from '@ride/contract';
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
import { accountState, amountOf } from '@/utils/ride-account';

/** In characters. A longer amount needs the drawing's room, or it would break between two digits. */
const SHORT_AMOUNT = 8;

function outcomeOf({ status, cancelledBy, viewer }: Ride, t: Translate): string {
  if (status !== 'cancelled' || !cancelledBy) return t(`common.status.${status}`);
  return t(`trip.receipt.cancelledBy.${cancelledBy === viewer ? 'you' : cancelledBy}`);
}

function howPaid({ ride, account }: Receipt, t: Translate): string {
  if (ride.finalFare === null) {
    const [first] = account?.charges ?? [];
    return first ? t(`bill.charges.${first.kind}`) : t('trip.receipt.nothingCharged');
  }
  if (ride.paymentMethod === 'card') return ride.card ? cardName(ride.card, t) : t('common.card');
  return t(ride.cashCollected === null ? 'trip.receipt.cashToPay' : 'cash.paid');
}

/** The one amount that matters most to whoever is looking, and what it is. */
function headlineOf(
  receipt: Receipt,
  t: Translate,
  money: (amount: number) => string,
): { amount: string; notes: string[] } {
  const { ride, account } = receipt;
  if (!account) {
    const note = t(ride.payout ? 'trip.receipt.yourPayout' : 'trip.receipt.nothingEarned');
    return { amount: money(ride.payout ?? 0), notes: [note] };
  }
  const earlier = amountOf(account.charges, 'earlier_balance');
  const state = accountState(account, t, money);
  const notes = [
    (state === null || ride.finalFare === null) && howPaid(receipt, t),
    state,
    earlier > 0 && t('bill.withBalance', { amount: money(earlier) }),
  ];
  return { amount: money(account.total), notes: notes.filter((note) => typeof note === 'string') };
}

/** The path, the amount and both addresses. */
export function ReceiptSummary({ receipt }: { receipt: Receipt }): ReactElement {
  const { ride, actual, account } = receipt;
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const mapAvailable = useMapAvailable();
  const { amount, notes } = headlineOf(receipt, t, (sum) => format.money(sum, ride.currency));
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
              <HeadlineAmount amount={amount} testID={account ? 'receipt-total' : 'receipt-payout'} />
              {notes.map((note) => (
                <AppText key={note} tone={account?.owed ? 'danger' : 'quiet'}>
                  {note}
                </AppText>
              ))}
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
            {[ride.driver.name, ride.driver.make, ride.driver.plate].filter(Boolean).join(' · ') ||
              t('trip.receipt.driverGone')}
          </AppText>
        )}
        <AppText kind="small" tone="quiet" selectable>
          {t('bill.number', { number: rideNumber(ride.id) })}
        </AppText>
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
