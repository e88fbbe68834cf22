import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/look';

import { Copy } from './copy';

export function SectionTitle({ text }: { text: string }): ReactElement {
  return (
    <Copy kind="small" weight="medium" tone="quiet" role="heading" aria-level={2} style={styles.title}>
      {text}
    </Copy>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.sm, paddingHorizontal: space.xs } });
