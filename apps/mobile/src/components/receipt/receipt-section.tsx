import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';

export function ReceiptSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Copy kind="heading" role="heading">
        {title}
      </Copy>
      {children}
    </Card>
  );
}
