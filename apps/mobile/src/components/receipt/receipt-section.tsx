import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { space } from '@/constants/look';

export function ReceiptSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <Copy kind="heading" role="heading">
        {title}
      </Copy>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
