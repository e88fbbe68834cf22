import { decodeLine, type LatLng } from '@ride/contract';
import { memo, type ReactElement, useMemo } from 'react';

import { usePalette, useScheme } from '@/hooks/use-palette';

import { MapStroke } from './map-stroke';
import type { MapLine } from './map-props';

const WIDTH = 5;
const EDGE_COLOUR = { light: '#8F6F33', dark: '#09111C' };

export const RouteStroke = memo(function RouteStroke({
  points,
}: {
  points: readonly LatLng[];
}): ReactElement {
  const { gold } = usePalette();
  return (
    <>
      <MapStroke points={points} colour={EDGE_COLOUR[useScheme()]} width={WIDTH + 2} isEdge />
      <MapStroke points={points} colour={gold} width={WIDTH} />
    </>
  );
});

export const StillLine = memo(function StillLine({ polyline, quiet }: MapLine): ReactElement {
  const { outline } = usePalette();
  const points = useMemo(() => decodeLine(polyline), [polyline]);
  return quiet ? (
    <MapStroke points={points} colour={outline} width={WIDTH - 1} isEdge />
  ) : (
    <RouteStroke points={points} />
  );
});
