import { isActive, type Receipt } from '@ride/contract';
import type { ReactElement } from 'react';

import { SettlingUp } from '@/components/account/support-contact';
import { AmountLine } from '@/components/booking/amount-line';
import { Divider } from '@/components/common/card';
import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { accountLines, type WordedLine } from '@/utils/ride-account';

import { ReceiptSection } from './receipt-section';

/** What the rider was charged, and how that was paid. */
export function PaymentSection({ receipt }: { receipt: Receipt }): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  const { ride, payment, account } = receipt;
  if (!payment || !account) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);
  const { charges, payments } = accountLines(receipt, t, format);
  const holds = (['held', 'released'] as const).filter((step) => payment[step] > 0);
  if (charges.length + holds.length === 0 && payment.state === 'settled') return null;
  const draw = (line: WordedLine): ReactElement => (
    <AmountLine key={`${line.label} ${line.note}`} {...line} />
  );
  return (
    <ReceiptSection title={t('trip.receipt.payment')}>
      {(charges.length > 1 || ride.finalFare === null) && charges.map(draw)}
      {charges.length > 1 && (
        <>
          <AmountLine strong label={t('booking.fare.total')} amount={money(account.total)} />
          <Divider />
        </>
      )}
      {payments.map(draw)}
      {holds.map((step) => (
        <AmountLine key={step} quiet label={t(`trip.receipt.${step}`)} amount={money(payment[step])} />
      ))}
      {payment.state === 'pending' && <Notice icon="timer-sand" text={t('trip.receipt.pending')} />}
    </ReceiptSection>
  );
}

/** The driver's share. */
export function PayoutSection({ receipt: { ride, commission } }: { receipt: Receipt }): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  if (commission === null || !ride.payout || isActive(ride.status)) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);
  const completed = ride.status === 'completed';
  return (
    <ReceiptSection title={t('trip.receipt.payout')}>
      <AmountLine
        label={t(completed ? 'trip.receipt.fare' : 'trip.receipt.cancelCharge')}
        amount={money(ride.payout + commission)}
      />
      <AmountLine
        label={t('trip.receipt.commission')}
        note={completed && ride.paymentMethod === 'cash' ? t('trip.receipt.commissionOwed') : undefined}
        amount={money(0 - commission)}
      />
      <Divider />
      <AmountLine strong label={t('trip.receipt.yourPayout')} amount={money(ride.payout)} />
      {completed && ride.paymentMethod === 'cash' && commission > 0 && <SettlingUp />}
    </ReceiptSection>
  );
}
