import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function EarningsScreen(): ReactElement {
  return <Page title="Earnings">{null}</Page>;
}
