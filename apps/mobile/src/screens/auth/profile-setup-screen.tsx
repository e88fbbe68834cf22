import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function ProfileSetupScreen(): ReactElement {
  return <Page title="ProfileSetup">{null}</Page>;
}
