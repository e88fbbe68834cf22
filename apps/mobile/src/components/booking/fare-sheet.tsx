import { NO_SURGE_BP, type Quote, type QuotedOption } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { IconDisc, type IconName } from '@/components/common/icon';
import { ModalSheet } from '@/components/common/modal-sheet';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';
import { capText } from '@/utils/ride-account';

import { AmountLine } from './amount-line';
import { FareLines } from './fare-lines';

function Term({ icon, title, body }: { icon: IconName; title: string; body: string }): ReactElement {
  return (
    <View style={styles.term}>
      <IconDisc name={icon} />
      <View style={styles.words}>
        <AppText weight="medium">{title}</AppText>
        <AppText kind="small" tone="quiet">
          {body}
        </AppText>
      </View>
    </View>
  );
}

interface Props {
  quote: Quote;
  option: QuotedOption;
  onClose: () => void;
}

/** Everything that a ride can cost, before it is booked. */
export function FareSheet({ quote, option, onClose }: Props): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, quote.currency);
  return (
    <ModalSheet
      title={
        optionText.isPlain(option.optionId, option)
          ? t(`booking.fare.title.${option.vehicleType}`)
          : t('options.fareTitle', { name: optionText.name(option.optionId, option) })
      }
      onClose={onClose}
    >
      <Card>
        <FareLines
          {...option}
          size={option}
          currency={quote.currency}
          totalLabel={t('booking.fare.estimate')}
        />
        {quote.balanceDue > 0 && (
          <AmountLine
            label={t('booking.fare.balanceDue')}
            note={t('booking.fare.balanceHelp')}
            amount={money(quote.balanceDue)}
          />
        )}
      </Card>
      {option.busyHour && (
        <Term
          icon="clock-outline"
          title={t('booking.fare.busyHourTitle')}
          body={t('booking.fare.busyHourHelp')}
        />
      )}
      <Term
        icon="shield-check-outline"
        title={capText(option.maxFare, quote.balanceDue, t, money)}
        body={t('booking.fare.capHelp')}
      />
      {option.surgeBp > NO_SURGE_BP ? (
        <Term
          icon="trending-up"
          title={t('booking.fare.surgeTitle')}
          body={t('booking.fare.surgeHelp', { requests: option.openRequests, drivers: option.idleDrivers })}
        />
      ) : (
        <Term
          icon="trending-neutral"
          title={t('booking.fare.noSurgeTitle')}
          body={t('booking.fare.noSurgeHelp')}
        />
      )}
      <Term
        icon="timer-outline"
        title={t('booking.fare.cancelTitle')}
        body={t('booking.fare.cancelHelp', { amount: money(option.rates.cancelFee) })}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
