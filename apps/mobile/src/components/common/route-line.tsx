import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './app-text';
import { StopMark } from './stop-mark';

interface Props {
  pickup: string;
  dropoff: string;
  pickupNote?: string;
  dropoffNote?: string;
  /** Spells the addresses out, as a record should. Otherwise each is shortened and has one line. */
  inFull?: boolean;
}

/** Two addresses, joined by a line from a green dot to a red square. */
export function RouteLine({ pickup, dropoff, pickupNote, dropoffNote, inFull = false }: Props): ReactElement {
  return (
    <View>
      <Stop end="pickup" address={pickup} note={pickupNote} inFull={inFull} />
      <Stop end="dropoff" address={dropoff} note={dropoffNote} inFull={inFull} />
    </View>
  );
}

interface StopProps {
  end: 'pickup' | 'dropoff';
  address: string;
  note?: string;
  inFull: boolean;
}

function Stop({ end, address, note, inFull }: StopProps): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const first = end === 'pickup';
  return (
    <View style={styles.stop}>
      <View role="img" aria-label={t(`common.${end}`)} style={styles.rail}>
        <StopMark end={end} size={10} />
        {first && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
      </View>
      <View style={[styles.words, first && styles.spaced]}>
        <AppText numberOfLines={inFull ? 2 : 1}>{inFull ? address : format.address(address)}</AppText>
        {Boolean(note) && (
          <AppText kind="small" tone="quiet">
            {note}
          </AppText>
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
