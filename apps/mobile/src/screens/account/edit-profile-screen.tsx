import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';

export function EditProfileScreen(): ReactElement {
  return <Page title="EditProfile">{null}</Page>;
}
