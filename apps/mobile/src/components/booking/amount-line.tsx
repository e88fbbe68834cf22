import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/copy';
import { space } from '@/constants/look';

interface Props {
  label: string;
  note?: string;
  amount: string;
  strong?: boolean;
}

/** One line of a bill. */
export function AmountLine({ label, note, amount, strong }: Props): ReactElement {
  const kind = strong ? 'heading' : 'body';
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${amount}`, note].filter(Boolean).join(', ')}
      style={styles.line}
    >
      <View style={styles.words}>
        <Copy kind={kind}>{label}</Copy>
        {note && (
          <Copy kind="small" tone="quiet">
            {note}
          </Copy>
        )}
      </View>
      <Copy kind={kind} weight={strong ? 'semibold' : 'medium'}>
        {amount}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1 },
});
