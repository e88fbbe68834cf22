import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function TripsScreen(): ReactElement {
  return <Page title="Trips">{null}</Page>;
}
