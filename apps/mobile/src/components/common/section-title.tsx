import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './app-text';

export function SectionTitle({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="small" weight="medium" tone="quiet" role="heading" aria-level={2} style={styles.title}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.sm, paddingHorizontal: space.xs } });
