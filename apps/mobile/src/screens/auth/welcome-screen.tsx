import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function WelcomeScreen(): ReactElement {
  return <Page title="Welcome">{null}</Page>;
}
