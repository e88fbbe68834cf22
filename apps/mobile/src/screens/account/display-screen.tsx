import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function DisplayScreen(): ReactElement {
  return <Page title="Display">{null}</Page>;
}
