import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';

export function ReceiptSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText kind="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
