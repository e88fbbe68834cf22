import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EarningsSummary } from '@/components/account/earnings-summary';
import { PagedList } from '@/components/account/paged-list';
import { StatementCard } from '@/components/account/statement-card';
import { Page } from '@/components/common/page';
import { EmptyState } from '@/components/common/states';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

export function EarningsScreen(): ReactElement {
  const t = useTranslation();
  const statement = useInfiniteQuery({ ...queries.statement, refetchOnMount: 'always' });
  return (
    <Page title={t('account.earnings.title')} scroll={false}>
      <PagedList
        query={statement}
        keyOf={({ id }) => String(id)}
        draw={(row) => <StatementCard row={row} />}
        header={<EarningsSummary />}
        empty={
          <EmptyState
            icon="steering"
            title={t('account.earnings.emptyTitle')}
            body={t('account.earnings.emptyBody')}
          />
        }
      />
    </Page>
  );
}
