import type { Earnings } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Hairline } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { HeadlineAmount } from '@/components/common/headline-amount';
import { RoundButton } from '@/components/common/round-button';
import { SectionTitle } from '@/components/common/section-title';
import { FailedState } from '@/components/common/states';
import { radius, space } from '@/constants/look';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';
import { queries } from '@/services/queries';

function Total({ total }: { total: Earnings['today'] }): ReactElement {
  const t = useWords();
  const format = useFormat();
  return (
    <View style={styles.row}>
      <HeadlineAmount amount={format.money(total.payout)} maxFontSizeMultiplier={1.4} style={styles.grow} />
      <Copy tone="quiet">{t('account.earnings.rides', { count: total.rides })}</Copy>
    </View>
  );
}

function Days({ days }: Pick<Earnings['week'], 'days'>): ReactElement[] {
  const format = useFormat();
  const { gold } = usePalette();
  const best = Math.max(1, ...days.map(({ payout }) => payout));
  return days.map(({ date, payout }) => (
    <View key={date} accessible style={styles.row}>
      <Copy kind="small" tone="quiet" style={styles.date}>
        {format.day(date)}
      </Copy>
      <View style={styles.grow}>
        <View
          style={[styles.bar, { backgroundColor: gold, width: `${(100 * Math.max(0, payout)) / best}%` }]}
        />
      </View>
      <Copy kind="small" weight="medium" tone={payout === 0 ? 'quiet' : 'text'} style={styles.amount}>
        {format.money(payout)}
      </Copy>
    </View>
  ));
}

export function EarningsSummary(): ReactElement | null {
  const t = useWords();
  const format = useFormat();
  // The Mondays stepped back through. The server knows which week is the present one.
  const [mondays, setMondays] = useState<string[]>([]);
  const earnings = useQuery({ ...queries.earnings(mondays.at(-1)), placeholderData: keepPreviousData });
  if (!earnings.data)
    return earnings.isError ? <FailedState error={earnings.error} onRetry={earnings.refetch} /> : null;

  const { today, week, balance } = earnings.data;
  const monday = mondays.at(-1) ?? week.days[0].date;
  const weekBefore = lightFormat(addDays(parseISO(monday), -7), 'yyyy-MM-dd');
  const standing = balance > 0 ? 'owed' : 'owes';
  return (
    <View style={styles.summary}>
      <Card>
        <View>
          <Copy tone="quiet">{t('account.earnings.today')}</Copy>
          <Total total={today} />
        </View>
        <Hairline />
        <View style={styles.row}>
          <Copy weight="medium" style={styles.grow}>
            {t(`account.earnings.${balance === 0 ? 'settled' : standing}`)}
          </Copy>
          {balance !== 0 && <Copy weight="semibold">{format.money(Math.abs(balance))}</Copy>}
        </View>
        <Copy kind="small" tone="quiet">
          {t('account.earnings.balanceNote')}
        </Copy>
      </Card>
      <Card style={styles.week}>
        <View style={styles.row}>
          <Copy tone="quiet" style={styles.grow}>
            {mondays.length === 0
              ? t('account.earnings.week')
              : t('account.earnings.weekOf', { day: format.day(monday) })}
          </Copy>
          <RoundButton
            kind="bare"
            icon="chevron-left"
            label={t('account.earnings.earlier')}
            onPress={() => setMondays([...mondays, weekBefore])}
          />
          <RoundButton
            kind="bare"
            icon="chevron-right"
            label={t('account.earnings.later')}
            onPress={() => setMondays(mondays.slice(0, -1))}
            disabled={mondays.length === 0}
          />
        </View>
        <Total total={week} />
        <Days days={week.days} />
      </Card>
      <SectionTitle text={t('account.earnings.list')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  week: { gap: space.sm, paddingTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  date: { minWidth: 80 },
  bar: { height: 8, borderRadius: radius.pill },
  amount: { minWidth: 56, textAlign: 'right' },
});
