import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePalette } from '@/hooks/use-palette';

import { PageHeader, type PageHeaderProps } from './page-header';

interface Props extends Partial<PageHeaderProps> {
  children: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
}

export function Page({ title, children, footer, scroll = true, ...header }: Props): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page, paddingTop: top, paddingBottom: bottom }]}>
      {title !== undefined && <PageHeader title={title} {...header} />}
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** A page's padding and gaps, for a list that scrolls by itself. */
export const pageContent = { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.sm };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
