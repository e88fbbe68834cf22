import { debtLevel, type Earnings } from '@ride/contract';
import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

/** Warns a driver before their debt stops cash requests, and says so once it has. */
export function DebtNotice({
  earnings,
  children,
}: {
  earnings: Earnings;
  children?: ReactNode;
}): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  const level = debtLevel(earnings);
  if (level === 'low') return null;
  const amounts = { amount: format.money(-earnings.balance), limit: format.money(earnings.debtLimit ?? 0) };
  return (
    <Notice
      kind={level === 'reached' ? 'danger' : 'info'}
      icon="cash"
      text={t(`fairPlay.debt.${level}`, amounts)}
    >
      {children}
    </Notice>
  );
}
