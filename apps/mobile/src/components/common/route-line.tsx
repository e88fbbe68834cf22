import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';

import { Copy } from './copy';
import { StopMark } from './stop-mark';

interface Props {
  pickup: string;
  dropoff: string;
  pickupNote?: string;
  dropoffNote?: string;
  lines?: number;
}

/** Two addresses, joined by a line from a green dot to a red square. */
export function RouteLine({ pickup, dropoff, pickupNote, dropoffNote, lines = 2 }: Props): ReactElement {
  return (
    <View>
      <Stop end="pickup" address={pickup} note={pickupNote} lines={lines} />
      <Stop end="dropoff" address={dropoff} note={dropoffNote} lines={lines} />
    </View>
  );
}

interface StopProps {
  end: 'pickup' | 'dropoff';
  address: string;
  note?: string;
  lines: number;
}

function Stop({ end, address, note, lines }: StopProps): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const first = end === 'pickup';
  return (
    <View style={styles.stop}>
      <View role="img" aria-label={t(`common.${end}`)} style={styles.rail}>
        <StopMark end={end} size={10} />
        {first && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
      </View>
      <View style={[styles.words, first && styles.spaced]}>
        <Copy numberOfLines={lines}>{address}</Copy>
        {Boolean(note) && (
          <Copy kind="small" tone="quiet">
            {note}
          </Copy>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', paddingTop: 6 },
  line: { flex: 1, width: 2, marginTop: space.xs, marginBottom: -2 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
});
