import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function AccountScreen(): ReactElement {
  return <Page title="Account">{null}</Page>;
}
