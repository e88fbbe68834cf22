import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function AddPlaceScreen(): ReactElement {
  return <Page title="AddPlace">{null}</Page>;
}
