import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { TripEnd } from '@/stores/trip-draft';

/** The pickup's green dot or the drop-off's red square. */
export function StopMark({ end, size = 12 }: { end: TripEnd; size?: number }): ReactElement {
  const palette = usePalette();
  const look =
    end === 'pickup'
      ? { backgroundColor: palette.success, borderRadius: radius.pill }
      : { backgroundColor: palette.danger, borderRadius: Math.floor(size / 4) };
  return <View style={[{ width: size, height: size }, look]} />;
}
