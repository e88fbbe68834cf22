import { type Receipt, rideNumber } from '@ride/contract';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { toastFailure } from '@/components/common/toasts';
import { useFormat } from '@/hooks/use-format';
import { useService } from '@/hooks/use-service';
import { useTranslation } from '@/hooks/use-translation';
import { shareReceipt } from '@/services/share-link';
import { accountLines, type WordedLine } from '@/utils/ride-account';

const asText = ({ label, note, amount }: WordedLine): string =>
  `${label}${note ? ` (${note})` : ''}: ${amount}`;

/** Shares the receipt as plain text, which any mail, chat or expense tool takes. */
export function ShareReceipt({ receipt }: { receipt: Receipt }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const service = useService();
  const { ride, account, actual, firstPickup, commission } = receipt;
  const money = (amount: number): string => format.money(amount, ride.currency);

  function moneyLines(): WordedLine[] {
    if (account) {
      const { charges, payments } = accountLines(receipt, t, format);
      return [...charges, { label: t('booking.fare.total'), amount: money(account.total) }, ...payments];
    }
    const [payout, kept] = [ride.payout ?? 0, commission ?? 0];
    return [
      { label: t('trip.receipt.fare'), amount: money(payout + kept) },
      { label: t('trip.receipt.commission'), amount: money(0 - kept) },
      { label: t('trip.receipt.payout'), amount: money(payout) },
    ];
  }

  function share(): void {
    const trip = [
      `${service.name} · ${t('trip.receipt.title')}`,
      `${t('bill.number', { number: rideNumber(ride.id) })} · ${format.dateTime(ride.requestedAt)}`,
      `${t('common.pickup')}: ${(firstPickup ?? ride.pickup).address}`,
      `${t('common.dropoff')}: ${ride.dropoff.address}`,
      ...(actual ? [`${format.distance(actual.distanceM)} · ${format.duration(actual.durationS)}`] : []),
    ];
    shareReceipt([...trip, '', ...moneyLines().map(asText)].join('\n')).catch(toastFailure);
  }

  return <MenuRow icon="share-variant" label={t('bill.share')} onPress={share} />;
}
