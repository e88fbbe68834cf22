import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function SavedPlacesScreen(): ReactElement {
  return <Page title="SavedPlaces">{null}</Page>;
}
