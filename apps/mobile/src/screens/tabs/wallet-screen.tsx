import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function WalletScreen(): ReactElement {
  return <Page title="Wallet">{null}</Page>;
}
