import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function SafetyReportScreen(): ReactElement {
  return <Page title="SafetyReport">{null}</Page>;
}
