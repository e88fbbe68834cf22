import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { space } from '@/constants/theme';

interface Props {
  label: string;
  note?: string;
  amount: string;
  strong?: boolean;
  /** For a line that is no part of the sum above it, or one in a list. */
  quiet?: boolean;
}

/** One line of a bill. */
export function AmountLine({ label, note, amount, strong, quiet }: Props): ReactElement {
  const plain = quiet ? 'small' : 'body';
  const kind = strong ? 'heading' : plain;
  const tone = quiet ? 'quiet' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${amount}`, note].filter(Boolean).join(', ')}
      style={styles.line}
    >
      <View style={styles.words}>
        <AppText kind={kind} tone={tone}>
          {label}
        </AppText>
        {note && (
          <AppText kind="small" tone="quiet">
            {note}
          </AppText>
        )}
      </View>
      <AppText kind={kind} tone={tone} weight={strong ? 'semibold' : 'medium'}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1 },
});
