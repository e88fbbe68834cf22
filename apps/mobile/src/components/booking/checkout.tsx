import { isRefusal, type Quote, type QuotedOption, Refusal } from '@ride/contract';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { cardName } from '@/components/account/payment-rows';
import { AppText } from '@/components/common/app-text';
import { Divider } from '@/components/common/card';
import { Icon, type IconName } from '@/components/common/icon';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { toast } from '@/components/common/toasts';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, space, touchSize } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { usePayment } from '@/hooks/use-payment';
import { usePriceChange } from '@/hooks/use-price-change';
import { useTranslation } from '@/hooks/use-translation';
import { showRideIfHidden } from '@/navigation/follow-ride';
import { placeBooking } from '@/services/booking';
import { useOnline } from '@/stores/connectivity';
import { useTripDraft } from '@/stores/trip-draft';
import { capText } from '@/utils/ride-account';

import { BookingProblem, isCardFailure, WalletProblem } from './booking-problem';
import { FareSheet } from './fare-sheet';
import { NoteButton } from './note-button';
import { PaymentSheet } from './payment-sheet';

interface Props {
  quoting: UseQueryResult<Quote>;
  option: QuotedOption | undefined;
  /** The button's label, from the fare once it is known. */
  label: (fare: string | undefined) => string;
  /** Called when a problem appears or goes, since it needs room. */
  onProblem?: (hasProblem: boolean) => void;
}

function LinkRow({
  icon,
  text,
  action,
  label,
  onPress,
}: {
  icon: IconName;
  text: string;
  /** A chevron without it. */
  action?: string;
  label?: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && pressedStyle]}
    >
      <Icon name={icon} size={20} tone="goldText" />
      <AppText kind="small" weight="medium" style={styles.linkText}>
        {text}
      </AppText>
      {action ? (
        <AppText kind="small" weight="medium" tone="goldText">
          {action}
        </AppText>
      ) : (
        <Icon name="chevron-right" size={20} tone="goldText" />
      )}
    </Touchable>
  );
}

/** The cap, the payment and the button that books the quote on screen. */
export function Checkout({ quoting, option, label, onProblem }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const optionText = useOptionText();
  const isNarrow = useWindowDimensions().width < 360;
  const online = useOnline();
  const payment = usePayment();
  const [sheet, setSheet] = useState<'fare' | 'payment' | null>(null);
  const quote = quoting.data;
  const money = (amount: number): string => format.money(amount, quote?.currency);
  const toPay = quote && option && option.fare.total + quote.balanceDue;
  const asked = useTripDraft((draft) => draft.optionId ?? draft.vehicleType);
  const change = usePriceChange(
    JSON.stringify([quote?.pickup, quote?.dropoff, asked]),
    toPay,
    option?.optionId,
  );
  const booking = useMutation({
    mutationFn: placeBooking,
    onSuccess({ card }) {
      showRideIfHidden();
      // An earlier tap, whose reply was lost, had booked it already.
      if (card?.last4 !== payment.card?.last4)
        toast(
          t('booking.options.alreadyBooked', { method: card ? cardName(card, t) : t('common.cash') }),
          'info',
        );
    },
    onError(error) {
      if (isRefusal(error, 'quote_expired')) void quoting.refetch();
    },
  });
  // A booking error clears when the payment method changes. A quote error takes precedence.
  const samePayment = JSON.stringify(booking.variables?.payment) === JSON.stringify(payment.choice);
  const pause = payment.isPaused ? new Refusal('balance_unpaid') : null;
  const failure = (samePayment && option ? booking.error : null) ?? pause;
  const outdated = quoting.isError || (quoting.isFetching && isRefusal(failure, 'quote_expired'));
  const shownAsPriceChange = change.before !== undefined && isRefusal(failure, 'quote_expired');
  const order = quote &&
    option &&
    payment.choice && { quoteId: quote.id, optionId: option.optionId, payment: payment.choice };
  const cardless = t(payment.choice ? 'common.cash' : 'booking.payment.unknown');
  const method = payment.card ? cardName(payment.card, t) : cardless;
  const hasProblem =
    failure !== null || change.before !== undefined || (!payment.choice && payment.reload !== undefined);
  useEffect(() => onProblem?.(hasProblem), [hasProblem, onProblem]);

  return (
    <>
      <Divider />
      {failure && !shownAsPriceChange && (
        <BookingProblem error={failure} onOtherCard={() => setSheet('payment')} />
      )}
      {!payment.choice && <WalletProblem reload={payment.reload} />}
      {change.before !== undefined && toPay !== undefined && option && (
        <Notice
          icon="swap-vertical"
          text={
            change.isReplaced
              ? t('options.replaced', { name: optionText.name(option.optionId, option) })
              : t('booking.options.priceChanged', { before: money(change.before), now: money(toPay) })
          }
        />
      )}
      {quote && quote.balanceDue > 0 && !isRefusal(failure, 'balance_unpaid') && (
        <AppText kind="small" weight="medium" tone="goldText">
          {t('booking.options.balanceDue', { amount: money(quote.balanceDue) })}
        </AppText>
      )}
      {quote && payment.credit > 0 && (
        <AppText kind="small" weight="medium" tone="goldText">
          {t('cash.checkout', { amount: money(payment.credit) })}
        </AppText>
      )}
      <View style={styles.links}>
        {quote && option && (
          <LinkRow
            icon="shield-check-outline"
            text={capText(option.maxFare, quote.balanceDue, t, money)}
            action={t('booking.options.details')}
            onPress={() => setSheet('fare')}
          />
        )}
        {/* A failed card comes with its own ways to change the payment. */}
        {!isCardFailure(failure) && (
          <View style={styles.pair}>
            <View style={styles.linkText}>
              <LinkRow
                icon={payment.choice?.method === 'cash' ? 'cash' : 'credit-card-outline'}
                text={method}
                action={isNarrow ? undefined : t('booking.payment.changeShort')}
                label={t('booking.payment.change', { method })}
                onPress={() => setSheet('payment')}
              />
            </View>
            <NoteButton />
          </View>
        )}
      </View>
      <PillButton
        label={label(option && money(option.fare.total))}
        busy={booking.isPending}
        disabled={!order || !online || outdated || change.justChanged}
        onPress={() => order && booking.mutate(order)}
      />
      {sheet === 'fare' && quote && option && (
        <FareSheet quote={quote} option={option} onClose={() => setSheet(null)} />
      )}
      {sheet === 'payment' && <PaymentSheet onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -space.sm },
  link: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  pair: { flexDirection: 'row', gap: space.lg },
  linkText: { flex: 1 },
});
