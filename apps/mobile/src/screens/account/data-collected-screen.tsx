import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function DataCollectedScreen(): ReactElement {
  return <Page title="DataCollected">{null}</Page>;
}
