import { isActive, type Receipt } from '@ride/contract';
import type { ReactElement } from 'react';

import { SettlingUp } from '@/components/account/support-contact';
import { AmountLine } from '@/components/booking/amount-line';
import { Divider } from '@/components/common/card';
import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

import { ReceiptSection } from './receipt-section';

const movements = ['held', 'charged', 'released', 'paidInCash', 'refunded', 'due'] as const;

/** What became of the rider's money. */
export function PaymentSection({ receipt: { ride, payment } }: { receipt: Receipt }): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  if (!payment) return null;
  const moved = movements.filter((movement) => payment[movement] > 0);
  if (moved.length === 0 && payment.state === 'settled') return null;
  return (
    <ReceiptSection title={t('trip.receipt.payment')}>
      {moved.map((movement) => (
        <AmountLine
          key={movement}
          label={t(`trip.receipt.${movement}`)}
          note={movement === 'due' ? t('trip.receipt.dueHelp') : undefined}
          amount={format.money(payment[movement], ride.currency)}
        />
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
