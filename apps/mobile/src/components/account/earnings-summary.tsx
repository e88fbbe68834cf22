import type { Earnings } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from '@/components/booking/amount-line';
import { AppText } from '@/components/common/app-text';
import { Card, Divider } from '@/components/common/card';
import { HeadlineAmount } from '@/components/common/headline-amount';
import { RoundButton } from '@/components/common/round-button';
import { SectionTitle } from '@/components/common/section-title';
import { ErrorState, QueryFallback } from '@/components/common/states';
import { DebtNotice } from '@/components/driver/debt-notice';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

import { SettlingUp } from './support-contact';

function Total({ total }: { total: Earnings['today'] }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.total}>
      <View style={styles.row}>
        <HeadlineAmount amount={format.money(total.payout)} maxFontSizeMultiplier={1.4} style={styles.grow} />
        <AppText tone="quiet">{t('account.earnings.rides', { count: total.rides })}</AppText>
      </View>
      <AmountLine quiet label={t('bill.statement.cash')} amount={format.money(total.cash)} />
      <AmountLine
        quiet
        label={t('bill.statement.online')}
        amount={
          total.onlineS > 0 ? format.duration(total.onlineS) : t('common.units.minutes', { minutes: 0 })
        }
      />
    </View>
  );
}

function Days({ days }: Pick<Earnings['week'], 'days'>): ReactElement[] {
  const format = useFormat();
  const { gold } = usePalette();
  const best = Math.max(1, ...days.map(({ payout }) => payout));
  return days.map(({ date, payout }) => (
    <View key={date} accessible style={styles.row}>
      <AppText kind="small" tone="quiet" style={styles.date}>
        {format.day(date)}
      </AppText>
      <View style={styles.grow}>
        <View
          style={[styles.bar, { backgroundColor: gold, width: `${(100 * Math.max(0, payout)) / best}%` }]}
        />
      </View>
      <AppText kind="small" weight="medium" tone={payout === 0 ? 'quiet' : 'text'} style={styles.amount}>
        {format.money(payout)}
      </AppText>
    </View>
  ));
}

export function EarningsSummary(): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  // A stack of the earlier weeks opened. Empty for the current week, which the server picks.
  const [mondays, setMondays] = useState<string[]>([]);
  // Home's copy may be older than the rows below, which must add up to it.
  const earnings = useQuery({ ...queries.earnings(), refetchOnMount: 'always' });
  const chosen = useQuery(queries.earnings(mondays.at(-1)));
  if (!earnings.data)
    return earnings.isError ? <ErrorState error={earnings.error} onRetry={earnings.refetch} /> : null;

  const { today, week, balance } = earnings.data;
  const monday = mondays.at(-1) ?? week.days[0].date;
  const weekBefore = lightFormat(addDays(parseISO(monday), -7), 'yyyy-MM-dd');
  const standing = balance > 0 ? 'owed' : 'owes';
  return (
    <View style={styles.summary}>
      <DebtNotice earnings={earnings.data} />
      <Card>
        <View>
          <AppText tone="quiet">{t('account.earnings.today')}</AppText>
          <Total total={today} />
        </View>
        <Divider />
        <View style={styles.row}>
          <AppText weight="medium" style={styles.grow}>
            {t(`account.earnings.${balance === 0 ? 'settled' : standing}`)}
          </AppText>
          {balance !== 0 && <AppText weight="semibold">{format.money(Math.abs(balance))}</AppText>}
        </View>
        <AppText kind="small" tone="quiet">
          {t('account.earnings.balanceNote')}
        </AppText>
        {balance !== 0 && <SettlingUp />}
      </Card>
      <Card style={styles.week}>
        <View style={styles.row}>
          <AppText tone="quiet" style={styles.grow}>
            {mondays.length === 0
              ? t('account.earnings.week')
              : t('account.earnings.weekOf', { day: format.day(monday) })}
          </AppText>
          <RoundButton
            kind="bare"
            icon="chevron-left"
            repeatable
            label={t('account.earnings.earlier')}
            onPress={() => setMondays([...mondays, weekBefore])}
          />
          <RoundButton
            kind="bare"
            icon="chevron-right"
            repeatable
            label={t('account.earnings.later')}
            onPress={() => setMondays(mondays.slice(0, -1))}
            disabled={mondays.length === 0}
          />
        </View>
        {chosen.data ? (
          <>
            <Total total={chosen.data.week} />
            <Days days={chosen.data.week.days} />
          </>
        ) : (
          <QueryFallback query={chosen} />
        )}
      </Card>
      <SectionTitle text={t('bill.statement.title')} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: space.xs },
  summary: { gap: space.md },
  week: { gap: space.sm, paddingTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  date: { minWidth: 80 },
  bar: { height: 8, borderRadius: radius.pill },
  amount: { minWidth: 56, textAlign: 'right' },
});
